import { CompiledQuery, PostgresAdapter, type Kysely } from "kysely";
import type { Tables } from "../tables";

export type Db = Kysely<Tables>;

export interface Database {
  /** Sees committed data only. */
  read: Db;
  /**
   * Runs `work` as one transaction and resolves once it is on disk. `work` may be run again after
   * a deadlock, and SQLite has one writer, so it must await nothing but its own queries.
   */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

export type LockMode = "exclusive" | "shared";

/** Holds `key` until the transaction ends. SQLite runs one write at a time and needs no lock. */
export async function lock(db: Db, key: string, mode: LockMode = "exclusive"): Promise<void> {
  if (!isPostgres(db)) return;
  const take = mode === "shared" ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
  await db.executeQuery(CompiledQuery.raw(`select ${take}(hashtextextended($1, 0))`, [key]));
}

export const tracesToErase = new WeakSet<Db>();

/** After this transaction, SQLite empties its write-ahead log, where deleted rows stay readable. */
export const eraseTraces = (db: Db): void => void tracesToErase.add(db);

// Both databases cap the parameters of one statement.
const ROWS_PER_STATEMENT = 500;

/** Runs a statement over many rows, a slice at a time. Runs nothing for no rows. */
export async function inSlices<Row>(
  rows: readonly Row[],
  run: (slice: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await run(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
