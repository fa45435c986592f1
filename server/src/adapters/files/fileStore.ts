import type { Readable } from "node:stream";

/** Holds uploads under keys that the server makes up. A stored file never changes. */
export interface FileStore {
  /** Stores the whole file durably, or nothing. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** Rejects if there is no such file. */
  open(key: string): Promise<Readable>;
  /** Succeeds if the file is already gone. */
  remove(key: string): Promise<void>;
}

/** The store could not be reached, or failed. A later try may succeed. */
export class StoreError extends Error {}
