import { existsSync, readFileSync } from "node:fs";
import { request } from "node:http";
import { Readable } from "node:stream";
import { crc32, createDeflate, createDeflateRaw } from "node:zlib";
import { buffer } from "node:stream/consumers";
import { createAlbum, uploadDocument, uploadPhoto } from "@yearbook/common/endpoints/media";
import { importMottos } from "@yearbook/common/endpoints/mottos";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { plainPicture } from "../pictures";
import { OPERATOR } from "../realServer";
import { scratchServer } from "../scratch";
import { openRealShop } from "../realShop";

const MB = 2 ** 20;
/** Each input below would take more than this, if the server read or unpacked it whole. */
const MEMORY_CAP = 400 * MB;
const PAST_THE_CAP = 450;

const megabytesOf = (filler: string) =>
  Readable.from(Array(PAST_THE_CAP).fill(Buffer.alloc(MB, filler)));

const peakMemory = (pid: number) =>
  1024 * Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))![1]);

/** Streams a huge body, with no length given, until the server answers or hangs up. */
function flood(url: string, headers: Record<string, string>, start: string) {
  return new Promise((resolve) => {
    const sending = request(url, { method: "POST", headers }, ({ statusCode }) => {
      resolve(statusCode);
      sending.destroy();
    });
    sending.on("error", () => resolve("hung up")).write(start);
    megabytesOf("x").pipe(sending);
  });
}

function chunk(type: string, data: Buffer) {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  whole.writeUInt32BE(data.length, 0);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

/** A black, interlaced PNG of under 1 MB, which a decoder has to hold whole. */
async function vastPng(side: number) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 1]);
  for (const offset of [0, 4]) header.writeUInt32BE(side, offset);
  const pixels = await buffer(megabytesOf("\0").pipe(createDeflate()));
  const signature = Buffer.from("89504e470d0a1a0a", "hex");
  return Buffer.concat([
    signature,
    chunk("IHDR", header),
    chunk("IDAT", pixels),
    chunk("IEND", Buffer.alloc(0)),
  ]);
}

async function vastJpeg(side: number) {
  const bytes = await plainPicture().jpeg({ progressive: true }).toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
  for (const offset of [5, 7]) bytes.writeUInt16BE(side, frame + offset);
  return bytes;
}

/** A ZIP whose one entry is far larger than it says. */
async function lyingZip(name: string) {
  const deflated = await buffer(megabytesOf(" ").pipe(createDeflateRaw()));
  const zip = Buffer.from(zipSync({ [name]: deflated }, { level: 0 }));
  zip.writeUInt16LE(8, 8);
  zip.writeUInt16LE(8, zip.lastIndexOf("PK\x01\x02") + 10);
  return zip;
}

test("input far past each limit of size and nesting is refused within a memory cap", async ({
  skip,
}) => {
  skip(!existsSync("/proc/self/status"), "reads the peak memory from Linux's /proc");
  const server = await scratchServer({ NODE_OPTIONS: "--max-old-space-size=160" });
  const shop = await openRealShop(server.people);
  const { organiser, classId } = shop;
  const operator = await server.people.signIn({ email: OPERATOR });
  const { id: albumId } = await organiser.call(createAlbum, { body: { name: "Trip" } });
  const authorization = `Bearer ${organiser.token}`;
  const json = { authorization, "content-type": "application/json" };
  const form = { authorization, "content-type": "multipart/form-data; boundary=cut" };
  const orders = `${server.url}/classes/${classId}/orders`;
  const part = (disposition: string) =>
    `--cut\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`;

  expect([413, "hung up"]).toContain(await flood(orders, json, '{"size":"'));
  for (const start of [part('name="file"; filename="a.txt"'), part('name="classId"'), ""]) {
    expect([400, 413, "hung up"]).toContain(await flood(`${server.url}/files`, form, start));
  }
  for (const body of [
    "[".repeat(1e5) + "]".repeat(1e5),
    `${'{"a":'.repeat(4e4)}1${"}".repeat(4e4)}`,
  ]) {
    const headers = { ...json, "idempotency-key": "deep" };
    expect((await fetch(orders, { method: "POST", headers, body })).status).toBe(400);
  }
  expect((await fetch(`${server.url}/mottos?q=${"a".repeat(20_000)}`)).status).toBe(431);

  for (const bytes of [await vastPng(12_000), await vastJpeg(19_000), await vastJpeg(65_000)]) {
    const refusal = await organiser.refusal(uploadPhoto, {
      body: { albumId },
      file: { name: "a", bytes },
    });
    expect(refusal.code).toBe("too_many_pixels");
  }
  const workbook = { name: "a.xlsx", bytes: await lyingZip("xl/workbook.xml") };
  expect([400, 413, 415]).toContain(
    (await operator.refusal(importMottos, { file: workbook })).status,
  );
  const document = { name: "a.docx", bytes: await lyingZip("[Content_Types].xml") };
  expect((await organiser.refusal(uploadDocument, { file: document })).code).toBe("not_a_document");
  for (const filler of ["\n", ","]) {
    const file = { name: "a.csv", bytes: Buffer.from(`title,tags\nx${filler.repeat(4 * MB)}x`) };
    expect([400, 413]).toContain((await operator.refusal(importMottos, { file })).status);
  }

  expect((await shop.order(organiser)).status).toBe(201);
  expect(peakMemory(server.pid)).toBeLessThan(MEMORY_CAP);
});
