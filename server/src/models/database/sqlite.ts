import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, type SqliteStatement } from "kysely";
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
  return connection;
}

/** better-sqlite3 builds row objects in C++ at several times the cost of building them here. */
function withQuickRows(statement: Sqlite.Statement<unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] | undefined;
  function toRow(cells: unknown) {
    // Only by running does a statement learn of columns that another connection has added.
    names ??= statement.columns().map(({ name }) => name);
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (cells as unknown[])[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const cells of statement.iterate(parameters)) yield toRow(cells);
    },
  };
}

function withStatementCache(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => withQuickRows(connection.prepare(text)),
  });
  function prepare(text: string) {
    // A migration changes what `select *` names.
    if (/^(alter|drop) /i.test(text)) statements.clear();
    return statements.memo(text);
  }
  return { prepare, close: () => connection.close() };
}

const queriesOn = (connection: Sqlite.Database): Db =>
  new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });

/** Says whether it could. Waiting for a backup that reads the log would stall every request. */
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
    async close() {
      // Lets queued writes finish; they report their own failures.
      await Promise.allSettled([commit(async () => {})]);
      reader.close();
      writer.close();
    },
  };
}
