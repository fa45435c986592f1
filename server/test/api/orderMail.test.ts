import * as clothing from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { HOUR } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();

async function nextMail(person) {
  await world.advance(HOUR);
  return (await world.takeMail(person)).map(({ text }) => text).join();
}

test("every mail about an order says what cannot be supplied, and what to do", async () => {
  const { organiser, students, order, item, choice } = await openShop(world);
  const [lena] = students;
  const mark = ({ id: optionId }, unavailable = true) =>
    organiser.call(clothing.setAvailability, {
      params: { id: item.id, optionId },
      body: { unavailable },
    });
  const noNavy = /cannot supply Hoodie in Navy\. Please choose again by .* CES?T\./;
  await order(lena);
  await mark(item.colourOptions[0]);
  expect(await nextMail(lena)).toMatch(
    new RegExp(`${noNavy.source}.*Total.*${noNavy.source}`, "s"),
  );

  await organiser.call(clothing.updateItem, { ...one(item), body: { priceCents: 3490 } });
  const repriced = await nextMail(lena);
  expect(repriced).toMatch(noNavy);
  expect(repriced).not.toContain("stays in place");

  await mark(item.sizeOptions[1]);
  expect(await nextMail(lena)).toContain("cannot supply Hoodie in M or Navy");
  expect((await lena.call(orders.listOrders)).items[0].unavailable).toEqual(["M", "Navy"]);
  expect((await lena.refusal(orders.placeOrder, { body: choice })).message).toContain(
    "Neither “M” nor “Navy”",
  );
  await organiser.call(clothing.closeRound);
  await mark(item.sizeOptions[1], false);
  expect(await nextMail(lena)).toContain(
    "Hoodie in Navy. Ordering has closed, so please tell an organiser",
  );
});

test("a cancellation by an organiser says who and what, once", async () => {
  const { organiser, students, order } = await openShop(world);
  await organiser.call(orders.cancelOrder, one(await order(students[0], { quantity: 2 })));
  expect(await nextMail(students[0])).toContain(
    "Olivia Organ cancelled this for you: 2 × Hoodie, M, Navy",
  );
  await students[0].call(orders.cancelOrder, one(await order(students[0])));
  expect(await nextMail(students[0])).toMatch(/^You have nothing on order/);
});
