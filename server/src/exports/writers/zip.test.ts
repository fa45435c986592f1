import { once } from "node:events";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { crc32, inflateRawSync } from "node:zlib";
import { unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { pack, writeZip } from "./zip";

const ENTRIES = ["a", "b", "c"].map((path) => ({ path, content: { storageKey: path, bytes: 0 } }));
const DATE = { year: 2027, month: 3, day: 28, hours: 23, minutes: 59 };
const zipOf = (open) => writeZip(ENTRIES, { files: { open }, date: DATE } as any);

test("a file's checksum covers all of its chunks", async () => {
  const chunks = ["one", "two", "three"].map((text) => Buffer.from(text));
  const zip = await buffer(zipOf(async () => Readable.from(chunks)));
  const directory = zip.indexOf("PK\x01\x02");
  expect(zip.readUInt32LE(directory + 16)).toBe(crc32("onetwothree"));
});

test("a reader who leaves closes the open file, and no further one is opened", async () => {
  const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
  const open = vi.fn(async () => endless);
  const zip = zipOf(open);
  await once(zip, "readable");
  zip.destroy();
  await vi.waitFor(() => expect(endless.destroyed).toBe(true));
  expect(open).toHaveBeenCalledTimes(1);
});

test("a file that fails halfway breaks the download off, so that it never looks complete", async () => {
  async function* failing() {
    yield Buffer.from("half");
    throw new Error("disk fault");
  }
  await expect(buffer(zipOf(async () => Readable.from(failing())))).rejects.toThrow("disk fault");
});

test("small and large files keep their order and their bytes", async () => {
  const sizes = { a: 10, b: 200_000, c: 0 };
  const bytesOf = (key) => Buffer.alloc(sizes[key], key);
  const files = unzipSync(await buffer(zipOf(async (key) => Readable.from(bytesOf(key)))));
  expect(Object.keys(files)).toEqual(["a", "b", "c"]);
  for (const key in files) expect(bytesOf(key).equals(files[key])).toBe(true);
});

test("every entry can be read from the front, without the directory at the end", async () => {
  const upload = Buffer.alloc(200_000, "PK\x07\x08");
  const entries = [
    { path: "upload", content: { storageKey: "a", bytes: 0 } },
    { path: "pieces", content: await pack(["one", "", "two"].map((text) => Buffer.from(text))) },
    { path: "empty", content: Buffer.alloc(0) },
  ];
  const files = { open: async () => Readable.from(upload) };
  let rest = await buffer(writeZip(entries, { files, date: DATE } as any));
  for (const expected of [upload, Buffer.from("onetwo"), Buffer.alloc(0)]) {
    expect(rest.readUInt16LE(8), "deflated, so that the data tells its own end").toBe(8);
    rest = rest.subarray(30 + rest.readUInt16LE(26) + rest.readUInt16LE(28));
    const { buffer: bytes, engine } = inflateRawSync(rest, { info: true }) as any;
    expect(bytes.equals(expected)).toBe(true);
    const descriptor = [0, 4, 8, 12].map((at) => rest.readUInt32LE(engine.bytesWritten + at));
    expect(descriptor).toEqual([0x08074b50, crc32(bytes), engine.bytesWritten, bytes.length]);
    rest = rest.subarray(engine.bytesWritten + 16);
  }
});

test("a reader who waits holds the writing up", async () => {
  let chunks = 0;
  const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536, ++chunks)) });
  const zip = zipOf(async () => endless);
  await vi.waitFor(() => expect(endless.readableLength).toBeGreaterThan(0));
  expect(chunks).toBeLessThan(50);
  zip.destroy();
});
