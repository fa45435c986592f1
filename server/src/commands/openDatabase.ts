import { statfsSync } from "node:fs";
import type { Logger } from "../adapters/log";
import { dataPath } from "../config/dataFolder";
import type { StorageSettings } from "../config/settings";
import { StartError, attempt, errorCode } from "../config/startError";
import type { Database } from "../models/database/database";
import { migrate } from "../models/database/migrate";
import { openPostgres } from "../models/database/postgres";
import { openSqlite } from "../models/database/sqlite";

const NOT_BUILT = /bindings file|NODE_MODULE_VERSION/;
const NEXT_TO_NO_ROOM = 1024 * 1024;

function openSqliteFile(file: string): Database {
  try {
    return openSqlite(file);
  } catch (error) {
    if (!NOT_BUILT.test((error as Error).message)) throw error;
    throw new StartError(
      "SQLite's native module is not built for this Node.js; allow the install script of " +
        "better-sqlite3 (see docs/running.md) and install again.",
    );
  }
}

/** SQLite reports a full disk under several codes, most of which could also mean damage. */
function isDiskFull(error: unknown, folder: string): boolean {
  const { bavail, bsize } = statfsSync(folder);
  return errorCode(error) === "SQLITE_FULL" || bavail * bsize < NEXT_TO_NO_ROOM;
}

/** Opens the database that the settings name, and brings it up to date. */
export function openDatabase({ databaseUrl, dataDir }: StorageSettings, log: Logger) {
  const file = dataPath(dataDir, "database");
  const [what, advice] = databaseUrl
    ? ["use PostgreSQL", "check DATABASE_URL and that the server runs"]
    : [`open ${file}`, "check the file and its folder, or restore a backup"];
  return attempt(what, advice, async () => {
    try {
      const database = databaseUrl ? openPostgres(databaseUrl, log) : openSqliteFile(file);
      await migrate(database);
      return database;
    } catch (error) {
      if (databaseUrl || !isDiskFull(error, dataDir)) throw error;
      throw new StartError(`The disk is full; make room in ${dataDir} and start again.`);
    }
  });
}
