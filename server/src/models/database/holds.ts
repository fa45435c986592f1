// SQLite has no locks finer than its one writer. One process uses the file, so they are kept here.
import type { Database, Db } from "./database";

/** For each writer, the keys that are held, and when each is released. */
const heldKeys = new WeakMap<Db, Map<string, Promise<void>>>();

class KeyHeld extends Error {
  constructor(readonly released: Promise<void>) {
    super("The write has to wait for a hold");
  }
}

export const isSqliteWriter = (db: Db) => heldKeys.has(db);

export function requireNotHeld(db: Db, key: string): void {
  const released = heldKeys.get(db)?.get(key);
  if (released) throw new KeyHeld(released);
}

type Commit = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A write that meets a hold is undone, and runs again afterwards, so the writer stays free. */
export function withHolds(
  read: Db,
  writer: Db,
  commit: Commit,
): Pick<Database, "read" | "write" | "hold"> {
  const held = new Map<string, Promise<void>>();
  heldKeys.set(writer, held);

  const write: Database["write"] = (work) =>
    commit(() => work(writer)).catch(async (error: unknown) => {
      if (!(error instanceof KeyHeld)) throw error;
      await error.released;
      return write(work);
    });

  const hold: Database["hold"] = async (key, work) => {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    try {
      // As a write, so that the reader sees all that came before it.
      await write(async (db) => {
        requireNotHeld(db, key);
        held.set(key, released);
      });
      return await work({ read, write });
    } finally {
      if (held.get(key) === released) held.delete(key);
      release();
    }
  };

  return { read, write, hold };
}
