import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import type { Tables } from "../tables";
import type { Db } from "./database";
import { insertMany } from "./insertMany";

const ROWS_AT_ONCE = 500;

interface ForeignKey {
  table: string;
  name: string;
  definition: string;
}

const foreignKeysOf = async (db: Db) =>
  (
    await sql<ForeignKey>`
      select relname as "table", conname as name, pg_get_constraintdef(key.oid) as definition
      from pg_constraint as key join pg_class on pg_class.oid = conrelid
      where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db)
  ).rows;

/** Tables refer to each other in no fixed order, so the references are checked once, at the end. */
async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  const keys = await foreignKeysOf(db);
  for (const { table, name } of keys)
    await db.schema.alterTable(table).dropConstraint(name).execute();
  await work();
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      db,
    );
  }
}

function* inBatches<Row>(rows: Iterable<Row>) {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

/** Whether anyone has ever signed in. If not, it holds only what a start puts there. */
export async function holdsPeople(db: Db): Promise<boolean> {
  return (await db.selectFrom("users").select("id").limit(1).execute()).length > 0;
}

/**
 * Within a PostgreSQL transaction, replaces every row by those of a SQLite file that has had the
 * same migrations. Refuses a database that people use.
 */
export async function copyIntoPostgres(
  file: string,
  db: Db,
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  await sql`lock table users`.execute(db);
  if (await holdsPeople(db)) throw new Error("a server started on this database meanwhile");
  const source = new Sqlite(file, { readonly: true });
  const column = <Value>(query: string) => source.prepare(query).pluck().all() as Value[];
  try {
    const tables = column<keyof Tables>("select name from sqlite_schema where type = 'table'");
    const total = tables
      .flatMap((table) => column<number>(`select count(*) from "${table}"`))
      .reduce((sum, count) => sum + count);
    let done = 0;
    await withoutForeignKeys(db, async () => {
      for (const table of tables) {
        await db.deleteFrom(table).execute();
        const rows = source.prepare<[], Tables[typeof table]>(`select * from "${table}"`);
        for (const batch of inBatches(rows.iterate())) {
          await insertMany(db, table, batch);
          onProgress?.((done += batch.length), total);
        }
      }
    });
    // Without statistics, the first queries would read through whole tables.
    await sql`analyze ${sql.join(tables.map((table) => sql.id(table)))}`.execute(db);
  } finally {
    source.close();
  }
}
