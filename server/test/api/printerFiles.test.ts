import { decideMotto } from "@yearbook/common/endpoints/classMotto";
import * as clothing from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import { removeMember } from "@yearbook/common/endpoints/classes";
import { cancelOrder, updateParticipation } from "@yearbook/common/endpoints/orders";
import * as api from "@yearbook/common/endpoints/printer";
import { DAY } from "@yearbook/common/rules/durations";
import { describe, expect, test } from "vitest";
import { exportOf, hasPdfToText, NEEDS_PDFTOTEXT, pdfText } from "../exportFiles";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();

async function closedShop(names: string[]) {
  const shop = await openShop(world, names);
  for (const student of shop.students) await shop.order(student);
  await shop.organiser.call(clothing.closeRound);
  return shop;
}

test("orders are exported only while ordering is closed, also in a mixed export", async () => {
  const { organiser: early } = await world.people.newClass([]);
  const { organiser } = await openShop(world);
  const refusals = (by) =>
    Promise.all([
      by.refusal(createExport, { body: { kinds: ["orders"] } }),
      by.refusal(createExport, { body: { kinds: ["quotes", "orders"] } }),
      by.refusal(api.createPrinterSheet),
    ]);
  const refused = Array(3).fill({ status: 409, code: "export_before_deadline" });
  expect(await refusals(early)).toMatchObject(refused);
  expect(await refusals(organiser)).toMatchObject(refused);
  await world.advance(3 * DAY);
  expect((await exportOf(organiser)).csv("orders.csv")).toEqual([]);
  await organiser.call(clothing.reopenRound);
  expect(await refusals(organiser)).toMatchObject(refused);
});

test("orders.csv is sorted by surname, in the dialect of the language asked for", async () => {
  const surnames = ["Zimmer", "Özdemir", "Kunz", "Kühn", "von Arnim", "van Leeuwen", "Meyer"];
  const { organiser } = await closedShop(surnames.map((surname) => `Kim ${surname}`));
  const english = await exportOf(organiser);
  expect(english.names).toEqual([
    "orders.csv",
    "orders.xlsx",
    "hand-out-list.pdf",
    "printer-sheet.pdf",
    "proof.pdf",
    "back-print-names.txt",
  ]);
  expect(english.text("orders.csv")).toMatch(
    /^\ufeffSurname,First name,Item,Size,Colour,Quantity,/,
  );
  expect(
    english
      .csv("orders.csv")
      .map(([surname]) => surname)
      .join(),
  ).toBe("von Arnim,Kühn,Kunz,van Leeuwen,Meyer,Özdemir,Zimmer");
  expect((await exportOf(organiser, ["orders"], "de-AT")).text("orders.csv")).toMatch(
    /^\ufeffNachname;Vorname;Artikel;Größe;Farbe;Anzahl;.*\r\nvon Arnim;Kim;Hoodie;M;Navy;1;29,90;/,
  );
});

test("namesakes, guests and members removed after closing are told apart", async () => {
  const { organiser, students, order } = await openShop(world, [
    "Lena Müller",
    "Lena Müller",
    "Tom Weg",
  ]);
  for (const student of students) await order(student);
  await order(organiser, { guest: { firstName: "Katrin", surname: "Albers" } });
  await organiser.call(clothing.closeRound);
  await organiser.call(removeMember, { params: { userId: students[2].userId } });
  const rows = (await exportOf(organiser)).csv("orders.csv");
  expect(rows.map((row) => [row[0], row[1], row[9]])).toEqual([
    ["Albers", "Katrin", "guest · entered by Olivia Organ"],
    ["Müller", "Lena", ""],
    ["Müller", "Lena", "Lena Müller (2)"],
    ["Weg", "Tom", "removed from the class"],
  ]);
});

async function awkwardExport() {
  const { organiser, students, order } = await openShop(world);
  const body = { name: "_x0041_", sizes: ["3/4", "9-11"], colours: ["=1+1"], priceCents: 1050 };
  const item = await organiser.call(clothing.createItem, {
    body: { ...body, articleNumber: "04329" },
  });
  await order(students[0], { itemId: item.id, size: "3/4", colour: "=1+1", quantity: 2 });
  await students[0].call(updateParticipation, { body: { backPrintName: "-Lena-" } });
  await students[1].call(updateParticipation, { body: { backPrintName: null } });
  await organiser.call(clothing.closeRound);
  return exportOf(organiser);
}

test("what looks like a date, number or formula stays text", async () => {
  const zip = await awkwardExport();
  expect(zip.csv("orders.csv")[0].slice(2, 6)).toEqual(["_x0041_", "3/4", "'=1+1", "2"]);
  const sheets = await zip.workbook("orders.xlsx");
  expect(sheets.Orders[1].slice(3, 9)).toEqual(["3/4", "=1+1", 2, 10.5, 21, "04329"]);
  expect(sheets.Totals.map((row) => row.slice(0, 4))).toContainEqual([
    "Colour",
    "3/4",
    "9-11",
    "Total",
  ]);
  expect(sheets["Back print"][2]).toEqual(["-Lena-", "Müller", "Lena"]);
});

test("the back print has those who ordered nothing, and not those who declined", async () => {
  const names = (await awkwardExport()).text("back-print-names.txt");
  expect(names).toBe("\ufeffClara Kunz\r\n-Lena-\r\nOlivia Organ\r\n");
});

describe.skipIf(!hasPdfToText)(`the PDFs ${NEEDS_PDFTOTEXT}`, () => {
  test("11 active orders and 2 cancelled are 11 everywhere", async () => {
    const { organiser, students, order } = await openShop(world);
    for (let count = 0; count < 13; count++) {
      const placed = await order(students[count % 3]);
      if (count < 2) await students[count].call(cancelOrder, one(placed));
    }
    await organiser.call(clothing.closeRound);
    const zip = await exportOf(organiser);
    expect(zip.csv("orders.csv")).toHaveLength(11);
    expect((await zip.workbook("orders.xlsx")).Orders).toHaveLength(1 + 11);
    expect(zip.pdf("printer-sheet.pdf")).toContain("Navy – 11 – 11");
    expect(zip.pdf("hand-out-list.pdf")).toContain("Total 3 people 11 pieces €328.90");
    expect(
      (await organiser.call(api.listHandOuts)).items.flatMap((one) => one.orders),
    ).toHaveLength(11);
  });

  test("the printer sheet has what the shop needs, and no student's name or price", async () => {
    const { organiser, item } = await closedShop(["Lena Müller"]);
    const notes = { articleNumber: "JH001", printNote: "Motto on the front", minimum: 20 };
    await organiser.call(clothing.updateItem, { ...one(item), body: notes });
    await organiser.call(clothing.setAvailability, {
      params: { id: item.id, optionId: item.colourOptions[0].id },
      body: { unavailable: true },
    });
    const body = { contact: "orga@example.org", deliveryDate: "2027-04-12", note: "=1+1" };
    await organiser.call(api.updatePrinterDetails, { body });
    await organiser.call(decideMotto, { body: { text: "ABIkalypse", subline: "We survived" } });
    const text = pdfText(await organiser.download(api.createPrinterSheet));
    for (const fact of [
      ...["Gymnasium am Park", "Q2 2027", "List 1", "orga@example.org", "12 April 2027", "=1+1"],
      "ABIkalypse – We survived",
      ...["JH001", "Motto on the front", "minimum quantity of 20", "unavailable", "Navy *"],
    ]) {
      expect(text).toContain(fact);
    }
    expect(text).not.toMatch(/Lena|Müller|Olivia|€/);
    expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toBe(text);
  });

  test("names in any script are whole in every file", async () => {
    const surnames = "Yılmaz,Nguyễn,Trịnh,Шевченко,محمد علي,王,김,शर्मा,კაპანაძე".split(",");
    const { organiser } = await closedShop(surnames.map((surname) => `Kim ${surname}`));
    const zip = await exportOf(organiser);
    const texts = [
      zip.pdf("hand-out-list.pdf"),
      zip.text("orders.csv"),
      zip.text("back-print-names.txt"),
      String((await zip.workbook("orders.xlsx")).Orders),
    ];
    for (const text of texts) expect(surnames.filter((name) => !text.includes(name))).toEqual([]);
  });

  test("the largest item and the longest order lose nothing at a page's edge", async () => {
    const { organiser, students, order } = await openShop(world, [`Kim ${"W".repeat(60)}`]);
    const many = (word: string) => Array.from({ length: 40 }, (_, n) => `${word}${n + 10}z`);
    const [sizes, colours] = [many("Size"), many("Shade")];
    const item = await organiser.call(clothing.createItem, {
      body: { name: "Cap", sizes, colours, priceCents: 1 },
    });
    for (let n = 0; n < 80; n++) {
      await order(students[0], { itemId: item.id, size: sizes[n >> 1], colour: colours[n % 40] });
    }
    await organiser.call(clothing.closeRound);
    const zip = await exportOf(organiser);
    const sheet = zip.pdf("printer-sheet.pdf");
    expect(sizes.filter((size) => !sheet.includes(size))).toEqual([]);
    const rowSums = [...sheet.matchAll(/^Shade\d+z .* (\d+)$/gm)].map(([, sum]) => Number(sum));
    expect(rowSums.reduce((a, b) => a + b)).toBe(80);
    expect(zip.pdf("hand-out-list.pdf").match(/1 × Cap/g)).toHaveLength(80);
  });
});
