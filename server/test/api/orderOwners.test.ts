import * as clothing from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { listHandOuts } from "@yearbook/common/endpoints/printer";
import { expect, test } from "vitest";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();

test("not ordering, then ordering and cancelling, leaves no answer", async () => {
  const { students, order } = await openShop(world);
  await students[0].call(orders.updateParticipation, { body: { notOrdering: true } });
  await students[0].call(orders.cancelOrder, one(await order(students[0])));
  expect((await students[0].call(orders.getParticipation)).state).toBe("noAnswer");
});

test("an order that its owner changes is no longer entered by someone else", async () => {
  const { organiser, students, order } = await openShop(world);
  const enteredBy = async () => (await students[0].call(orders.listOrders)).items[0].enteredByName;
  const placed = await order(organiser, { userId: students[0].userId });
  expect(await enteredBy()).toBe("Olivia Organ");
  await students[0].call(orders.updateOrder, { ...one(placed), body: { size: "L" } });
  expect(await enteredBy()).toBeNull();
});

test("a guest's name can be corrected, and goes with their last order", async () => {
  const { organiser, order, item } = await openShop(world);
  const misspelt = await order(organiser, { guest: { surname: "Lehman" } });
  const other = await order(organiser, { guest: { surname: "Lehmann" } });
  await organiser.call(orders.renameGuest, {
    ...one({ id: misspelt.guestId }),
    body: { surname: "Lehmann" },
  });
  expect((await organiser.call(listHandOuts)).items).toMatchObject([
    { surname: "Lehmann", sumCents: 5980 },
  ]);

  await organiser.call(orders.cancelOrder, one(misspelt));
  expect(JSON.stringify(await world.dump())).toContain("Lehmann");
  await organiser.call(orders.cancelOrder, one(other));
  await organiser.call(orders.cancelOrder, one(other));
  expect(JSON.stringify(await world.dump())).not.toContain("Lehman");
  expect((await organiser.call(clothing.getItem, one(item))).everOrdered).toBe(true);
});
