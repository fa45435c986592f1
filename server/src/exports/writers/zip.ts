import { once } from "node:events";
import { PassThrough, type Readable } from "node:stream";
import { promisify } from "node:util";
import { constants, crc32, deflateRaw } from "node:zlib";
import type { WallClock } from "@yearbook/common/rules/wallClock";
import { Zip, type ZipInputFile } from "fflate";
import type { FileStore } from "../../adapters/files/fileStore";
import type { PackedFile, ZipEntry } from "../folder";

export interface ZipOptions {
  files: FileStore;
  /** The date of every entry. A ZIP knows no time zones. */
  date: WallClock;
  /** Gives the file that stands in for those that could not be opened. */
  reportMissing(missing: { path: string; error: unknown }[]): { path: string; content: Buffer };
}

// A reader that streams cannot find the end of a merely stored entry, so all are deflated.
const DEFLATED = 8;
const LAST_BLOCK = Buffer.from([3, 0]);
// Some programs misread the UTF-8 names of entries that claim to come from DOS.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };
const PIECE_BYTES = 32 * 1024;

const BUFFER_BYTES = 1024 * 1024;
const BLOCK_BYTES = 0xffff;

const deflate = promisify(deflateRaw);

/** Pieces that end on a flush can follow one another in a single deflate stream. */
export async function pack(pieces: Iterable<Buffer> | AsyncIterable<Buffer>): Promise<PackedFile> {
  const file: PackedFile = { deflated: [], crc: 0, bytes: 0 };
  const options = { level: constants.Z_BEST_SPEED, finishFlush: constants.Z_SYNC_FLUSH };
  for await (const piece of pieces) {
    file.crc = crc32(piece, file.crc);
    file.bytes += piece.length;
    // The copy lets go of zlib's larger buffer.
    file.deflated.push(Buffer.from(await deflate(piece, options)));
  }
  return file;
}

/** Deflate's uncompressed blocks (RFC 1951, 3.2.4), for uploads, which are compressed already. */
function* plainBlocks(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += BLOCK_BYTES) {
    const block = bytes.subarray(at, at + BLOCK_BYTES);
    const header = Buffer.alloc(5);
    header.writeUInt16LE(block.length, 1);
    header.writeUInt16LE(block.length ^ 0xffff, 3);
    yield header;
    yield block;
  }
}

/** About the memory that the ZIP of these entries holds until it is read. */
export const heldBytesOf = (entries: readonly ZipEntry[]) =>
  entries
    .flatMap(({ content }) =>
      Buffer.isBuffer(content) ? content : "deflated" in content ? content.deflated : [],
    )
    .reduce((sum, { length }) => sum + length, 2 * BUFFER_BYTES);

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
  const output = new PassThrough({ highWaterMark: BUFFER_BYTES });
  const zip = zipInto(output);
  const mtime = new Date(date.year, date.month - 1, date.day, date.hours, date.minutes);
  const readerGone = new AbortController();
  let source: Readable | undefined;
  output.once("close", () => {
    readerGone.abort();
    source?.destroy();
  });

  function begin(filename: string): ZipInputFile {
    const entry = { filename, compression: DEFLATED, mtime, size: 0, crc: 0, ...UNIX_FILE };
    zip.add(entry);
    return entry;
  }

  async function send(entry: ZipInputFile, bytes: Uint8Array, isLast: boolean) {
    readerGone.signal.throwIfAborted();
    entry.ondata!(null, bytes as Uint8Array<ArrayBuffer>, isLast);
    if (output.writableNeedDrain) await once(output, "drain", { signal: readerGone.signal });
  }

  async function addMade(path: string, content: Buffer | PackedFile) {
    const { deflated, crc, bytes } = Buffer.isBuffer(content) ? await pack([content]) : content;
    const entry = Object.assign(begin(path), { crc, size: bytes });
    for (const piece of deflated) await send(entry, piece, false);
    await send(entry, LAST_BLOCK, true);
  }

  async function addUpload(path: string, chunks: AsyncIterable<Buffer>) {
    const entry = begin(path);
    for await (const chunk of chunks) {
      entry.size += chunk.length;
      entry.crc = crc32(chunk, entry.crc);
      for (const piece of plainBlocks(chunk)) await send(entry, piece, false);
    }
    await send(entry, LAST_BLOCK, true);
  }

  async function addAll() {
    const missing = [];
    for (const { path, content } of entries) {
      if (!("storageKey" in content)) {
        await addMade(path, content);
        continue;
      }
      try {
        source = await files.open(content.storageKey);
      } catch (error) {
        // Its owner may have deleted it since the snapshot.
        missing.push({ path, error });
        continue;
      }
      await addUpload(path, source);
    }
    if (missing.length > 0) {
      const report = reportMissing(missing);
      await addMade(report.path, report.content);
    }
    zip.end();
  }

  addAll().catch((error: Error) => output.destroy(error));
  return output;
}
