import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import { closeRound, createItem } from "@yearbook/common/endpoints/clothing";
import * as api from "@yearbook/common/endpoints/orders";
import { MINUTE } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const patch = (order, body) => ({ ...one(order), body });

test("11 active orders and 2 cancelled count as 11", async () => {
  const { students, order, totals } = await openShop(world);
  const orders = await Promise.all(Array.from({ length: 13 }, (_, n) => order(students[n % 3])));
  await students[0].call(api.cancelOrder, one(orders[0]));
  await Promise.all([1, 2].map(() => students[1].call(api.cancelOrder, one(orders[1]))));
  expect(await totals()).toEqual(["11 M Navy"]);
  const revived = await students[0].refusal(api.updateOrder, patch(orders[0], { quantity: 2 }));
  expect(revived.code).toBe("order_cancelled");
});

test("a choice must be one of this class's, in any spelling", async () => {
  const { students, order, choice } = await openShop(world);
  const refusal = (change) =>
    students[0].refusal(api.placeOrder, { body: { ...choice, ...change } });
  expect(await order(students[0], { size: "m", colour: " NAVY" })).toMatchObject({
    ...choice,
    userId: students[0].userId,
    status: "active",
  });
  expect((await refusal({ size: "XL" })).message).toBe(
    "There is no size “XL”. Choose from: S, M, L.",
  );
  const foreign = (await openShop(world, [])).item.id;
  const bad = [
    { colour: "Red" },
    { itemId: foreign },
    ...[0, 11, 1.5].map((quantity) => ({ quantity })),
  ];
  for (const change of bad) expect((await refusal(change)).status).toBe(400);
});

test("members see and change only their own orders", async () => {
  const { organiser, students, order, choice } = await openShop(world);
  const [lena, ben] = students;
  const lenas = await order(lena);
  expect((await ben.call(api.listOrders)).items).toEqual([]);
  expect((await ben.refusal(api.updateOrder, patch(lenas, { quantity: 2 }))).status).toBe(403);
  expect((await ben.refusal(api.cancelOrder, one(lenas))).status).toBe(403);
  for (const whom of [{ userId: lena.userId }, { guest: { surname: "Weber" } }]) {
    expect((await ben.refusal(api.placeOrder, { body: { ...choice, ...whom } })).status).toBe(403);
  }
  expect((await organiser.call(api.listOrders)).items).toHaveLength(1);
  expect((await organiser.call(api.listOrders, { query: { whose: "mine" } })).items).toEqual([]);
});

test("organisers order for members and guests, and the order says so", async () => {
  const { organiser, students, order, choice } = await openShop(world);
  await order(organiser, { userId: students[1].userId });
  const guests = await Promise.all(
    ["Weber", "weber"].map((surname) => order(organiser, { guest: { firstName: "Eva", surname } })),
  );
  await order(students[2]);
  expect(guests[0].guestId).toBe(guests[1].guestId);
  const { items } = await organiser.call(api.listOrders);
  expect(items.map((o) => [o.ownerName.toLowerCase(), o.enteredByName])).toEqual([
    ["clara kunz", null],
    ["eva weber", "Olivia Organ"],
    ["eva weber", "Olivia Organ"],
    ["ben zimmer", "Olivia Organ"],
  ]);
  const outsider = { ...choice, userId: (await world.people.signIn()).userId };
  expect((await organiser.refusal(api.placeOrder, { body: outsider })).code).toBe("unknown_member");
});

test("an edit changes only what it names, and a stale one nothing", async () => {
  const { organiser, students, order, totals } = await openShop(world);
  const [lena] = students;
  const placed = await order(lena, { quantity: 2 });
  const edits = await Promise.all(
    ["S", "S"].map((size) => lena.send(api.updateOrder, patch(placed, { size, version: 1 }))),
  );
  expect(edits.map(({ status }) => status).sort()).toEqual([200, 409]);
  const stale = await lena.refusal(api.cancelOrder, { ...one(placed), query: { version: 1 } });
  expect(stale.code).toBe("order_changed");

  const polo = await organiser.call(createItem, { body: { ...HOODIE, priceCents: 1990 } });
  expect(await lena.call(api.updateOrder, patch(placed, { itemId: polo.id }))).toMatchObject({
    itemId: polo.id,
    orderedPriceCents: 1990,
  });
  expect(await totals()).toEqual(["2 S Navy"]);
});

test("a double tap or a lost reply makes one order, and the answer outlasts closing", async () => {
  const { organiser, students, choice, totals } = await openShop(world);
  const request = { body: choice, headers: { "idempotency-key": "tap" } };
  world.faults.force("lostReply", { endpoint: api.placeOrder });
  await expect(students[0].send(api.placeOrder, request)).rejects.toThrow();
  const [first, second] = await Promise.all(
    [1, 2].map(() => students[0].call(api.placeOrder, request)),
  );
  await organiser.call(closeRound);
  expect([second, await students[0].call(api.placeOrder, request)]).toEqual([first, first]);
  expect(await totals()).toEqual(["1 M Navy"]);
});

test("opposite edits at the same moment keep the totals exact", async () => {
  const { students, order, totals } = await openShop(world);
  const sizeOf = (n) => (n % 2 ? "S" : "L");
  const orders = await Promise.all(
    Array.from({ length: 40 }, (_, n) => order(students[n % 3], { size: sizeOf(n) })),
  );
  await Promise.all(
    orders.map((placed, n) =>
      students[n % 3].call(api.updateOrder, patch(placed, { size: sizeOf(n + 1), quantity: 2 })),
    ),
  );
  expect(await totals()).toEqual(["40 S Navy", "40 L Navy"]);
});

test("a burst of edits is confirmed by one mail, worded after the last", async () => {
  const { students, order } = await openShop(world);
  const [lena] = students;
  const first = await order(lena);
  await world.advance(1.5 * MINUTE);
  await lena.call(api.updateOrder, patch(first, { size: "L" }));
  await order(lena, { size: "L", quantity: 2 });
  await world.advance(1.5 * MINUTE);
  expect(await world.takeMail(lena)).toEqual([]);
  await world.advance(MINUTE);
  const mails = await world.takeMail(lena);
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain("3 × Hoodie, L, Navy: €89.70\n\nTotal: €89.70");
});

test("removal cancels orders only while open, and deleting an account erases them", async () => {
  const { organiser, students, order, totals } = await openShop(world);
  const [lena, ben, clara] = students;
  await order(lena, { size: "S" });
  await order(ben, { size: "M" });
  await order(clara, { size: "L" });
  await clara.call(api.updateParticipation, { body: { backPrintName: "Clärchen" } });
  await organiser.call(removeMember, { params: { userId: lena.userId } });
  await organiser.call(closeRound);
  await organiser.call(removeMember, { params: { userId: ben.userId } });
  expect(await totals()).toEqual(["1 M Navy", "1 L Navy"]);

  await clara.call(deleteMe);
  expect(await totals()).toEqual(["1 M Navy"]);
  const everything = JSON.stringify(await world.dump());
  expect(everything).not.toContain(clara.userId);
  expect(everything).not.toContain("Clärchen");
});

test("an order outlives the account of the organiser who entered it", async () => {
  const { organiser, students, order } = await openShop(world);
  await order(organiser, { userId: students[1].userId });
  await organiser.call(deleteMe);
  expect((await students[1].call(api.listOrders)).items).toMatchObject([{ enteredByName: null }]);
});
