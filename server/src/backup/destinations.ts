import { existsSync, readdirSync } from "node:fs";
import { readFile, rename, rm } from "node:fs/promises";
import pLimit from "p-limit";
import type { FileStore } from "../adapters/files/fileStore";
import { syncFolder } from "../adapters/files/syncFolder";
import { dataPath } from "../config/dataFolder";
import type { Database } from "../models/database/database";
import { migrate } from "../models/database/migrate";
import { openSqlite } from "../models/database/sqlite";
import { copyIntoPostgres } from "../models/database/transfer";
import { progressOf } from "./progress";
import { uploadsIn } from "./uploads";

// Each takes a part of the backup that was unpacked into `folder`.

const UPLOADS_AT_ONCE = 8;

export function folderHoldsData(dataDir: string): boolean {
  const [database, files] = [dataPath(dataDir, "database"), dataPath(dataDir, "files")];
  if (existsSync(database) || existsSync(`${database}-wal`)) return true;
  return existsSync(files) && readdirSync(files).length > 0;
}

/** A stored file never changes, so putting one again after an interruption does no harm. */
export async function uploadsIntoStore(folder: string, store: FileStore): Promise<void> {
  const uploads = await uploadsIn(folder);
  const show = progressOf("Files");
  const limit = pLimit(UPLOADS_AT_ONCE);
  let done = 0;
  await limit
    .map(uploads, async ({ key, path }) => {
      await store.put(key, await readFile(path));
      show(++done, uploads.length);
    })
    .finally(limit.clearQueue);
}

export async function allIntoFolder(folder: string, dataDir: string, withUploads: boolean) {
  if (folderHoldsData(dataDir)) throw new Error("a server started on this folder meanwhile");
  if (withUploads && existsSync(dataPath(folder, "files"))) {
    await rm(dataPath(dataDir, "files"), { recursive: true, force: true });
    await rename(dataPath(folder, "files"), dataPath(dataDir, "files"));
  }
  await rename(dataPath(folder, "database"), dataPath(dataDir, "database"));
  await syncFolder(dataDir);
}

/** One transaction, so an interrupted copy leaves nothing behind. */
export async function rowsIntoPostgres(folder: string, postgres: Database): Promise<void> {
  const file = dataPath(folder, "database");
  const sqlite = openSqlite(file);
  await migrate(sqlite).finally(sqlite.close);
  await postgres.write((db) => copyIntoPostgres(file, db, progressOf("Rows")));
}
