import { execFileSync } from "node:child_process";
import { updateClass } from "@yearbook/common/endpoints/classes";
import { clearMotto, decideMotto } from "@yearbook/common/endpoints/classMotto";
import { closeRound, createItem } from "@yearbook/common/endpoints/clothing";
import { getOverview, updatePrinterDetails } from "@yearbook/common/endpoints/printer";
import * as api from "@yearbook/common/endpoints/prints";
import { discardRound, startRound } from "@yearbook/common/endpoints/rounds";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { exportOf, hasPdfToText, NEEDS_PDFTOTEXT, openZip } from "../exportFiles";
import { clearPicture, print, SOME_SVG } from "../prints";
import { HOODIE, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const packOf = async (by, args = {}) => openZip(await by.download(api.createPrinterPack, args));

async function printedShop() {
  const shop = await openShop(world, ["Lena Müller", "محمد علي", "Clara Kunz"]);
  const { organiser, students, item } = shop;
  const personalText = { label: "Nickname", maxLength: 12 };
  const shirt = await organiser.call(createItem, {
    body: { ...HOODIE, name: "Shirt", colours: ["White", "Black"], personalText },
  });
  const unwanted = await organiser.call(createItem, { body: { ...HOODIE, name: "Polo" } });
  await organiser.call(decideMotto, {
    body: { text: "ABIkalypse", subline: "Nach uns die Stille." },
  });
  const picture = await organiser.call(api.uploadPrintPicture, { file: await clearPicture() });
  const original = await organiser.call(api.uploadPrintOriginal, { file: SOME_SVG });
  await print(organiser, item, "front", { source: "motto", alsoOn: [shirt.id] });
  await print(organiser, item, "back", { source: "names", ink: "Gold" });
  await print(organiser, item, "leftSleeve", {
    source: "picture",
    pictureId: picture.id,
    originalId: original.id,
  });
  await print(organiser, unwanted, "chest", { source: "motto" });
  await shop.order(students[0]);
  await shop.order(students[1], { itemId: shirt.id, colour: "White", personalText: "Mo" });
  await shop.order(students[2], { itemId: shirt.id, colour: "Black" });
  return { ...shop, shirt };
}

const ARTWORK = [
  "artwork/1-front-motto-250mm.pdf",
  "artwork/1-front-motto-250mm.svg",
  "artwork/2-back-names-280mm.pdf",
  "artwork/2-back-names-280mm.svg",
  "artwork/3-left-sleeve-picture-80mm.png",
  "artwork/3-left-sleeve-picture-80mm-original.svg",
];

test("the shop's ZIP holds only what a shop needs, and the full export gains it", async () => {
  const { organiser } = await printedShop();
  for (const route of [api.createPrinterPack, api.createPrinterPackLink]) {
    expect((await organiser.refusal(route)).code).toBe("export_before_deadline");
  }
  await organiser.call(closeRound);
  const pack = await packOf(organiser);
  expect(pack.names).toEqual([
    "printer-sheet.pdf",
    "proof.pdf",
    "back-print-names.txt",
    "personal-texts.txt",
    ...ARTWORK,
  ]);
  expect(pack.bytes(ARTWORK[5])).toEqual(SOME_SVG.bytes);

  const full = await exportOf(organiser);
  expect(full.names.sort()).toEqual(
    [...pack.names, "orders.csv", "orders.xlsx", "hand-out-list.pdf"].sort(),
  );
  const { path } = await organiser.call(api.createPrinterPackLink);
  const linked = openZip(Buffer.from(await (await fetch(world.url + path)).arrayBuffer()));
  expect(linked.names).toEqual(pack.names);
  expect(linked.text(ARTWORK[3])).toBe(full.text(ARTWORK[3]));
  expect((await fetch(world.url + path)).status).toBe(404);
  expect((await organiser.call(getOverview)).lists).toHaveLength(1);
});

test("an earlier round still gives its own ZIP", async () => {
  const { organiser, item } = await printedShop();
  await organiser.call(closeRound);
  await organiser.call(startRound, { body: { name: "Again" } });
  expect((await organiser.refusal(api.createPrinterPack)).code).toBe("export_before_deadline");
  for (const part of ["query", "body"]) {
    expect((await packOf(organiser, { [part]: { roundId: item.roundId } })).names).toContain(
      ARTWORK[0],
    );
  }
});

test("the check names what is missing or doubtful, and a refused ZIP takes no number", async () => {
  const { organiser, item, shirt } = await printedShop();
  await organiser.call(closeRound);
  await print(organiser, item, "back", { source: "names", widthMm: 30 });
  await print(organiser, item, "leftSleeve", { source: "picture", widthMm: 200 });
  await organiser.call(api.removePrint, { params: { id: shirt.id, position: "front" } });
  await organiser.call(updatePrinterDetails, { body: { contact: "Olivia" } });
  const { items } = await organiser.call(api.checkPrinterPack);
  expect(
    items.map(({ code, itemName, position, blocks }) => [code, itemName, position, blocks]),
  ).toEqual([
    ["names_need_width", "Hoodie", "back", true],
    ["picture_coarse", "Hoodie", "leftSleeve", false],
    ["print_oversize", "Hoodie", "leftSleeve", false],
    ["item_unprinted", "Shirt", null, false],
    ["delivery_missing", null, null, false],
  ]);
  for (const route of [api.createPrinterPack, api.createPrinterPackLink]) {
    expect(await organiser.refusal(route)).toMatchObject({
      status: 409,
      message: items[0].message,
    });
  }
  expect((await organiser.call(getOverview)).lists).toEqual([]);
  // The orders can still be exported.
  expect((await exportOf(organiser)).names).toContain("orders.csv");
});

describe.skipIf(!hasPdfToText)(`the PDFs ${NEEDS_PDFTOTEXT}`, async () => {
  const { organiser, item, shirt } = await printedShop();
  await organiser.call(closeRound);
  const pack = await packOf(organiser);

  test("the sheet and the proof give each print's place, width, ink and files, and no buyer", () => {
    for (const text of [pack.pdf("printer-sheet.pdf"), pack.pdf("proof.pdf")]) {
      expect(text).toMatch(/Back Names · 280 mm wide, 29\d mm high · Ink: Gold\n/);
      expect(text).toContain("Ink: Black on White; White on Black");
      for (const name of ARTWORK) expect(text).toContain(name);
      expect(text).not.toMatch(/Müller|Kunz|Polo|29\.90/);
    }
  });

  test("a picture with an ink is not taken for one in its own colours", async () => {
    expect(pack.pdf("proof.pdf")).toContain("Ink: as in the picture\n");
    const inked = await printedShop();
    await print(inked.organiser, inked.item, "leftSleeve", { source: "picture", ink: "White" });
    await inked.organiser.call(closeRound);
    const proof = (await packOf(inked.organiser)).pdf("proof.pdf");
    expect(proof).toMatch(/Ink: White · Print\sit\sin\sthis\sink\sonly/);
  });

  test.each([
    [ARTWORK[0], 250],
    [ARTWORK[2], 280],
  ])("%s is black outlines, %i mm wide, and the same as its SVG", async (name, widthMm) => {
    const input = pack.bytes(name);
    const info = execFileSync("pdfinfo", ["-"], { input, encoding: "utf8" });
    expect((Number(/Page size: +([\d.]+)/.exec(info)![1]) / 72) * 25.4).toBeCloseTo(widthMm, 2);
    expect(input.toString("latin1")).not.toMatch(/\/Font|\/Subtype \/Image/);
    const svg = pack.bytes(name.replace("pdf", "svg"));
    expect(svg.toString()).toContain(`width="${widthMm}mm"`);
    expect(new Set(svg.toString().match(/<\w+/g))).toEqual(new Set(["<svg", "<g", "<path"]));

    const greys = (picture) =>
      sharp(picture)
        .flatten({ background: "white" })
        .resize(200, 200, { fit: "fill" })
        .greyscale()
        .raw()
        .toBuffer();
    const [fromPdf, fromSvg] = [
      await greys(execFileSync("pdftoppm", ["-png", "-r", "150"], { input })),
      await greys(svg),
    ];
    const mean = (value) =>
      fromSvg.reduce((sum, grey, at) => sum + value(grey, at), 0) / fromSvg.length;
    expect(mean((grey) => 255 - grey)).toBeGreaterThan(40);
    expect(mean((grey, at) => Math.abs(grey - fromPdf[at]))).toBeLessThan(12);
  });

  test("a changed, added or removed print makes a new list, and shows in its box", async () => {
    await print(organiser, item, "back", { source: "names", ink: "Gold" });
    expect((await organiser.call(getOverview)).changesSinceLastList).toBeNull();
    await print(organiser, item, "back", { source: "names", ink: "Silver" });
    await print(organiser, shirt, "rightSleeve", { source: "motto" });
    await organiser.call(api.removePrint, { params: { id: item.id, position: "leftSleeve" } });
    expect((await packOf(organiser)).pdf("printer-sheet.pdf")).toContain(
      [
        "Changes since list 1",
        "No quantity has changed.",
        "Hoodie, print on the back: changed",
        "Hoodie, print on the left sleeve: changed",
        "Shirt, print on the right sleeve: changed",
      ].join("\n"),
    );
  });
});

describe("an earlier round", () => {
  const keysIn = async (by, roundId?) =>
    (await by.call(api.listPrints, { query: { roundId } })).items.map((each) => each.drawingKey);
  async function changeClass(organiser, text, year) {
    await organiser.call(decideMotto, { body: { text } });
    await organiser.call(api.setLettering, { body: { style: "arcade" } });
    await organiser.call(updateClass, { body: { year, label: text, school: text } });
  }

  test("keeps the motto, year and class of its last export", async () => {
    const { organiser, item } = await printedShop();
    const { roundId } = item;
    await organiser.call(closeRound);
    const [keys, delivered] = [await keysIn(organiser), await packOf(organiser)];
    await changeClass(organiser, "ABI Vegas", 2031);
    const followed = await keysIn(organiser);
    expect(followed[0]).not.toBe(keys[0]);
    await organiser.call(startRound, { body: { name: "Reorder", copyItemIds: [item.id] } });
    expect(await keysIn(organiser)).toEqual(followed.slice(0, 3));
    await changeClass(organiser, "KebABI", 2032);

    const query = { roundId };
    expect(await keysIn(organiser, roundId)).toEqual(keys);
    expect((await organiser.call(getOverview, { query })).changesSinceLastList).toBeNull();
    const again = await packOf(organiser, { query });
    for (const name of [ARTWORK[1], ARTWORK[3]])
      expect(again.bytes(name)).toEqual(delivered.bytes(name));
  });

  test("that was never exported stays as it was left, and follows again as the newest", async () => {
    const { organiser, item } = await printedShop();
    await organiser.call(closeRound);
    const keys = await keysIn(organiser);
    const next = () => organiser.call(startRound, { body: { name: "Shirts" } });
    const { id } = await next();
    await organiser.call(clearMotto);
    await changeClass(organiser, "ABI Vegas", 2031);
    expect(await keysIn(organiser, item.roundId)).toEqual(keys);

    await organiser.call(discardRound, { params: { id } });
    const followed = await keysIn(organiser);
    expect(followed[0]).not.toBe(keys[0]);
    await next();
    expect(await keysIn(organiser, item.roundId)).toEqual(followed);
  });
});
