import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import { tracesToErase, type Database, type Db } from "./database";
import { groupCommit } from "./groupCommit";
import { withHolds } from "./holds";

const IN_MEMORY = ":memory:";

function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  // Deleted names and replaced votes must not linger in free pages.
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  // Four times the default: a page that many orders change is then copied to the file less often.
  connection.pragma("wal_autocheckpoint = 4000");
  return connection;
}

/** Kysely prepares a statement each time it runs one, which takes longer than running it. */
function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

const queriesOn = (connection: Sqlite.Database): Db =>
  new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });

/** False while a backup reads the log: waiting for it would stall every request. */
function emptyLog(connection: Sqlite.Database): boolean {
  const patience = connection.pragma("busy_timeout", { simple: true });
  connection.pragma("busy_timeout = 0");
  try {
    return connection.pragma("wal_checkpoint(TRUNCATE)", { simple: true }) === 0;
  } catch {
    // Such as on a full disk. The commit stands, and the next one tries again.
    return false;
  } finally {
    connection.pragma(`busy_timeout = ${patience}`);
  }
}

export function openSqlite(file = IN_MEMORY): Database {
  const writer = connect(file);
  const reader = file === IN_MEMORY ? writer : connect(file);
  const writeDb = queriesOn(writer);
  const commit = groupCommit(writer, () => {
    if (tracesToErase.has(writeDb) && emptyLog(writer)) tracesToErase.delete(writeDb);
  });
  return {
    ...withHolds(queriesOn(reader), writeDb, commit),
    async snapshot(work) {
      const source = file === IN_MEMORY ? await commit(async () => writer.serialize()) : file;
      const connection = new Sqlite(source);
      try {
        return await work(queriesOn(connection.exec("BEGIN")));
      } finally {
        connection.close();
      }
    },
    async close() {
      // Lets queued writes finish; they report their own failures.
      await Promise.allSettled([commit(async () => {})]);
      reader.close();
      writer.close();
    },
  };
}
