import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, open } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Readable, type Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import pLimit from "p-limit";
import { extract, pack } from "tar-stream";
import { syncFolder } from "../adapters/files/syncFolder";
import { errorCode } from "../config/startError";
import { unlessGone } from "./workFolder";

export interface Source {
  name: string;
  path: string;
}

const CHUNK_BYTES = 1024 * 1024;
const SYNCS_AT_ONCE = 16;
const PRIVATE = 0o600;

// tar-stream's streams work in Node's pipelines, but their types do not say so.
const asWritable = (stream: unknown) => stream as Writable;

/** Writes a .tar.gz, passing over sources that are gone. Returns how many it holds. */
export async function writeArchive(file: string, sources: Source[]): Promise<number> {
  const archive = pack();
  let count = 0;
  async function addAll() {
    for (const { name, path } of sources) {
      const handle = await unlessGone(open(path));
      if (!handle) continue;
      const { size, mtime } = await handle.stat();
      const entry = archive.entry({ name, size, mtime, mode: PRIVATE });
      const highWaterMark = Math.min(size + 1, CHUNK_BYTES);
      await pipeline(handle.createReadStream({ highWaterMark }), asWritable(entry));
      count++;
    }
    archive.finalize();
  }
  // Photos do not shrink; gzip is here for its checksum.
  const gzip = createGzip({ level: constants.Z_NO_COMPRESSION, chunkSize: CHUNK_BYTES });
  const target = createWriteStream(file, { mode: PRIVATE, flush: true });
  const adding = addAll().catch((error: Error) => gzip.destroy(error));
  await pipeline(Readable.from(archive as AsyncIterable<Buffer>), gzip, target);
  await adding;
  return count;
}

/** When saving fails it closes the archive, and its own error is the one to report. */
function unlessStoppedBySaving(error: unknown): void {
  if (errorCode(error) !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
}

/** Side by side, so that the disk can serve many with one flush. */
async function syncAll(files: string[]): Promise<void> {
  const limit = pLimit(SYNCS_AT_ONCE);
  await limit.map(files, async (file) => {
    const handle = await open(file, "r+");
    await handle.sync().finally(() => handle.close());
  });
  await limit.map(new Set(files.map((file) => dirname(file))), syncFolder);
}

/** Unpacks into `folder`. Rejects on damage, and on any entry that `allowed` does not match. */
export async function readArchive(file: string, folder: string, allowed: RegExp): Promise<number> {
  const archive = extract();
  const saved: string[] = [];
  async function saveAll() {
    for await (const entry of archive) {
      const { name, type } = entry.header;
      if (type !== "file" || !allowed.test(name)) throw new Error(`it holds ${name}`);
      const path = join(folder, name);
      await mkdir(dirname(path), { recursive: true });
      const target = createWriteStream(path, { mode: PRIVATE });
      await pipeline(entry as AsyncIterable<Buffer>, target);
      saved.push(path);
    }
  }
  const source = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  const reading = pipeline(source, gunzip, asWritable(archive));
  // An entry that is cut off never ends, so a failed read must not wait for the saving.
  await Promise.all([saveAll(), reading.catch(unlessStoppedBySaving)]);
  await syncAll(saved);
  return saved.length;
}
