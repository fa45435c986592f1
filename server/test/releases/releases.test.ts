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
import { createLogger } from "../../src/adapters/log";
import type { Database, Db } from "../../src/models/database/database";
import { migrate } from "../../src/models/database/migrate";
import { openPostgres } from "../../src/models/database/postgres";
import { openSqlite } from "../../src/models/database/sqlite";
import { copyIntoPostgres } from "../../src/models/database/transfer";
import { MIGRATIONS } from "../../src/models/migrations";
import { Caller } from "../../src/standIn/caller";
import { memoryStore } from "../../src/standIn/memoryAdapters";
import { startStandIn } from "../../src/standIn/standIn";
import { everyRead } from "../everyRead";
import { somePhoto } from "../pictures";
import { scratchPostgres } from "../postgres";
import { scratchFolder } from "../scratch";

const read = (name: string) => readFileSync(join(import.meta.dirname, name), "utf8");
const RELEASES = readdirSync(import.meta.dirname).flatMap(
  (name) => /^(.+)\.sql$/.exec(name)?.[1] ?? [],
);

const schemaOf = async (db: Db) =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;

/** Links begin with the server's address, whose port differs from run to run. */
const withoutAddress = (reply: object) =>
  JSON.parse(JSON.stringify(reply), (_, value) => {
    const path = /^http:\/\/127\.0\.0\.1:\d+(\/.*)/.exec(
      typeof value === "string" ? value : "",
    )?.[1];
    return path ? expect.stringContaining(path) : value;
  });

// The fixtures hold no uploads, and the proof has to draw a print's picture.
const picture = (await somePhoto()).bytes;
const anyFile = { ...memoryStore(new Map()), open: async () => Readable.from(picture) };

/** The release's rows in its own schema, on the database under test. */
async function databaseOf(release: string): Promise<Database> {
  const file = join(scratchFolder(), "yearbook.sqlite");
  const stored = new Sqlite(file).exec(`pragma synchronous = off; ${read(`${release}.sql`)}`);
  const names = stored.prepare("select name from migrations order by name").pluck().all();
  stored.close();
  if (!process.env.ON_POSTGRES) return openSqlite(file);
  const database = await emptyDatabase();
  await migrate(database, Object.fromEntries(names.map((name: any) => [name, MIGRATIONS[name]!])));
  await database.write((db) => copyIntoPostgres(file, db));
  return database;
}

async function emptyDatabase(): Promise<Database> {
  const { url, drop } = await scratchPostgres();
  onTestFinished(drop);
  return openPostgres(url, createLogger("error"));
}

test.skipIf(process.env.ON_POSTGRES).each(RELEASES)(
  "the database of %s migrates to the schema of a new one",
  async (release) => {
    const [database, fresh] = [await databaseOf(release), openSqlite()];
    await Promise.all([migrate(database), migrate(fresh)]);
    const hint =
      "A released migration changed. If this version is not out: npm run release:fixture";
    expect(await schemaOf(database.read), hint).toEqual(await schemaOf(fresh.read));
    const broken = await sql`select * from pragma_foreign_key_check`.execute(database.read);
    expect(broken.rows).toEqual([]);
    await Promise.all([database.close(), fresh.close()]);
  },
);

// `replies` holds what the release itself answered to each read. Fields may only be added.
test.each(RELEASES)("the database of %s gives every value that it gave", async (release) => {
  const { secret, classId, token, replies, ...facts } = JSON.parse(read(`${release}.json`));
  let now = facts.now;
  const database = await databaseOf(release);
  const standIn = await startStandIn({ database, secret, clock: () => now, files: anyFile });
  onTestFinished(standIn.close);

  const get = (path: string) =>
    fetch(standIn.url + path, { headers: { authorization: `Bearer ${token}` } });
  expect(Object.keys(replies).filter((path) => path.endsWith("/results"))).not.toEqual([]);
  for (const [path, reply] of Object.entries<object>(replies)) {
    expect.soft(await (await get(path)).json(), path).toMatchObject(withoutAddress(reply));
  }
  for (const { path } of await everyRead(database.read, classId)) {
    expect((await get(path)).status, path).toBeLessThan(500);
  }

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
