import { existsSync, readdirSync } from "node:fs";
import { rename, rm, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { syncFolder } from "../adapters/files/syncFolder";
import { readArchive } from "../backup/archive";
import { withWorkFolder } from "../backup/workFolder";
import { DATA_NAMES, dataPath, ensureDataFolder } from "../config/dataFolder";
import { readStorageSettings } from "../config/settings";
import { StartError, attempt, errorCode } from "../config/startError";
import { isSoundSqlite } from "../models/database/sqliteFile";

// No part of a path starts with a dot, so none can lead out of the folder.
const BACKUP_ENTRY = new RegExp(`^(${DATA_NAMES.database}|${DATA_NAMES.files}(/[\\w-][\\w.-]*)+)$`);
const DISK_FAULT = /^E[A-Z]+$/;

function holdsData(dataDir: string): boolean {
  const [database, files] = [dataPath(dataDir, "database"), dataPath(dataDir, "files")];
  if (existsSync(database) || existsSync(`${database}-wal`)) return true;
  return existsSync(files) && readdirSync(files).length > 0;
}

async function unpack(file: string, folder: string): Promise<number> {
  try {
    const count = await readArchive(file, folder, BACKUP_ENTRY);
    if (isSoundSqlite(dataPath(folder, "database"))) return count - 1;
  } catch (error) {
    if (DISK_FAULT.test(errorCode(error))) throw error;
  }
  throw new StartError(
    `${file} is damaged or is no Yearbook Planner backup; nothing was restored.`,
  );
}

async function moveIn(folder: string, dataDir: string): Promise<void> {
  if (holdsData(dataDir)) throw new Error("a server started on this folder meanwhile");
  if (existsSync(dataPath(folder, "files"))) {
    await rm(dataPath(dataDir, "files"), { recursive: true, force: true });
    await rename(dataPath(folder, "files"), dataPath(dataDir, "files"));
  }
  // Last, so that a database in place means a complete restore.
  await rename(dataPath(folder, "database"), dataPath(dataDir, "database"));
  await syncFolder(dataDir);
}

export async function restore(name: string): Promise<void> {
  const file = resolve(name);
  const { dataDir, databaseUrl, secret } = readStorageSettings(process.env);
  if (databaseUrl) {
    throw new StartError("DATABASE_URL is set: use pg_restore, as docs/backups.md shows.");
  }
  if (holdsData(dataDir)) {
    throw new StartError(`${dataDir} holds data already; set DATA_DIR to an empty folder.`);
  }
  await attempt(`read ${file}`, "nothing was restored", () => stat(file));
  await ensureDataFolder(dataDir);
  const uploads = await attempt(`restore ${file}`, "nothing was restored", () =>
    withWorkFolder(dataDir, async (folder) => {
      const count = await unpack(file, folder);
      await moveIn(folder, dataDir);
      return count;
    }),
  );
  console.log(`Restored the database and ${uploads} stored files into ${dataDir}.`);
  const secretFile = dataPath(dataDir, "secret");
  if (!secret && !existsSync(secretFile)) {
    console.log(`A backup holds no secret: if you kept the old one, copy it to ${secretFile}.`);
  }
}
