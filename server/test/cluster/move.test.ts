import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { diskStore } from "../../src/adapters/files/diskStore";
import { s3Store } from "../../src/adapters/files/s3Store";
import { createLogger } from "../../src/adapters/log";
import { uploadsIn } from "../../src/backup/uploads";
import { dataPath } from "../../src/config/dataFolder";
import { openPostgres } from "../../src/models/database/postgres";
import { openSqlite } from "../../src/models/database/sqlite";
import { fillDemoClass } from "../../src/standIn/demoClass";
import { startStandIn, type StandIn } from "../../src/standIn/standIn";
import { everyRead } from "../everyRead";
import { scratchPostgres } from "../postgres";
import { BUILT_SERVER, runCommand } from "../realServer";
import { scratchFolder } from "../scratch";
import { bucketSettings, scratchBucket } from "./tools/bucket";

const secret = "the secret of a class that moves house";

test("a SQLite server moves to PostgreSQL and S3, after an interrupted try", async () => {
  const oldFolder = scratchFolder();
  const oldFiles = diskStore(dataPath(oldFolder, "files"));
  const database = openSqlite(dataPath(oldFolder, "database"));
  const old = await startStandIn({ database, files: oldFiles, secret });
  onTestFinished(old.close);
  const { classId, organiser, student } = await fillDemoClass(old);
  await old.runJobs();
  const now = old.now();
  old.services.clock = () => now;
  const file = join(scratchFolder(), "backup.tar.gz");
  expect((await runCommand(["backup", file], { DATA_DIR: oldFolder })).status).toBe(0);

  const postgres = await scratchPostgres();
  onTestFinished(postgres.drop);
  const bucket = scratchBucket();
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url, ...bucketSettings(bucket) };
  // Holding a table keeps the first try within its transaction until it is killed.
  const target = openPostgres(postgres.url, createLogger("error"));
  await (await startStandIn({ database: { ...target, close: async () => {} } })).close();
  await target.write(async (db) => {
    await db.selectFrom("quotes").selectAll().execute();
    const first = spawn(process.execPath, [BUILT_SERVER, "restore", file], { env });
    first.stdout.on("data", (text) => /Files: (\d+) of \1/.test(text) && first.kill("SIGKILL"));
    expect((await once(first, "close"))[1]).toBe("SIGKILL");
  });

  const second = await runCommand(["restore", file], env);
  expect(second).toMatchObject({ status: 0, stderr: "" });
  expect(second.stdout).toMatch(/Rows: (\d+) of \1\n/);
  expect((await runCommand(["restore", file], env)).stderr).toContain("holds data already");

  const files = s3Store(bucket);
  const moved = await startStandIn({ database: target, files, secret, clock: () => now });
  onTestFinished(moved.close);
  moved.services.settings.publicUrl = old.url;
  async function read({ url }: StandIn, path: string, token?: string) {
    const reply = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
    return { status: reply.status, body: await reply.json() };
  }
  for (const { path } of await everyRead(database.read, classId)) {
    for (const { token } of [organiser, student]) {
      expect(await read(moved, path, token), path).toEqual(await read(old, path, token));
    }
  }
  expect((await read(moved, "/me", student.token)).status).toBe(200);
  const uploads = await uploadsIn(oldFolder);
  expect(uploads.length).toBeGreaterThan(10);
  for (const { key } of uploads) {
    const [before, after] = [await oldFiles.open(key), await files.open(key)];
    expect((await buffer(after)).equals(await buffer(before)), key).toBe(true);
  }
});
