import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import type { Database, Db } from "./database";
import { groupCommit } from "./groupCommit";

const IN_MEMORY = ":memory:";

function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  // Deleted names and replaced votes must not linger in free pages.
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  return connection;
}

function withStatementCache(connection: Sqlite.Database) {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  return { prepare: (text: string) => statements.memo(text), close: () => connection.close() };
}

const queriesOn = (connection: Sqlite.Database): Db =>
  new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });

export function openSqlite(file = IN_MEMORY): Database {
  const writer = connect(file);
  const reader = file === IN_MEMORY ? writer : connect(file);
  const writeDb = queriesOn(writer);
  const commit = groupCommit(writer);
  return {
    read: queriesOn(reader),
    write: (work) => commit(() => work(writeDb)),
    async close() {
      // Lets queued writes finish; they report their own failures.
      await Promise.allSettled([commit(async () => {})]);
      reader.close();
      writer.close();
    },
  };
}
