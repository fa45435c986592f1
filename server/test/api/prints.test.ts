import { decideMotto } from "@yearbook/common/endpoints/classMotto";
import { closeRound, createItem, deleteItem, listItems } from "@yearbook/common/endpoints/clothing";
import { deleteMe, updateMe } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/prints";
import { startRound } from "@yearbook/common/endpoints/rounds";
import { DAY, HOUR } from "@yearbook/common/rules/durations";
import { LETTERING_STYLES } from "@yearbook/common/schemas/artwork";
import sharp from "sharp";
import { expect, test } from "vitest";
import { uploadedBytes } from "../../src/models/usage";
import { clearPicture, print, SOME_SVG } from "../prints";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const codes = ({ warnings }) => warnings.map(({ code }) => code);

async function isStored(classId: string, id: string) {
  await world.runJobs();
  const opened = await Promise.allSettled(
    ["", ".preview"].map((ending) => world.services.files.open(`${classId}/${id}${ending}`)),
  );
  return opened.some((file) => file.status === "fulfilled" && file.value.destroy());
}

test("a print has defaults, is replaced in its place, and follows the motto", async () => {
  const { organiser, students, item } = await openShop(world);
  await organiser.call(api.setLettering, { body: { style: "script" } });
  const first = await print(organiser, item, "front", { source: "motto" });
  expect(first).toMatchObject({ widthMm: 250, style: "script", ink: "White", inkOnLight: "Black" });
  expect(codes(first)).toEqual(["print_needs_motto"]);
  expect(await students[0].call(api.getDrawing, one(first))).toMatchObject({
    artwork: null,
    problem: { code: "print_needs_motto" },
  });

  await organiser.call(decideMotto, { body: { text: "ABIkalypse" } });
  const second = await print(organiser, item, "front", {
    source: "motto",
    widthMm: 270,
    ink: "Gold",
  });
  expect(second).toMatchObject({ id: first.id, ink: "Gold", inkOnLight: null, warnings: [] });
  expect((await students[0].call(api.getDrawing, one(second))).artwork.width).toBe(27_000);
  await organiser.call(decideMotto, { body: { text: "ABI Vegas" } });
  const { items } = await students[0].call(api.listPrints);
  expect(items).toHaveLength(1);
  expect(items[0].drawingKey).not.toBe(second.drawingKey);

  await organiser.call(api.removePrint, { params: { id: item.id, position: "front" } });
  expect((await students[0].call(api.listPrints)).items).toEqual([]);
});

test("the preview is the saved print's drawing, and a student finds their name in it", async () => {
  const { organiser, students, item } = await openShop(world);
  const design = {
    source: "names",
    layout: "block",
    heading: "Wir",
    widthMm: 260,
    accent: false,
  } as const;
  const preview = await organiser.call(api.previewPrint, {
    query: { ...design, position: "back" },
  });
  const saved = await print(organiser, item, "back", design);
  expect(await students[0].call(api.getDrawing, one(saved))).toEqual(preview);
  expect(preview.artwork.names.map(([index]) => preview.names[index])).toEqual([
    "Clara Kunz",
    "Lena Müller",
    "Olivia Organ",
    "Ben Zimmer",
  ]);

  await students[0].call(updateMe, { body: { firstName: "Helena" } });
  await students[1].call(deleteMe);
  const { names } = await students[0].call(api.getDrawing, one(saved));
  expect(names).toEqual(["Clara Kunz", "Helena Müller", "Olivia Organ"]);
});

test("names that would be too small say what to change, and the advice works", async () => {
  const { organiser } = await openShop(world);
  const query = { source: "names", position: "back", widthMm: 30 } as const;
  const { artwork, problem } = await organiser.call(api.previewPrint, { query });
  expect([artwork, problem.code]).toEqual([null, "names_need_width"]);
  const wider = await organiser.call(api.previewPrint, {
    query: { ...query, widthMm: Number(problem.details.widthMm) },
  });
  expect(wider.artwork.smallestPt).toBeGreaterThanOrEqual(8);
});

test("a whole class can ask for every style at once", async () => {
  const { students } = await openShop(world);
  const drawings = await Promise.all(
    Array.from({ length: 130 }, (_, seat) =>
      students[seat % 3].call(api.letterWords, {
        query: { text: "WasABI", style: LETTERING_STYLES[seat % 8] },
      }),
    ),
  );
  expect(new Set(drawings.map(({ artwork }) => artwork.shapes.join())).size).toBe(8);
});

test("one design goes on several items, or on none if one of them cannot take it", async () => {
  const { organiser, item } = await openShop(world);
  const shirt = await organiser.call(createItem, {
    body: { ...HOODIE, name: "Shirt", colours: ["White"] },
  });
  const bag = await organiser.call(createItem, { body: { ...HOODIE, name: "Bag" } });
  const foreign = (await openShop(world)).item;
  const refused = async (position, other) =>
    (
      await organiser.refusal(api.setPrint, {
        params: { id: item.id, position },
        body: { source: "names", alsoOn: [shirt.id, other.id] },
      })
    ).code;
  expect(await refused("leftSleeve", bag)).toBe("no_such_position");
  expect(await refused("hood", bag)).toBe("no_such_position");
  expect(await refused("back", foreign)).toBe("unknown_item");
  expect((await organiser.call(api.listPrints)).items).toEqual([]);

  await print(organiser, item, "back", { source: "names", ink: "weiß", alsoOn: [shirt.id] });
  const { items } = await organiser.call(api.listPrints);
  expect(items.map(({ itemId, alsoOn }) => [itemId, ...alsoOn])).toEqual([
    [item.id, shirt.id],
    [shirt.id, item.id],
  ]);
  expect(items.map(codes)).toEqual([[], ["ink_faint"]]);
});

test("a picture keeps its clear parts, and warns below 150 dpi", async () => {
  const { organiser, students, item } = await openShop(world);
  const picture = await organiser.call(api.uploadPrintPicture, {
    file: await clearPicture(1500, 750),
  });
  const sharpEnough = await print(organiser, item, "front", {
    source: "picture",
    pictureId: picture.id,
    widthMm: 254,
  });
  expect(sharpEnough).toMatchObject({ picture, ink: "", warnings: [] });
  const { warnings } = await print(organiser, item, "front", { source: "picture", widthMm: 255 });
  expect(warnings).toMatchObject([{ code: "picture_coarse", details: { dpi: 149, widthMm: 254 } }]);
  const preview = await students[0].download(api.getPrintPreviewPicture, one(picture));
  expect((await sharp(preview).stats()).isOpaque).toBe(false);
  expect((await organiser.refusal(api.uploadPrintPicture, { file: SOME_SVG })).status).toBe(415);
});

test.each([
  ["logo.svg", SOME_SVG.bytes, "logo.svg"],
  [
    "logo",
    Buffer.from(`\ufeff<?xml version="1.0"?>\n<!-- <b> -->\n<!DOCTYPE svg>\n<svg/>`, "utf16le"),
    "logo.svg",
  ],
  ["Logo.AI", Buffer.from("%PDF-1.6\n\xff"), "Logo.ai"],
  ["logo.eps", Buffer.from("%PDF-1.6\n"), "logo.pdf"],
  ["logo.eps", Buffer.from("%!PS-Adobe-3.0 EPSF-3.0\n"), "logo.eps"],
  ["logo.eps", Buffer.from("c5d0d3c61e000000", "hex"), "logo.eps"],
])(
  "the original %s comes back byte for byte, and only as an attachment",
  async (name, bytes, kept) => {
    const { organiser } = await world.people.newClass([]);
    const original = await organiser.call(api.uploadPrintOriginal, { file: { name, bytes } });
    const reply = await organiser.send(api.getPrintFile, one(original));
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(bytes);
    expect(reply.headers.get("content-disposition")).toBe(`attachment; filename="${kept}"`);
    expect(reply.headers.get("content-type")).toBe("application/octet-stream");
    expect((await organiser.refusal(api.getPrintPreviewPicture, one(original))).status).toBe(404);
  },
);

test("what is no original, too large, or another class's is refused", async () => {
  const { organiser, item } = await openShop(world);
  const refused = async (bytes) =>
    (await organiser.refusal(api.uploadPrintOriginal, { file: { name: "a.svg", bytes } })).code;
  expect(await refused(Buffer.from("<html><svg/></html>"))).toBe("not_an_original");
  expect(await refused(Buffer.alloc(0))).toBe("empty_file");
  expect(await refused(Buffer.alloc(20 * 2 ** 20 + 1, "%PDF-"))).toBe("too_large");

  const other = await openShop(world);
  const foreign = await other.organiser.call(api.uploadPrintPicture, {
    file: await clearPicture(),
  });
  const original = await organiser.call(api.uploadPrintOriginal, { file: SOME_SVG });
  for (const { id: pictureId } of [foreign, original]) {
    const args = {
      params: { id: item.id, position: "front" },
      body: { source: "picture", pictureId },
    } as const;
    expect((await organiser.refusal(api.setPrint, args)).code).toBe("unknown_print_file");
  }
});

test("a new round copies prints, and a file lasts as long as some print has it", async () => {
  const { organiser, item, classId } = await openShop(world, []);
  const picture = await organiser.call(api.uploadPrintPicture, { file: await clearPicture() });
  const original = await organiser.call(api.uploadPrintOriginal, { file: SOME_SVG });
  const abandoned = await organiser.call(api.uploadPrintPicture, { file: await clearPicture() });
  const first = await print(organiser, item, "chest", {
    source: "picture",
    pictureId: picture.id,
    originalId: original.id,
  });
  const stored = () =>
    Promise.all([picture, original, abandoned].map(({ id }) => isStored(classId, id)));
  expect(await uploadedBytes(world.db, { classId })).toBe(picture.byteSize * 2 + original.byteSize);

  await organiser.call(closeRound);
  const next = await organiser.call(startRound, {
    body: { name: "Again", copyItemIds: [item.id] },
  });
  const [copy] = (await organiser.call(listItems)).items;
  const [copied] = (await organiser.call(api.listPrints)).items;
  expect(copied).toEqual({ ...first, id: copied.id, itemId: copy.id, roundId: next.id });
  await organiser.call(api.removePrint, { params: { id: item.id, position: "chest" } });
  expect(await stored()).toEqual([true, true, true]);
  await organiser.call(deleteItem, one(copy));
  expect(await stored()).toEqual([false, false, true]);
  world.advance(DAY + HOUR);
  await world.runJobs();
  expect(await stored()).toEqual([false, false, false]);
  expect(await uploadedBytes(world.db, { classId })).toBe(0);
});

test("a picture outlasts its uploader, and goes with the class", async () => {
  const { organiser, students, item, classId } = await openShop(world, ["Lena Müller"]);
  const picture = await organiser.call(api.uploadPrintPicture, { file: await clearPicture() });
  await print(organiser, item, "chest", { source: "picture", pictureId: picture.id });
  await organiser.call(deleteMe);
  expect(await isStored(classId, picture.id)).toBe(true);
  await students[0].call(deleteMe);
  expect(await isStored(classId, picture.id)).toBe(false);
});

test("a print that someone else has changed since it was read is not overwritten", async () => {
  const { organiser, item } = await openShop(world);
  await print(organiser, item, "front", { source: "motto", widthMm: 200 });
  const edit = (widthMm) => ({
    params: { id: item.id, position: "front" },
    body: { source: "motto", widthMm, seen: { widthMm: 200 } } as const,
  });
  expect((await organiser.call(api.setPrint, edit(210))).widthMm).toBe(210);
  expect(await organiser.refusal(api.setPrint, edit(220))).toMatchObject({
    code: "changed_meanwhile",
    details: { current: { widthMm: 210 } },
  });
});
