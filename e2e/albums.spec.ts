import type { Page } from "@playwright/test";
import * as api from "@yearbook/common/endpoints/media";
import { scenery } from "../server/src/standIn/demoClass/pictures";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { pickFiles } from "./support/pickFiles";

const photos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      ...(await scenery(index)),
      name: `IMG_${index + 1}.jpg`,
    })),
  );
const tiles = (page: Page) => page.getByRole("button", { name: /^Photo \d+ from/ });

test("twelve photos are picked at once, and each appears with its progress", async ({
  people,
  open,
}) => {
  const { students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/albums");
  await expect(shown(page, "No albums yet")).toBeVisible();
  await tap(page, "New album");
  await fill(page, "Album name", "Class trip");
  await tap(page, "Save");
  await expect(shown(page, "No photos yet")).toBeVisible();
  await shot(page, "album-empty");

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/photos", (route) => held.then(() => route.continue()));
  await pickFiles(page, "Add photos", await photos(12));
  const bars = page.getByRole("progressbar", { name: /^Upload of/ });
  await expect(bars).toHaveCount(12);
  await expect(shown(page, "0 of 12 uploaded")).toBeVisible();
  await shot(page, "album-uploading");
  release();
  await expect(bars.and(page.locator('[aria-valuenow="100"]'))).toHaveCount(12);
  await expect(tiles(page).locator("img")).toHaveCount(12);
  await shot(page, "album-uploaded");
  await expectAccessible(page);

  await tap(page, "Photo 1 from Lena Müller");
  await tap(page, "Next photo");
  await expect(page.getByRole("img", { name: "Photo 2 from" })).toHaveJSProperty(
    "naturalWidth",
    800,
  );
  await shot(page, "album-photo");
  await tap(page, "Delete photo");
  await page.getByRole("dialog").getByRole("button", { name: "Delete photo" }).click();
  await expect(tiles(page)).toHaveCount(11);
  await tap(page, "Back");
  await expect(shown(page, "11 photos")).toBeVisible();
});

test("a photo whose reply is lost arrives once; a wrong file says why", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const { id } = await organiser.call(api.createAlbum, { body: { name: "Sports day" } });
  const page = await open(students[0], `/app/albums/${id}`);
  const [first, ...others] = await photos(3);
  const heic = { name: "iPhone.jpg", bytes: Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic") };
  const huge = { name: "huge.jpg", bytes: Buffer.alloc(16 * 2 ** 20) };

  // The server saves the photo, but its reply never arrives.
  await page.route(
    "**/photos",
    async (route) => {
      const headers = { "idempotency-key": route.request().headers()["idempotency-key"] };
      await students[0].call(api.uploadPhoto, { body: { albumId: id }, file: first, headers });
      await route.abort();
    },
    { times: 1 },
  );
  await pickFiles(page, "Add photos", [first]);
  await expect(shown(page, "1 of 1 uploaded")).toBeVisible();
  await pickFiles(page, "Add photos", [heic, huge, ...others]);
  await expect(shown(page, "HEIC")).toBeVisible();
  await expect(shown(page, "The limit is 15 MB")).toBeVisible();
  await expect(shown(page, "3 of 5 uploaded")).toBeVisible();
  await shot(page, "album-failures");
  await expectAccessible(page);
  expect((await organiser.call(api.getAlbum, { params: { id } })).photoCount).toBe(3);

  const moderating = await open(organiser, `/app/albums/${id}`);
  await expect(tiles(moderating)).toHaveCount(3);
  await tap(moderating, "Delete album");
  await expect(shown(moderating, "Its 3 photos are deleted")).toBeVisible();
  await tap(moderating, "Delete album");
  await expect(shown(moderating, "No albums yet")).toBeVisible();
});
