import * as clothing from "@yearbook/common/endpoints/clothing";
import { createExport, createExportLink } from "@yearbook/common/endpoints/exports";
import * as orders from "@yearbook/common/endpoints/orders";
import * as printer from "@yearbook/common/endpoints/printer";
import * as api from "@yearbook/common/endpoints/rounds";
import { DAY, HOUR, MINUTE } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { exportOf, openZip } from "../exportFiles";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const subjects = async (person) => (await world.takeMail(person)).map(({ subject }) => subject);
const standings = async (student, query = {}) =>
  (await student.call(orders.listOrders, { query })).items.map(({ standing }) => standing);

/** Lena's hoodie is on list 1 of round 1, Ben was not ordering, and round 2 is open. */
async function inSecondRound() {
  const shop = await openShop(world);
  const { organiser, students, item } = shop;
  const hoodie = await shop.order(students[0]);
  await students[1].call(orders.updateParticipation, { body: { notOrdering: true } });
  await organiser.call(printer.updatePrinterDetails, { body: { note: "Hoodies by size" } });
  await organiser.call(clothing.closeRound);
  await exportOf(organiser);
  const second = await organiser.call(api.startRound, {
    body: { name: "Reorder", copyItemIds: [item.id] },
  });
  await organiser.call(clothing.setDeadline, { body: { deadline: world.in(3 * DAY) } });
  const [copy] = (await organiser.call(clothing.listItems)).items;
  await world.advance(HOUR);
  await shop.clearMail();
  return { ...shop, hoodie, second, copy, first: { roundId: item.roundId } };
}

test("a second round has its own items, answers, sums, details and list numbers", async () => {
  const { organiser, students, order, totals, item, copy, second } = await inSecondRound();
  expect((await students[0].call(api.listRounds)).items).toMatchObject([
    { id: second.id, name: "Reorder", state: "open", newest: true },
    { id: item.roundId, name: "First order", state: "closed", newest: false },
  ]);
  expect(copy).toMatchObject({
    ...HOODIE,
    roundId: second.id,
    orderedQuantity: 0,
    everOrdered: false,
  });
  expect(await organiser.call(orders.sendReminder)).toEqual({ reminded: 4 });
  await order(students[0], { itemId: copy.id, size: "L", quantity: 2 });
  expect(await totals()).toEqual(["2 L Navy"]);
  expect((await students[0].call(orders.listOrders)).items).toMatchObject([{ sumCents: 5980 }]);

  await organiser.call(clothing.closeRound);
  expect((await exportOf(organiser)).csv("orders.csv")).toHaveLength(1);
  expect(await organiser.call(printer.getOverview)).toMatchObject({
    details: { note: "" },
    lists: [{ number: 1, pieces: 2, changes: null }],
  });
});

test("an earlier round never changes, but exports and hands out while the next is open", async () => {
  const { organiser, students, choice, item, hoodie, first } = await inSecondRound();
  const deadline = world.in(DAY);
  const refusals = [
    await students[0].refusal(orders.cancelOrder, one(hoodie)),
    await students[0].refusal(orders.placeOrder, { body: choice }),
    await organiser.refusal(clothing.reopenRound, { query: first }),
    await organiser.refusal(clothing.setDeadline, { body: { deadline, ...first } }),
    await organiser.refusal(clothing.createItem, { body: HOODIE, query: first }),
    await organiser.refusal(clothing.updateItem, { ...one(item), body: { priceCents: 1 } }),
    await organiser.refusal(createExport, { body: { kinds: ["orders"] } }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual([
    ...Array(2).fill("ordering_closed"),
    ...Array(4).fill("round_over"),
    "export_before_deadline",
  ]);

  const { path } = await organiser.call(createExportLink, {
    body: { kinds: ["orders"], ...first },
  });
  const zip = openZip(new Uint8Array(await (await fetch(world.url + path)).arrayBuffer()));
  expect(zip.csv("orders.csv")).toHaveLength(1);
  await organiser.call(printer.tickHandOuts, { body: { orders: [hoodie], handedOut: true } });
  expect(await standings(students[0], first)).toEqual(["collected"]);
  expect((await organiser.call(printer.listHandOuts)).items).toEqual([]);
  expect(await organiser.call(printer.getOverview, { query: first })).toMatchObject({
    nextStep: "done",
    lists: [{ number: 1, outdated: false }],
  });
});

test("a round starts only after closing, and one without orders can be discarded", async () => {
  const { organiser, students, order, copy, second, first } = await inSecondRound();
  const next = { body: { name: "Shirts" } };
  expect((await organiser.refusal(api.startRound, next)).code).toBe("round_not_closed");
  const placed = await order(students[0], { itemId: copy.id });
  expect((await organiser.refusal(api.discardRound, one(second))).code).toBe("round_has_orders");
  await students[0].call(orders.cancelOrder, one(placed));
  await organiser.call(api.discardRound, one(second));

  expect(await organiser.call(clothing.getRound)).toMatchObject({
    id: first.roundId,
    newest: true,
  });
  expect((await organiser.refusal(api.discardRound, one({ id: first.roundId }))).code).toBe(
    "only_round",
  );
  await world.advance(4 * DAY);
  expect([await subjects(students[0]), await subjects(organiser)]).toEqual([[], []]);
});

test("a discarded round's opening is not announced by mail that still waits", async () => {
  const { organiser, students, clearMail } = await openShop(world);
  await organiser.call(clothing.closeRound);
  await clearMail();
  const next = await organiser.call(api.startRound, { body: { name: "Shirts" } });
  await organiser.call(clothing.setDeadline, { body: { deadline: world.in(3 * DAY) } });
  await organiser.call(api.discardRound, one(next));
  expect(await subjects(students[0])).toEqual([]);
});

test("another class's round or item cannot be named", async () => {
  const [ours, theirs] = [await openShop(world), await openShop(world)];
  const query = { roundId: theirs.item.roundId };
  expect((await ours.organiser.refusal(orders.listOrders, { query })).code).toBe("unknown_round");
  await ours.organiser.call(clothing.closeRound);
  const body = { name: "Theirs", copyItemIds: [theirs.item.id] };
  expect((await ours.organiser.refusal(api.startRound, { body })).code).toBe("unknown_item");
  expect((await ours.organiser.call(api.listRounds)).items).toHaveLength(1);
});

test("a quiet reopening tells the class nothing, not even of its end", async () => {
  const { organiser, students, order, clearMail } = await openShop(world);
  await organiser.call(clothing.closeRound);
  await clearMail();
  const quietly = { body: { deadline: world.in(3 * DAY), notify: false } };
  expect(await organiser.call(clothing.setDeadline, quietly)).toMatchObject({
    state: "open",
    quiet: true,
  });
  await order(students[0]);
  await world.advance(2 * DAY + HOUR);
  await world.runJobs();
  await organiser.call(clothing.closeRound);
  await organiser.call(clothing.reopenRound, { body: { notify: false } });
  expect([await subjects(students[0]), await subjects(students[1])]).toEqual([["Your order"], []]);

  const { deadline } = await organiser.call(clothing.getRound);
  await organiser.call(clothing.setDeadline, { body: { deadline } });
  expect(await subjects(students[1])).toEqual(["Ordering has reopened"]);
});

test("of deadline notices that still wait, only the newest is sent", async () => {
  const { organiser, students } = await openShop(world);
  await organiser.call(clothing.setDeadline, { body: { deadline: world.in(5 * DAY) } });
  await organiser.call(clothing.setDeadline, { body: { deadline: world.in(4 * DAY) } });
  expect(await subjects(students[0])).toEqual(["Ordering closes earlier"]);
});

test("an order goes from the printer to its owner, a part delivery and a latecomer included", async () => {
  const { organiser, students, order, item, clearMail } = await openShop(world);
  const [lena, ben, clara] = students;
  const step = async () => (await organiser.call(printer.getOverview)).nextStep;
  const bag = await organiser.call(clothing.createItem, { body: { ...HOODIE, name: "Bag" } });
  const hoodie = await order(lena);
  await order(lena, { itemId: bag.id });
  await order(ben, { itemId: bag.id });
  expect(await step()).toBe("collectOrders");
  expect((await organiser.refusal(api.setReady, { body: {} })).code).toBe("round_not_closed");
  await organiser.call(clothing.closeRound);
  expect([await step(), await standings(ben)]).toEqual(["export", ["ordered"]]);
  await exportOf(organiser);
  expect([await step(), await standings(ben)]).toEqual(["announceReady", ["atPrinter"]]);

  await world.advance(HOUR);
  await clearMail();
  const hoodies = { body: { itemIds: [item.id], note: "Room 104" } };
  expect(await organiser.call(api.setReady, hoodies)).toEqual({ told: 1 });
  expect(await organiser.call(api.setReady, hoodies)).toEqual({ told: 0 });
  expect(await world.takeMail(lena)).toMatchObject([
    {
      subject: "Your order is ready to collect",
      text: expect.stringContaining("1 × Hoodie, M, Navy\n\nRoom 104"),
    },
  ]);
  expect((await lena.call(clothing.getRound)).note).toBe("Room 104");
  expect([await step(), await standings(lena)]).toEqual(["handOut", ["ready", "atPrinter"]]);
  await organiser.call(printer.tickHandOuts, { body: { orders: [hoodie], handedOut: true } });

  await world.advance(MINUTE);
  await organiser.call(clothing.reopenRound, { body: { notify: false } });
  await order(clara);
  await lena.call(orders.updateOrder, { ...one(hoodie), body: { size: "m", quantity: 1 } });
  await organiser.call(clothing.closeRound);
  expect([await standings(lena), await standings(clara)]).toEqual([
    ["collected", "atPrinter"],
    ["ordered"],
  ]);
  expect(await step()).toBe("exportAgain");
  expect(await organiser.call(api.setReady, { body: {} })).toEqual({ told: 3 });
});

test("the calendar file has the deadline, and a later one replaces it", async () => {
  const { organiser, students, item } = await openShop(world);
  const file = async () => String(await students[0].download(api.getDeadlineCalendar));
  expect(await file()).toContain("SEQUENCE:1");
  await organiser.call(api.updateRound, {
    ...one({ id: item.roundId }),
    body: { name: "Hoodies; bags, too" },
  });
  await organiser.call(clothing.setDeadline, { body: { deadline: "2090-03-28T23:59:00+02:00" } });
  expect((await file()).split("\r\n")).toEqual(
    expect.arrayContaining([
      `UID:${item.roundId}`,
      "SEQUENCE:2",
      "DTSTART:20900328T215900Z",
      "SUMMARY:Order deadline: Hoodies\\; bags\\, too",
    ]),
  );
});
