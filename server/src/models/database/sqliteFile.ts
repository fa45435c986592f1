import Sqlite from "better-sqlite3";

function withFile<Result>(file: string, use: (connection: Sqlite.Database) => Result): Result {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    return use(connection);
  } finally {
    connection.close();
  }
}

/** Copies one committed state, without holding up a server that writes meanwhile. */
export const copySqlite = (file: string, copy: string): void =>
  withFile(file, (connection) => void connection.prepare("VACUUM INTO ?").run(copy));

export const isSoundSqlite = (file: string): boolean =>
  withFile(file, (connection) => connection.pragma("quick_check", { simple: true }) === "ok");
