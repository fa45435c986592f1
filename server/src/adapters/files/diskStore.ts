import { mkdir, open, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStore } from "./fileStore";
import { syncFolder } from "./syncFolder";

const READ_CHUNK_BYTES = 1024 * 1024;

export function diskStore(folder: string): FileStore {
  const pathOf = (key: string) => join(folder, key);
  const partOf = (key: string) => `${pathOf(key)}.part`;
  return {
    async put(key, bytes) {
      const parent = dirname(pathOf(key));
      const created = await mkdir(parent, { recursive: true });
      if (created) await syncFolder(dirname(created));
      try {
        await writeFile(partOf(key), bytes, { flush: true });
        await rename(partOf(key), pathOf(key));
        await syncFolder(parent);
      } finally {
        await rm(partOf(key), { force: true });
      }
    },
    async open(key) {
      // Without an end, a small file takes a whole chunk of memory, and another to find its end.
      const end = Math.max(0, (await stat(pathOf(key))).size - 1);
      const file = await open(pathOf(key));
      return file.createReadStream({ highWaterMark: READ_CHUNK_BYTES, end });
    },
    async remove(key) {
      await Promise.all([pathOf(key), partOf(key)].map((path) => rm(path, { force: true })));
    },
  };
}
