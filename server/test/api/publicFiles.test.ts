import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import * as api from "@yearbook/common/endpoints/media";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { hasPublicData, PUBLIC_DATA } from "../publicData";
import { startWorld } from "../world";

const world = await startWorld();
const { organiser } = await world.people.newClass([]);
const { id: albumId } = await organiser.call(api.createAlbum, { body: { name: "Samples" } });

const filesIn = (folder: string) =>
  readdirSync(join(PUBLIC_DATA, folder))
    .filter((name) => name !== "LICENSE")
    .map((name) => ({ name, bytes: readFileSync(join(PUBLIC_DATA, folder, name)) }));

async function throughAlbum(file) {
  const { id } = await organiser.call(api.uploadPhoto, { body: { albumId }, file });
  return sharp(await organiser.download(api.getPhotoFile, { params: { id } }));
}

describe.skipIf(!hasPublicData)("public sample files (skipped without them)", () => {
  test("all eight orientations come out as the same upright picture", async () => {
    let upright: Buffer | undefined;
    for (const file of filesIn("photos/orientation")) {
      const image = await throughAlbum(file);
      expect(await image.metadata(), file.name).toMatchObject({ width: 1800, height: 1200 });
      const pixels = await image.resize(18, 12).raw().toBuffer();
      upright ??= pixels;
      const difference = pixels.reduce((sum, value, at) => sum + Math.abs(value - upright![at]), 0);
      expect(difference / pixels.length, file.name).toBeLessThan(3);
    }
  }, 60_000);

  test("the camera's JPEG loses its position, and its HEIC is refused by name", async () => {
    const [jpeg, heic] = filesIn("photos/camera");
    expect((await sharp(jpeg.bytes).metadata()).exif).toBeDefined();
    const { exif, xmp } = await (await throughAlbum(jpeg)).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
    const file = { ...heic, name: "holiday.jpg" };
    expect(await organiser.refusal(api.uploadPhoto, { body: { albumId }, file })).toMatchObject({
      status: 415,
      message: expect.stringMatching(/HEIC.*JPEG/),
    });
  });

  test("every kind of PNG is accepted", async () => {
    for (const file of filesIn("photos/png")) {
      const facts = await (await throughAlbum(file)).metadata();
      expect(facts, file.name).toMatchObject({ format: "png", width: 32, height: 32 });
    }
  }, 60_000);

  test("every document comes back byte for byte", async () => {
    for (const file of [...filesIn("documents/docx"), ...filesIn("documents/pdf")]) {
      const { id, name } = await organiser.call(api.uploadDocument, { file });
      const bytes = await organiser.download(api.getDocumentFile, { params: { id } });
      expect([name, bytes.equals(file.bytes)]).toEqual([file.name, true]);
    }
  });
});
