import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, open } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Readable, type Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import { extract, pack } from "tar-stream";
import { errorCode } from "../config/startError";
import { unlessGone } from "./workFolder";

export interface Source {
  name: string;
  path: string;
}

const CHUNK_BYTES = 1024 * 1024;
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
      await pipeline(handle.createReadStream({ highWaterMark: CHUNK_BYTES }), asWritable(entry));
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

/** Unpacks into `folder`. Rejects on damage, and on any entry that `allowed` does not match. */
export async function readArchive(file: string, folder: string, allowed: RegExp): Promise<number> {
  const archive = extract();
  let count = 0;
  async function saveAll() {
    for await (const entry of archive) {
      const { name, type } = entry.header;
      if (type !== "file" || !allowed.test(name)) throw new Error(`it holds ${name}`);
      const path = join(folder, name);
      await mkdir(dirname(path), { recursive: true });
      const target = createWriteStream(path, { mode: PRIVATE, flush: true });
      await pipeline(entry as AsyncIterable<Buffer>, target);
      count++;
    }
  }
  const source = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  const reading = pipeline(source, gunzip, asWritable(archive));
  // An entry that is cut off never ends, so a failed read must not wait for the saving.
  await Promise.all([saveAll(), reading.catch(unlessStoppedBySaving)]);
  return count;
}
