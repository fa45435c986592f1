import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "../../adapters/log";
import { lock, type Database, type Db } from "./database";

const DEADLOCK = "40P01";
const DEADLOCK_RETRIES = 3;

// Counts and sums arrive as strings otherwise, unlike SQLite's.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
  });
  // Without a listener, a lost connection would end the process. The pool replaces it on next use.
  const onLost = (err: Error) => log.warn({ err }, "lost a database connection");
  pool.on("error", onLost).on("connect", (client) => client.on("error", onLost));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const write: Database["write"] = async (work) => {
    for (let retries = DEADLOCK_RETRIES; ; retries--) {
      try {
        return await db.transaction().execute(work);
      } catch (error) {
        if (retries === 0 || (error as pg.DatabaseError).code !== DEADLOCK) throw error;
      }
    }
  };
  return {
    read: db,
    write,
    hold: (key, work) =>
      write(async (transaction) => {
        await lock(transaction, key);
        return work({ read: transaction, write: (step) => step(transaction) });
      }),
    snapshot: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    close: () => db.destroy(),
  };
}
