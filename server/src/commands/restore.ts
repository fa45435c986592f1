import { existsSync } from "node:fs";
import { stat } from "node:fs/promises";
import { resolve } from "node:path";
import { createLogger } from "../adapters/log";
import { readArchive } from "../backup/archive";
import {
  allIntoFolder,
  folderHoldsData,
  rowsIntoPostgres,
  uploadsIntoStore,
} from "../backup/destinations";
import { withWorkFolder } from "../backup/workFolder";
import { DATA_NAMES, dataPath, ensureDataFolder } from "../config/dataFolder";
import { readStorageSettings, type StorageSettings } from "../config/settings";
import { StartError, attempt, errorCode } from "../config/startError";
import type { Database } from "../models/database/database";
import { isSoundSqlite } from "../models/database/sqliteFile";
import { holdsPeople } from "../models/database/transfer";
import { openDatabase } from "./openDatabase";
import { openStore } from "./openStore";

// No part of a path starts with a dot, so none can lead out of the folder.
const BACKUP_ENTRY = new RegExp(`^(${DATA_NAMES.database}|${DATA_NAMES.files}(/[\\w-][\\w.-]*)+)$`);
const DISK_FAULT = /^E[A-Z]+$/;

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

/** The database goes in last, so that one in place means a complete restore. */
async function bringIn(file: string, settings: StorageSettings, postgres?: Database) {
  const { dataDir, bucket } = settings;
  if (postgres && (await holdsPeople(postgres.read))) {
    throw new StartError("The database holds data already; set DATABASE_URL to an empty one.");
  }
  if (!postgres && folderHoldsData(dataDir)) {
    throw new StartError(`${dataDir} holds data already; set DATA_DIR to an empty folder.`);
  }
  await ensureDataFolder(dataDir);
  const store = (postgres ?? bucket) && (await openStore(settings));
  return attempt(`restore ${file}`, "mend that and run the command again", () =>
    withWorkFolder(dataDir, async (folder) => {
      console.log(`Unpacking and checking ${file} …`);
      const uploads = await unpack(file, folder);
      if (store) await uploadsIntoStore(folder, store);
      await (postgres
        ? rowsIntoPostgres(folder, postgres)
        : allIntoFolder(folder, dataDir, !store));
      return uploads;
    }),
  );
}

export async function restore(name: string): Promise<void> {
  const file = resolve(name);
  const settings = readStorageSettings(process.env);
  const { dataDir, databaseUrl, bucket, secret } = settings;
  await attempt(`read ${file}`, "nothing was restored", () => stat(file));
  const postgres = databaseUrl ? await openDatabase(settings, createLogger("error")) : undefined;
  const uploads = await bringIn(file, settings, postgres).finally(postgres?.close);
  console.log(
    `Restored the database into ${postgres ? "PostgreSQL" : dataDir}, ` +
      `and ${uploads} stored files into ${bucket ? "the object store" : dataDir}.`,
  );
  const secretFile = dataPath(dataDir, "secret");
  if (!secret && !existsSync(secretFile)) {
    console.log(`A backup holds no secret: give the old one as SERVER_SECRET or in ${secretFile}.`);
  }
}
