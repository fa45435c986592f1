import { CompiledQuery, PostgresAdapter, type Kysely } from "kysely";
import { breathe } from "../../adapters/breathe";
import type { Tables } from "../tables";
import { isSqliteWriter, requireNotHeld } from "./holds";

export type Db = Kysely<Tables>;

export interface Database {
  /** Sees committed data only. */
  read: Db;
  /**
   * Runs `work` as one transaction and resolves once it is on disk. `work` may be run again after
   * a deadlock or a hold, and SQLite has one writer, so it must await nothing but its own queries.
   */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /**
   * For a long read whose result is written back. Writes that lock `key` wait until `work` ends, and
   * all others go on. The writes of `work` itself must not lock `key`.
   */
  hold<Result>(key: string, work: (held: Held) => Promise<Result>): Promise<Result>;
  /** For a long read that writes nothing. It sees one instant, and holds up nobody. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export type Held = Pick<Database, "read" | "write">;

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;

export type LockMode = "exclusive" | "shared";

/**
 * A machine that vanishes closes no connection, and would keep its locks for hours. This is set in
 * the transaction, because a pooler such as PgBouncer passes on no setting of a connection.
 */
const END_IF_IDLE = "set_config('idle_in_transaction_session_timeout', '30s', true)";

/** Holds `key` until the transaction ends. SQLite runs one write at a time, so only a hold matters. */
export async function lock(db: Db, key: string, mode: LockMode = "exclusive"): Promise<void> {
  if (!isPostgres(db)) return requireNotHeld(db, key);
  const take = mode === "shared" ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
  const text = `select ${take}(hashtextextended($1, 0)), ${END_IF_IDLE}`;
  await db.executeQuery(CompiledQuery.raw(text, [key]));
}

/** Between two long queries. In a SQLite transaction a pause would only hold up the other writes. */
export async function giveWay(db: Db): Promise<void> {
  if (!isSqliteWriter(db)) await breathe();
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
