import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { Readable } from "node:stream";
import { closeRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import { DAY, later } from "@yearbook/common/rules/durations";
import { EXPORT_KINDS } from "@yearbook/common/schemas/exports";
import Sqlite from "better-sqlite3";
import { unzipSync } from "fflate";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import type { Db } from "../../src/models/database/database";
import { migrate } from "../../src/models/database/migrate";
import { openSqlite } from "../../src/models/database/sqlite";
import { Caller } from "../../src/standIn/caller";
import { memoryStore } from "../../src/standIn/memoryAdapters";
import { startStandIn } from "../../src/standIn/standIn";
import { everyRead } from "../everyRead";
import { scratchFolder } from "../scratch";

const read = (name: string) => readFileSync(join(import.meta.dirname, name), "utf8");
const RELEASES = readdirSync(import.meta.dirname).flatMap(
  (name) => /^(.+)\.sql$/.exec(name)?.[1] ?? [],
);

const schemaOf = async (db: Db) =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;

// The fixtures hold no uploads.
const anyFile = { ...memoryStore(new Map()), open: async () => Readable.from(Buffer.from("file")) };

test.each(RELEASES)("the database of %s opens and reads whole", async (release) => {
  const { secret, classId, token, replies, ...facts } = JSON.parse(read(`${release}.json`));
  const file = join(scratchFolder(), "yearbook.sqlite");
  new Sqlite(file).exec(`pragma synchronous = off; ${read(`${release}.sql`)}`).close();
  let now = facts.now;
  const database = openSqlite(file);
  const standIn = await startStandIn({ database, secret, clock: () => now, files: anyFile });
  onTestFinished(standIn.close);

  const fresh = openSqlite();
  await migrate(fresh);
  const hint = "A released migration changed. If this version is not out: npm run release:fixture";
  expect(await schemaOf(database.read), hint).toEqual(await schemaOf(fresh.read));
  expect((await sql`select * from pragma_foreign_key_check`.execute(database.read)).rows).toEqual(
    [],
  );

  const get = (path: string) =>
    fetch(standIn.url + path, { headers: { authorization: `Bearer ${token}` } });
  for (const [path, reply] of Object.entries<object>(replies)) {
    expect(await (await get(path)).json()).toMatchObject(reply);
  }
  const reads = await everyRead(database.read, classId);
  expect(reads.length).toBeGreaterThan(50);
  for (const { path } of reads) expect((await get(path)).status, path).toBeLessThan(500);

  const organiser = Object.assign(new Caller(standIn.url, token), { classId });
  await organiser.send(closeRound);
  const zip = unzipSync(
    await organiser.download(createExport, { body: { kinds: [...EXPORT_KINDS] } }),
  );
  expect(Object.keys(zip)).toEqual(
    expect.arrayContaining(EXPORT_KINDS.map((kind) => `${kind}.csv`)),
  );

  const logged = vi.spyOn(standIn.services.log, "error");
  now = later(now, 365 * DAY);
  await standIn.runJobs();
  expect(logged.mock.calls).toEqual([]);
});
