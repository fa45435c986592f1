import { once } from "node:events";
import { PassThrough, type Readable } from "node:stream";
import { promisify } from "node:util";
import { constants, crc32, deflateRaw } from "node:zlib";
import type { WallClock } from "@yearbook/common/rules/wallClock";
import { Zip, type ZipInputFile } from "fflate";
import type { FileStore } from "../../adapters/files/fileStore";
import type { ZipEntry } from "../folder";

export interface ZipOptions {
  files: FileStore;
  /** The date of every entry. A ZIP knows no time zones. */
  date: WallClock;
  /** Gives the file that stands in for those that could not be opened. */
  reportMissing(missing: { path: string; error: unknown }[]): { path: string; content: Buffer };
}

const METHODS = { stored: 0, deflated: 8 };
// Some programs misread the UTF-8 names of entries that claim to come from DOS.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };
const NO_BYTES = new Uint8Array();
const PIECE_BYTES = 64 * 1024;

const deflate = promisify(deflateRaw);

/** Joins headers and small files, each of which would otherwise be a write to the socket. */
function zipInto(output: PassThrough): Zip {
  let gathered: Uint8Array[] = [];
  let length = 0;
  function flush() {
    if (length > 0) output.write(Buffer.concat(gathered, length));
    gathered = [];
    length = 0;
  }
  return new Zip((error, bytes, isLast) => {
    if (error) return void output.destroy(error);
    if (bytes.length >= PIECE_BYTES) {
      flush();
      output.write(bytes);
    } else {
      gathered.push(bytes);
      length += bytes.length;
    }
    if (isLast || length >= PIECE_BYTES) flush();
    if (isLast) output.end();
  });
}

/**
 * Streams the entries one at a time, as fast as the reader takes them. fflate lays out the archive,
 * with ZIP64 where needed; checksums and compression are left to zlib, which is much faster at them.
 */
export function writeZip(
  entries: readonly ZipEntry[],
  { files, date, reportMissing }: ZipOptions,
): Readable {
  const output = new PassThrough({ highWaterMark: 1024 * 1024 });
  const zip = zipInto(output);
  const mtime = new Date(date.year, date.month - 1, date.day, date.hours, date.minutes);
  const readerGone = new AbortController();
  let source: Readable | undefined;
  output.once("close", () => {
    readerGone.abort();
    source?.destroy();
  });

  function begin(filename: string, compression: number): ZipInputFile {
    const entry = { filename, compression, mtime, size: 0, crc: 0, ...UNIX_FILE };
    zip.add(entry);
    return entry;
  }

  async function send(entry: ZipInputFile, bytes: Uint8Array, isLast: boolean) {
    readerGone.signal.throwIfAborted();
    entry.ondata!(null, bytes as Uint8Array<ArrayBuffer>, isLast);
    if (output.writableNeedDrain) await once(output, "drain", { signal: readerGone.signal });
  }

  async function addDeflated(path: string, content: Buffer) {
    const entry = begin(path, METHODS.deflated);
    entry.size = content.length;
    entry.crc = crc32(content);
    await send(entry, await deflate(content, { level: constants.Z_BEST_SPEED }), true);
  }

  async function addStored(path: string, chunks: AsyncIterable<Buffer>) {
    const entry = begin(path, METHODS.stored);
    for await (const chunk of chunks) {
      entry.size += chunk.length;
      entry.crc = crc32(chunk, entry.crc);
      await send(entry, chunk, false);
    }
    await send(entry, NO_BYTES, true);
  }

  async function addAll() {
    const missing = [];
    for (const { path, content } of entries) {
      if (Buffer.isBuffer(content)) {
        await addDeflated(path, content);
        continue;
      }
      try {
        source = await files.open(content.storageKey);
      } catch (error) {
        // Its owner may have deleted it since the snapshot.
        missing.push({ path, error });
        continue;
      }
      // Uploads are compressed already.
      await addStored(path, source);
    }
    if (missing.length > 0) {
      const report = reportMissing(missing);
      await addDeflated(report.path, report.content);
    }
    zip.end();
  }

  addAll().catch((error: Error) => output.destroy(error));
  return output;
}
