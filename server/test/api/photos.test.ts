import { once } from "node:events";
import { request } from "node:http";
import { crc32 } from "node:zlib";
import * as api from "@yearbook/common/endpoints/media";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { HOUR } from "@yearbook/common/rules/durations";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { colourAt, plainPicture, somePhoto } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();

async function newAlbum() {
  const { organiser, students, classId } = await world.people.newClass(["Mia Alt", "Ben Neu"]);
  const [mia, ben] = students;
  const { id: albumId } = await mia.call(api.createAlbum, { body: { name: "Trip" } });
  const args = (bytes, headers?) => ({
    body: { albumId },
    file: { name: "a.jpg", bytes },
    headers,
  });
  return {
    ...{ organiser, mia, ben, albumId, args, params: { id: albumId } },
    upload: (bytes, headers?) => mia.call(api.uploadPhoto, args(bytes, headers)),
    refusal: (bytes) => mia.refusal(api.uploadPhoto, args(bytes)),
    fetchPhoto: ({ id }, size?) =>
      ben.download(api.getPhotoFile, { params: { id }, query: { size } }),
    photos: async () => (await ben.call(api.getAlbum, { params: { id: albumId } })).photos,
    stored: () => [...world.files.keys()].filter((key) => key.startsWith(classId)),
  };
}
const { bytes: jpeg } = await somePhoto();

test("a photo with orientation 6 and a position comes back upright and without it", async () => {
  const { upload, fetchPhoto } = await newAlbum();
  const sideways = await plainPicture(2400, 1800, "red")
    .composite([
      { input: await plainPicture(1200, 1800, "blue").png().toBuffer(), left: 0, top: 0 },
    ])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Mia" }, IFD3: { GPSLatitude: "51/1 20/1 0/1" } })
    .withXmp("<x:xmpmeta xmlns:x='adobe:ns:meta/'>Leipzig</x:xmpmeta>")
    .jpeg()
    .toBuffer();
  const photo = await upload(sideways);
  expect(photo).toMatchObject({ status: "ready", width: 1800, height: 2400 });
  const sizes = { full: [1800, 2400], preview: [1200, 1600], thumbnail: [360, 360] };
  for (const [size, dimensions] of Object.entries(sizes)) {
    const bytes = await fetchPhoto(photo, size);
    const { width, height, exif, xmp, iptc, icc } = await sharp(bytes).metadata();
    expect([width, height]).toEqual(dimensions);
    expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
    expect((await colourAt(bytes, width - 10, 10))[2]).toBeGreaterThan(240);
  }
});

// The way into CMYK shifts the colour; the expected one is what ImageMagick reads from that file.
test.each([
  ["p3", [180, 90, 70]],
  ["cmyk", [175, 77, 55]],
])("a %s photo keeps its colours", async (profile, expected) => {
  const { upload, fetchPhoto } = await newAlbum();
  const source = plainPicture(60, 40, "#b45a46").withIccProfile(profile);
  const bytes = await source
    .toColourspace(profile === "cmyk" ? "cmyk" : "srgb")
    .jpeg()
    .toBuffer();
  const colour = await colourAt(await fetchPhoto(await upload(bytes)), 5, 5);
  expected.forEach((value, band) => expect(Math.abs(colour[band] - value)).toBeLessThan(4));
});

test("a PNG stays a PNG with its transparency, whatever it is called", async () => {
  const { upload, fetchPhoto } = await newAlbum();
  const photo = await upload(await plainPicture().ensureAlpha(0.5).png().toBuffer());
  expect(await sharp(await fetchPhoto(photo)).metadata()).toMatchObject({
    format: "png",
    hasAlpha: true,
  });
});

test("what is no usable photo is refused with its cause, and leaves nothing", async () => {
  const { refusal, photos, stored } = await newAlbum();
  const enormous = await plainPicture().png().toBuffer();
  enormous.writeUInt32BE(19_000, 16);
  enormous.writeUInt32BE(19_000, 20);
  enormous.writeUInt32BE(crc32(enormous.subarray(12, 29)), 29);
  const whole = await plainPicture(900, 900).jpeg().toBuffer();
  const heic = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
  const cases = [
    [heic, 415, "HEIC"],
    [await plainPicture().gif().toBuffer(), 415, "JPEG or PNG"],
    [Buffer.from("<svg xmlns='http://www.w3.org/2000/svg'/>"), 415, "JPEG or PNG"],
    [Buffer.alloc(0), 400, "empty"],
    [whole.subarray(0, whole.length / 2), 400, "damaged"],
    [enormous.subarray(0, 14), 415, "JPEG or PNG"],
    [enormous, 413, "19000 × 19000"],
    [Buffer.concat([jpeg], MEDIA_LIMITS.photoBytes + 1), 413, "15 MB"],
    [Buffer.concat([jpeg], MEDIA_LIMITS.photoBytes * 2), 413, "15 MB"],
  ] as const;
  for (const [bytes, status, cause] of cases) {
    expect(await refusal(bytes)).toMatchObject({ status, message: expect.stringContaining(cause) });
  }
  expect([await photos(), stored()]).toEqual([[], []]);
});

test("a photo of exactly 15 MB is accepted", async () => {
  const { upload } = await newAlbum();
  expect((await upload(Buffer.concat([jpeg], MEDIA_LIMITS.photoBytes))).width).toBe(60);
});

test.each([jpeg.length, 3e6])("two files of %i bytes in a request are refused", async (length) => {
  const { mia, albumId, photos } = await newAlbum();
  const body = new FormData();
  body.append("albumId", albumId);
  for (const name of ["a", "b"])
    body.append("file", new Blob([Buffer.concat([jpeg], length)]), name);
  const headers = { authorization: `Bearer ${mia.token}` };
  const response = await fetch(`${world.url}/photos`, { method: "POST", headers, body });
  expect(await response.json()).toMatchObject({ code: "one_file_per_request" });
  expect(await photos()).toEqual([]);
});

test("uploads that stall hold up nobody, and leave nothing when they break off", async () => {
  const { mia, albumId, upload, photos, stored } = await newAlbum();
  const headers = {
    authorization: `Bearer ${mia.token}`,
    "content-type": "multipart/form-data; boundary=b",
  };
  const part = (name) => `--b\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const start = `${part('"albumId"')}${albumId}\r\n${part('"file"; filename="a.jpg"')}`;
  const stalled = Array.from({ length: 5 }, () => {
    const sending = request(`${world.url}/photos`, { method: "POST", headers }).on(
      "error",
      () => {},
    );
    sending.write(Buffer.concat([Buffer.from(start), jpeg]));
    return sending;
  });
  await upload(jpeg);
  for (const sending of stalled) sending.destroy();
  await upload(jpeg);
  expect(await photos()).toHaveLength(2);
  expect(stored()).toHaveLength(6);
});

test("an upload repeated with its key gives one photo, also after a lost reply", async () => {
  const { mia, args, upload, photos, stored } = await newAlbum();
  world.faults.force("lostReply", { endpoint: api.uploadPhoto });
  await expect(mia.send(api.uploadPhoto, args(jpeg, { "idempotency-key": "a" }))).rejects.toThrow();
  const replies = await Promise.all(
    [..."abbb"].map((key) => upload(jpeg, { "idempotency-key": key })),
  );
  expect(new Set(replies.map(({ id }) => id)).size).toBe(2);
  expect(await photos()).toHaveLength(2);
  await world.advance(HOUR);
  await world.runJobs();
  expect(stored()).toHaveLength(6);
});

test("files whose row was never saved delete themselves", async () => {
  const { organiser, params, refusal, stored } = await newAlbum();
  const { files } = world.services;
  const { put } = files;
  const spy = vi.spyOn(files, "put").mockImplementationOnce(async (key, bytes) => {
    await organiser.call(api.deleteAlbum, { params });
    await put(key, bytes);
  });
  onTestFinished(() => spy.mockRestore());
  expect((await refusal(jpeg)).status).toBe(404);
  expect(stored()).toHaveLength(3);
  await world.advance(HOUR);
  await world.runJobs();
  expect(stored()).toEqual([]);
});

test("members remove their own photos and albums, organisers any", async () => {
  const { organiser, mia, ben, params, args, upload, stored } = await newAlbum();
  const [first, second] = [await upload(jpeg), await upload(jpeg)];
  await ben.call(api.uploadPhoto, args(jpeg));
  expect((await ben.call(api.listAlbums)).items).toMatchObject([
    { name: "Trip", photoCount: 3, coverPhotoId: first.id },
  ]);
  expect((await ben.refusal(api.deletePhoto, { params: first })).code).toBe("not_yours");
  expect((await ben.refusal(api.renameAlbum, { params, body: { name: "x" } })).status).toBe(403);
  expect((await mia.refusal(api.deleteAlbum, { params })).code).toBe("album_has_others_photos");
  await mia.call(api.deletePhoto, { params: first });
  await organiser.call(api.deletePhoto, { params: second });
  await world.runJobs();
  expect(stored()).toHaveLength(3);
  await organiser.call(api.deleteAlbum, { params });
  await world.runJobs();
  expect(stored()).toEqual([]);
});

const { uploadsAtOncePerPerson } = MEDIA_LIMITS;
const times = (length, one) => Array.from({ length }, one);
const PATIENCE = { timeout: 20_000 };
const field = (disposition) => `--cut\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`;

function stallUpload({ url, token }, albumId: string, rest: string, onSent?) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=cut",
  };
  const sending = request(`${url}/photos`, { method: "POST", headers }).on("error", () => {});
  const start = `${field('name="albumId"')}${albumId}\r\n${field('name="file"; filename="a"')}`;
  sending.write(start + rest, () => onSent?.(sending));
  return sending;
}

test("a whole batch can be sent at once", async () => {
  const { upload, photos } = await newAlbum();
  await Promise.all(times(MEDIA_LIMITS.photosPerBatch, () => upload(jpeg)));
  expect(await photos()).toHaveLength(MEDIA_LIMITS.photosPerBatch);
});

test.each([
  ["within the file", "half"],
  ["after the file", `whole\r\n${field('name="note"')}half`],
])("uploads that stall %s count against their sender until they break off", async (_, rest) => {
  const { mia, ben, albumId, args } = await newAlbum();
  const send = async (by) => (await by.send(api.uploadPhoto, args(Buffer.from("no photo")))).status;
  // Enough for each process of a cluster.
  const stalled = times(4 * uploadsAtOncePerPerson, () => stallUpload(mia, albumId, rest));
  await vi.waitFor(async () => expect(await send(mia)).toBe(429), PATIENCE);
  expect(await send(ben)).toBe(415);
  for (const sending of stalled) sending.destroy();

  const breakOffAtOnce = () =>
    new Promise((done) => stallUpload(mia, albumId, rest, (sending) => done(sending.destroy())));
  await Promise.all(times(uploadsAtOncePerPerson, breakOffAtOnce));
  // Connections are accepted in order, so the answer on a new one shows that all have arrived.
  (await once(stallUpload(ben, albumId, "x\r\n--cut--\r\n").end(), "response"))[0].resume();
  await vi.waitFor(async () => {
    const statuses = await Promise.all(times(uploadsAtOncePerPerson, () => send(mia)));
    expect(new Set(statuses)).toEqual(new Set([415]));
  }, PATIENCE);
});

test("a photo that needs a process of its own is turned upright, or refused if it is damaged", async () => {
  const { mia, args, upload } = await newAlbum();
  const large = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: "teal" },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
  const cutOff = large.subarray(0, large.length / 2);
  expect((await mia.refusal(api.uploadPhoto, args(cutOff))).code).toBe("photo_damaged");
  const { id } = await upload(large);
  const stored = await mia.download(api.getPhotoFile, { params: { id }, query: { size: "full" } });
  expect(await sharp(stored).metadata()).toMatchObject({ width: 3000, height: 4000 });
});

test("a progressive photo is refused, with its cause, where it would take too much memory", async () => {
  const { mia, args, upload } = await newAlbum();
  const progressive = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: "teal" } })
      .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
      .toBuffer();
  expect(await upload(await progressive(600, 400))).toMatchObject({ width: 600 });
  const { code, message } = await mia.refusal(api.uploadPhoto, args(await progressive(6400, 6000)));
  expect([code, message]).toEqual([
    "photo_too_demanding",
    expect.stringContaining("33 megapixels"),
  ]);
});
