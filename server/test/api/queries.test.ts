import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { afterAll, expect, test, vi } from "vitest";
import { fillClass } from "../../../bench/tools/fullClass/fill";
import { tour } from "../../../bench/tools/fullClass/tour";
import { startStandIn } from "../../src/standIn/standIn";

/** The archive is read once per version and searched in memory. The other two do not grow. */
const READ_WHOLE = ["mottos", "mottoVersion", "migrations"];

// Both databases are sent the same queries, so SQLite answers for both.
const statement = Object.getPrototypeOf(new Sqlite().prepare("select 1"));
const spies = [vi.spyOn(statement, "all"), vi.spyOn(statement, "run")];

const takeQueries = () =>
  spies.flatMap((spy) => {
    const { contexts, calls } = spy.mock;
    spy.mockClear();
    return contexts.map(({ source, database }: any, at) => ({
      source,
      database,
      plan: (connection) => connection.prepare(`explain query plan ${source}`).all(...calls[at]),
    }));
  });

async function queriesByRoute(size: number) {
  const standIn = await startStandIn();
  afterAll(() => standIn.close());
  const queries: Record<string, ReturnType<typeof takeQueries>> = {};
  const db = standIn.services.database.read;
  const missed = await tour(await fillClass(standIn.people, size), db, async (route, send) => {
    takeQueries();
    const reply = await send();
    (queries[route] ??= []).push(...takeQueries());
    return reply;
  });
  return { queries, missed, db };
}

// Both are small enough for their votes to fit one slice of `inSlices`.
const small = await queriesByRoute(6);
const large = await queriesByRoute(14);

test("the tour calls every route", () => {
  expect(large.missed).toEqual([]);
  expect(large.queries["GET /me"].length).toBeGreaterThan(0);
});

test("no route makes more queries in a larger class", () => {
  const grown = Object.entries(large.queries)
    .map(([route, { length }]) => ({ route, from: small.queries[route].length, to: length }))
    .filter(({ from, to }) => to > from);
  expect(grown).toEqual([]);
});

test("no route reads through a whole table", async () => {
  const { rows } = await sql<any>`select name from sqlite_schema`.execute(large.db);
  const tables = rows.map(({ name }) => name).filter((name) => !READ_WHOLE.includes(name));
  // An export reads on a connection of its own, which is closed by now.
  const [{ database }] = large.queries["GET /me"];
  const scans = Object.entries(large.queries).flatMap(([route, queries]) =>
    queries
      .flatMap(({ plan }) => plan(database))
      .filter(({ detail }) => tables.includes(/^SCAN (\w+)/.exec(detail)?.[1]))
      .map(({ detail }) => `${route}: ${detail}`),
  );
  expect(scans).toEqual([]);
});

test("every foreign key leads an index, so that no deletion reads through a table", async () => {
  const { rows } = await sql`
    select t.name, k."from" from sqlite_schema t, pragma_foreign_key_list(t.name) k
    where t.type = 'table' and k.seq = 0 and not exists (
      select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
      where c.seqno = 0 and c.name = k."from")`.execute(large.db);
  expect(rows).toEqual([]);
});
