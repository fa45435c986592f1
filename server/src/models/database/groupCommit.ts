import type Sqlite from "better-sqlite3";

interface Waiting {
  work(): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs the writes that arrive together one after another, each in its own savepoint, and syncs the
 * disk once for all of them. No caller hears of its outcome before that commit.
 */
export function groupCommit(connection: Sqlite.Database, afterCommit: () => void) {
  const statement = (text: string) => {
    const prepared = connection.prepare(text);
    return () => void prepared.run();
  };
  const begin = statement("BEGIN IMMEDIATE");
  const commit = statement("COMMIT");
  const rollBack = statement("ROLLBACK");
  const mark = statement("SAVEPOINT one");
  const release = statement("RELEASE one");
  const undo = statement("ROLLBACK TO one");

  let waiting: Waiting[] = [];
  let scheduled = false;

  async function runOne({ work, resolve, reject }: Waiting): Promise<() => void> {
    mark();
    try {
      const result = await work();
      release();
      return () => resolve(result);
    } catch (error) {
      // On a full disk SQLite abandons the whole transaction, and the group with it.
      if (!connection.inTransaction) throw error;
      undo();
      release();
      return () => reject(error);
    }
  }

  async function runGroup() {
    const group = waiting;
    waiting = [];
    try {
      begin();
      const outcomes = [];
      for (const write of group) outcomes.push(await runOne(write));
      commit();
      afterCommit();
      for (const tell of outcomes) tell();
    } catch (error) {
      for (const { reject } of group) reject(error);
      if (connection.inTransaction) rollBack();
    }
    scheduled = waiting.length > 0;
    if (scheduled) setImmediate(runGroup);
  }

  return <Result>(work: () => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!scheduled) setImmediate(runGroup);
      scheduled = true;
    });
}
