import { existsSync, statSync } from "node:fs";
import { rename } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { syncFolder } from "../adapters/files/syncFolder";
import { writeArchive } from "../backup/archive";
import { uploadsIn } from "../backup/uploads";
import { withWorkFolder } from "../backup/workFolder";
import { DATA_NAMES, dataPath } from "../config/dataFolder";
import { readStorageSettings } from "../config/settings";
import { StartError, attempt } from "../config/startError";
import { copySqlite } from "../models/database/sqliteFile";

/** An upload is stored before its row and deleted after it, so the database is copied first. */
function writeBackup(dataDir: string, file: string): Promise<number> {
  const draft = `${file}.${process.pid}.part`;
  async function write(folder: string) {
    const database = { name: DATA_NAMES.database, path: dataPath(folder, "database") };
    copySqlite(dataPath(dataDir, "database"), database.path);
    const uploads = (await uploadsIn(dataDir)).map(({ key, path }) => ({
      name: `${DATA_NAMES.files}/${key}`,
      path,
    }));
    const count = await writeArchive(draft, [database, ...uploads]);
    await rename(draft, file);
    await syncFolder(dirname(file));
    return count - 1;
  }
  return withWorkFolder(dataDir, write, draft);
}

export async function backUp(name: string): Promise<void> {
  const file = resolve(name);
  const { dataDir, databaseUrl, bucket, secret } = readStorageSettings(process.env);
  if (databaseUrl) {
    throw new StartError("DATABASE_URL is set: back up with pg_dump, as docs/backups.md shows.");
  }
  if (!existsSync(dataPath(dataDir, "database"))) {
    throw new StartError(`${dataDir} holds no database; set DATA_DIR as the server has it.`);
  }
  if (existsSync(file) && statSync(file).size > 0) {
    throw new StartError(`${file} exists already; choose another name.`);
  }
  const uploads = await attempt(`back up to ${file}`, "no backup was made", () =>
    writeBackup(dataDir, file),
  );
  console.log(`Saved the database and ${uploads} stored files to ${file}.`);
  if (bucket) console.log("The uploads in the object store are not in it: copy the bucket too.");
  const secretPlace = secret ? "SERVER_SECRET" : dataPath(dataDir, "secret");
  console.log(`The secret is not in it: keep a copy of ${secretPlace} somewhere else.`);
}
