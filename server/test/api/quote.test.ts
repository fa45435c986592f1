import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { updateClass } from "@yearbook/common/endpoints/classes";
import * as clothing from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import * as printer from "@yearbook/common/endpoints/printer";
import { DAY, HOUR } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { exportOf, hasPdfToText, NEEDS_PDFTOTEXT } from "../exportFiles";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const NICKNAME = { label: "Nickname", maxLength: 6, surchargeCents: 350 };

/** L costs 2 more, and a nickname 3.50. */
async function quotedShop() {
  const shop = await openShop(world);
  const change = (body, item = shop.item) =>
    shop.organiser.call(clothing.updateItem, { ...one(item), body });
  const item = await change({
    sizes: ["S", "M", { name: "L", surchargeCents: 200 }],
    personalText: NICKNAME,
  });
  async function settle() {
    await world.advance(HOUR);
    await shop.clearMail();
  }
  return {
    ...shop,
    item,
    change,
    settle,
    overview: () => shop.organiser.call(printer.getOverview),
  };
}

test("surcharges count in the order, its mail and the files, in the class's currency", async () => {
  const { organiser, students, order, choice, change } = await quotedShop();
  await organiser.call(updateClass, { body: { currency: "GBP" } });
  expect((await change({ sizes: HOODIE.sizes })).sizes).toEqual(HOODIE.sizes);
  const dear = { size: "L", personalText: " -Leni- ", quantity: 2 };
  const atBasePrice = { body: { ...choice, ...dear, seenPriceCents: 2990 } };
  expect((await students[0].refusal(orders.placeOrder, atBasePrice)).code).toBe("price_changed");
  expect(await order(students[0], dear)).toMatchObject({
    personalText: "-Leni-",
    unitPriceCents: 3540,
    sumCents: 7080,
  });
  await world.advance(HOUR);
  expect((await world.takeMail(students[0]))[0].text).toContain(
    "2 × Hoodie, L, Navy, “-Leni-”: £70.80",
  );

  await organiser.call(clothing.closeRound);
  const zip = await exportOf(organiser, ["orders", "sponsors"]);
  expect(zip.text("orders.csv")).toMatch(/Unit price \(£\).*\r\n.*,2,35\.40,70\.80,,,'-Leni-\r\n/);
  expect(zip.text("sponsors.csv")).toContain("Amount (GBP)");
  expect(zip.text("personal-texts.txt")).toBe(
    "\ufeffHoodie, Navy, L · Nickname · 2 pieces\r\n-Leni-\r\n-Leni-\r\n\r\n",
  );
});

test("a new surcharge is told only to those who pay it", async () => {
  const { students, order, change, settle } = await quotedShop();
  await order(students[0], { size: "L" });
  await order(students[1]);
  await settle();
  await change({ sizes: ["S", "M", { name: "L", surchargeCents: 0 }] });
  expect((await world.takeMail(students[0]))[0].text).toContain(
    "Hoodie, L, Navy now costs €29.90 instead of €31.90.",
  );
  expect(await world.takeMail(students[1])).toEqual([]);
});

test("a personal text must fit its item, and the item must keep room for it", async () => {
  const { organiser, students, order, choice, item, change } = await quotedShop();
  const tooLong = await students[0].refusal(orders.placeOrder, {
    body: { ...choice, personalText: "Leonora" },
  });
  expect(tooLong.message).toBe("“Nickname” can have at most 6 characters.");
  const placed = await order(students[0], { personalText: "Leni 🎓" });
  await order(students[1], { size: "L", personalText: "" });
  for (const personalText of [null, { ...NICKNAME, maxLength: 5 }]) {
    const refusal = await organiser.refusal(clothing.updateItem, {
      ...one(item),
      body: { personalText },
    });
    expect(refusal).toMatchObject({
      code: "personal_text_in_use",
      details: { count: 1, length: 6 },
    });
  }
  const owners = async (query) =>
    (await organiser.call(orders.listOrders, { query })).items.map((o) => o.ownerName);
  expect(await owners({ with: "personalText" })).toEqual(["Lena Müller"]);
  expect(await owners({ itemId: item.id, size: "large", colour: "navy" })).toEqual(["Ben Zimmer"]);

  await students[0].call(orders.updateOrder, { ...one(placed), body: { personalText: null } });
  await change({ personalText: null });
  const unwanted = await students[0].refusal(orders.placeOrder, {
    body: { ...choice, personalText: "Leni" },
  });
  expect(unwanted.code).toBe("no_personal_text");
});

test("a size table follows a renamed size", async () => {
  const { item, change } = await quotedShop();
  const row = { size: "S", chest: "51", length: "67.5" };
  await change({ sizeTable: { unit: "cm", rows: [row] } });
  const { sizeTable } = await change({ sizes: [{ id: item.sizeOptions[0].id, name: "XS/S" }] });
  expect(sizeTable).toEqual({ unit: "cm", rows: [{ ...row, size: "XS/S" }] });
});

test("items that share a minimum reach it together", async () => {
  const { organiser, students, order, item, change, overview } = await quotedShop();
  await change({ minimum: 10 });
  const zip = await organiser.call(clothing.createItem, {
    body: { ...HOODIE, name: "Zip", sharesMinimumWith: [item.id] },
  });
  await order(students[0], { quantity: 4 });
  await order(students[1], { itemId: zip.id, quantity: 3 });
  const shortfalls = async () => (await overview()).grids.map(({ shortfall }) => shortfall);
  expect(await shortfalls()).toEqual([3, 3]);
  expect(await change({ minimum: 7 })).toMatchObject({
    sharesMinimumWith: [zip.id],
    piecesTowardsMinimum: 7,
  });
  expect(await shortfalls()).toEqual([0, 0]);
  await change({ notMade: true }, zip);
  expect(await shortfalls()).toEqual([3]);
  await change({ notMade: false, sharesMinimumWith: [] }, zip);
  expect(await shortfalls()).toEqual([3, 4]);
});

test("an item that is not being made leaves the lists, is told to its owners, and can return", async () => {
  const { organiser, students, order, change, totals, settle, overview } = await quotedShop();
  const bag = await organiser.call(clothing.createItem, {
    body: { ...HOODIE, name: "Bag", minimum: 20 },
  });
  const placed = await order(students[0], { itemId: bag.id, size: "S" });
  await order(students[1]);
  await organiser.call(clothing.closeRound);
  expect((await overview()).nextStep).toBe("decideOnMinimum");
  await exportOf(organiser);
  await settle();

  await change({ notMade: true }, bag);
  expect(await world.takeMail(students[0])).toMatchObject([{ subject: "Bag is not being made" }]);
  expect(world.mails).toEqual([]);
  expect(await totals()).toEqual(["1 M Navy"]);
  expect((await students[0].call(orders.listOrders)).items).toMatchObject([
    { standing: "notMade", sumCents: 0 },
  ]);
  expect(await overview()).toMatchObject({
    people: 1,
    valueCents: 2990,
    changesSinceLastList: { quantities: [{ item: "Bag", difference: -1 }] },
  });

  await change({ notMade: false }, bag);
  expect(await world.takeMail(students[0])).toMatchObject([
    { subject: "Bag is being made after all" },
  ]);
  expect((await overview()).changesSinceLastList).toBeNull();
  await organiser.call(printer.tickHandOuts, { body: { orders: [placed], handedOut: true } });
  const tooLate = await organiser.refusal(clothing.updateItem, {
    ...one(bag),
    body: { notMade: true },
  });
  expect(tooLate.code).toBe("item_handed_out");
});

test("an item that is made after all is at the printer only if the last list holds it", async () => {
  const { organiser, students, order, change } = await quotedShop();
  await order(students[0]);
  await organiser.call(clothing.closeRound);
  async function standingAfter(...steps: (() => Promise<unknown>)[]) {
    for (const step of steps) {
      await world.advance(1000);
      await step();
    }
    return (await students[0].call(orders.listOrders)).items[0].standing;
  }
  const list = () => exportOf(organiser);
  const drop = () => change({ notMade: true });
  const undo = () => change({ notMade: false });
  expect(await standingAfter(list, drop, undo)).toBe("atPrinter");
  expect(await standingAfter(drop, list, undo)).toBe("ordered");
  expect(await standingAfter(list)).toBe("atPrinter");
});

test.skipIf(!hasPdfToText)(`the box of changes has old and new ${NEEDS_PDFTOTEXT}`, async () => {
  const { organiser, students, order, change, classId } = await quotedShop();
  await change({ articleNumber: "HD-280" });
  const placed = await order(students[0], { personalText: "Leni" });
  await organiser.call(clothing.closeRound);
  await exportOf(organiser);
  await change({ minimum: 1 });
  expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toContain(
    "Hoodie, minimum quantity: was none, now 1",
  );

  await organiser.call(clothing.reopenRound);
  await students[0].call(orders.updateOrder, { ...one(placed), body: { personalText: "Lenchi" } });
  await students[1].call(orders.updateParticipation, { body: { backPrintName: "Benny" } });
  await organiser.call(clothing.closeRound);
  await change({ articleNumber: "HD-300" });
  await organiser.call(printer.updatePrinterDetails, { body: { deliveryDate: "2090-05-04" } });
  expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toContain(
    [
      "Hoodie, article number: was “HD-280”, now “HD-300”",
      "Wanted delivery: was none, now 4 May 2090",
      "Names for the back print: changed",
      "Names for the back print: was “Ben Zimmer”, now “Benny”",
      "Personal texts:",
      "+1 “Lenchi” (Hoodie, M, Navy)",
      "−1 “Leni” (Hoodie, M, Navy)",
    ].join("\n"),
  );
  const lists = (await world.dump()).printerLists.filter((list) => list.classId === classId);
  expect(JSON.stringify(lists)).not.toMatch(/Leni|Lenchi|Benny/);

  await students[0].call(deleteMe, { body: {} });
  expect(JSON.stringify(await world.dump())).not.toContain("Lenchi");
  expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toContain(
    "−1 A text that was deleted with its order",
  );
});

test("a delivery date may be today, but not earlier", async () => {
  const { organiser } = await quotedShop();
  await world.setClock(`${world.in(DAY).slice(0, 10)}T12:00:00.000Z`);
  const on = (days) => ({ body: { deliveryDate: world.in(days * DAY).slice(0, 10) } });
  expect((await organiser.refusal(printer.updatePrinterDetails, on(-1))).code).toBe(
    "delivery_in_past",
  );
  await organiser.call(printer.updatePrinterDetails, on(0));
  await world.advance(DAY);
  const unchanged = await organiser.call(printer.updatePrinterDetails, on(-1));
  expect(unchanged).toMatchObject(on(-1).body);
});
