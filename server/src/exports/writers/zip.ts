import { once } from "node:events";
import type { Readable } from "node:stream";
import { crc32 } from "node:zlib";
import scriptedChecksum from "crc-32";
import type { FileStore } from "../../adapters/files/fileStore";
import type { ZipEntry } from "../folder";

// Archiver spends most of its time in this package's checksum, and has no option for another one.
Object.assign(scriptedChecksum, {
  buf: (bytes: Uint8Array, seed?: unknown) => crc32(bytes, typeof seed === "number" ? seed : 0),
});

export interface ZipOptions {
  files: FileStore;
  /** The date of every entry. A ZIP knows no time zones and shows this date's UTC fields. */
  date: Date;
  /** Gives the file that stands in for those that could not be opened. */
  reportMissing(missing: { path: string; error: unknown }[]): { path: string; content: Buffer };
}

/** Streams the entries one at a time, as fast as the reader takes them. */
export async function writeZip(
  entries: readonly ZipEntry[],
  { files, date, reportMissing }: ZipOptions,
): Promise<Readable> {
  const { ZipArchive } = await import("archiver");
  const zip = new ZipArchive({ highWaterMark: 1024 * 1024 });
  const readerGone = new AbortController();
  zip.once("close", () => readerGone.abort());

  async function add(name: string, source: Buffer | Readable) {
    // Uploads are compressed already.
    zip.append(source, { name, date, store: !Buffer.isBuffer(source) });
    await once(zip, "entry", { signal: readerGone.signal });
  }

  async function addAll() {
    const missing = [];
    for (const { path, content } of entries) {
      if (Buffer.isBuffer(content)) {
        await add(path, content);
        continue;
      }
      let source: Readable;
      try {
        source = await files.open(content.storageKey);
      } catch (error) {
        // Its owner may have deleted it since the snapshot.
        missing.push({ path, error });
        continue;
      }
      source.on("error", (error) => zip.destroy(error));
      await add(path, source).finally(() => source.destroy());
    }
    if (missing.length > 0) {
      const report = reportMissing(missing);
      await add(report.path, report.content);
    }
    await zip.finalize();
  }

  addAll().catch((error: Error) => zip.destroy(error));
  return zip;
}
