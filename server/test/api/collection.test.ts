import * as api from "@yearbook/common/endpoints/clothing";
import {
  cancelOrder,
  listOrders,
  placeOrder,
  updateOrder,
} from "@yearbook/common/endpoints/orders";
import { expect, test } from "vitest";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const patch = (item, body) => ({ ...one(item), body });

test("plain name lists are tidied, and the garment and shades are recognised", async () => {
  const { organiser } = await world.people.newClass([]);
  const sizes = ["9-11", "XL", "s", "3/4", "3XL", "M", "XXL"];
  const body = { ...HOODIE, name: " Zip  hoodie", sizes, colours: ["navy", "=1+1"] };
  const item = await organiser.call(api.createItem, { body });
  expect(item).toMatchObject({
    name: "Zip hoodie",
    garment: "zipHoodie",
    sizes: ["S", "M", "XL", "XXL", "3XL", "9-11", "3/4"],
    colours: ["navy", "=1+1"],
    colourOptions: [{ swatch: "#1f2c4d" }, { swatch: null }],
  });
  expect(
    await organiser.refusal(api.updateItem, patch(item, { sizes: [...sizes, "2XL"] })),
  ).toMatchObject({
    status: 400,
    message: "“2XL” is the same as “XXL”.",
  });
  const priced = await organiser.call(api.updateItem, patch(item, { priceCents: 0 }));
  expect(priced).toEqual({ ...item, priceCents: 0, version: 2 });
});

test.each([
  { sizes: [] },
  { colours: [" "] },
  { priceCents: 29.9 },
  { priceCents: -1 },
  { colours: [{ name: "Mint", swatch: "url(x)" }] },
  { sizes: Array.from({ length: 41 }, (_, n) => `Size ${n}`) },
])("%j is refused, naming the field", async (change) => {
  const { organiser } = await world.people.newClass([]);
  const refusal = await organiser.refusal(api.createItem, { body: { ...HOODIE, ...change } });
  expect(refusal.status).toBe(400);
  expect(refusal.message).toContain(Object.keys(change)[0]);
});

test("an option in use cannot be removed, but a rename carries its orders along", async () => {
  const { organiser, students, item, order, totals } = await openShop(world);
  await order(students[0]);
  await order(students[0], { quantity: 2 });
  await order(students[1], { colour: "Black" });
  await students[2].call(cancelOrder, one(await order(students[2], { size: "S" })));

  expect(
    await organiser.refusal(api.updateItem, patch(item, { colours: ["Black"] })),
  ).toMatchObject({
    status: 409,
    details: { name: "Navy", count: 2 },
  });
  const colours = [{ id: item.colourOptions[0].id, name: "Oxford blue" }, "Black"];
  await organiser.call(api.updateItem, patch(item, { colours, sizes: ["M"] }));
  expect(await totals()).toEqual(["3 M Oxford blue", "1 M Black"]);
  expect((await world.takeMail(students[0]))[0].text).toContain(
    "“Navy” is now called “Oxford blue”",
  );
  expect(await world.takeMail(students[1])).toEqual([]);
});

test("everyone who ordered is told of a new price, and sees old and new", async () => {
  const { organiser, students, item, order, choice } = await openShop(world);
  await order(students[0]);
  await order(students[0], { size: "L" });
  await organiser.call(api.updateItem, patch(item, { priceCents: 3490 }));

  const mails = await world.takeMail(students[0]);
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain("now costs €34.90 instead of €29.90");
  expect(await world.takeMail(students[1])).toEqual([]);
  expect((await students[0].call(listOrders)).items[0].orderedPriceCents).toBe(2990);
  const body = { ...choice, seenPriceCents: 2990 };
  expect((await students[1].refusal(placeOrder, { body })).code).toBe("price_changed");
});

test("an item that was ever ordered is withdrawn, not deleted", async () => {
  const { organiser, students, item, order, choice, totals } = await openShop(world);
  const [lena] = students;
  await lena.call(cancelOrder, one(await order(lena)));
  expect(await organiser.refusal(api.deleteItem, one(item))).toMatchObject({ status: 409 });

  const kept = await order(lena);
  await organiser.call(api.updateItem, patch(item, { withdrawn: true }));
  expect((await lena.refusal(placeOrder, { body: choice })).code).toBe("item_withdrawn");
  expect((await lena.refusal(updateOrder, patch(kept, { quantity: 2 }))).code).toBe(
    "item_withdrawn",
  );
  await lena.call(updateOrder, patch(kept, { size: "L" }));
  expect(await totals()).toEqual(["1 L Navy"]);

  await organiser.call(api.deleteItem, one(await organiser.call(api.createItem, { body: HOODIE })));
  expect((await lena.call(api.listItems)).items).toMatchObject([{ orderedQuantity: 1 }]);
});

test("items can be reordered, and a stale edit overwrites nothing", async () => {
  const { organiser, item } = await openShop(world, []);
  const bag = await organiser.call(api.createItem, { body: { ...HOODIE, name: "Bag" } });
  const { items } = await organiser.call(api.reorderItems, { body: { itemIds: [bag.id] } });
  expect(items.map(({ name }) => name)).toEqual(["Bag", "Hoodie"]);
  const foreign = { itemIds: [(await openShop(world, [])).item.id] };
  expect((await organiser.refusal(api.reorderItems, { body: foreign })).code).toBe("unknown_item");

  await organiser.call(api.updateItem, patch(item, { minimum: 20, version: 1 }));
  const stale = await organiser.refusal(api.updateItem, patch(item, { minimum: 5, version: 1 }));
  expect(stale.code).toBe("item_changed");
});

test("navy runs out: its students are told, and the rest is moved in one step", async () => {
  const { organiser, students, item, order, choice, totals } = await openShop(world);
  const [lena, ben, clara] = students;
  const lenas = await order(lena);
  await order(ben, { size: "L", quantity: 2 });
  await order(clara, { colour: "Black" });
  await order(organiser, { guest: { surname: "Weber" } });
  const [navy, black] = item.colourOptions;
  const params = { id: item.id, optionId: navy.id };
  const move = { params, body: { toOptionId: black.id } };
  expect((await organiser.refusal(api.moveOrders, move)).code).toBe("option_still_available");

  await organiser.call(api.closeRound);
  await world.runJobs();
  world.mails.length = 0;
  await organiser.call(api.setAvailability, { params, body: { unavailable: true } });
  await organiser.call(api.setAvailability, { params, body: { unavailable: true } });
  expect(await world.takeMail(lena)).toMatchObject([
    { subject: "Please choose again: Hoodie in Navy" },
  ]);
  expect(await world.takeMail(clara)).toEqual([]);
  expect((await organiser.refusal(api.moveOrders, move)).code).toBe("ordering_closed");

  await organiser.call(api.reopenRound);
  expect((await clara.refusal(placeOrder, { body: choice })).code).toBe("option_unavailable");
  await lena.call(updateOrder, patch(lenas, { colour: "Black", size: "S" }));
  const toSize = { params, body: { toOptionId: item.sizeOptions[0].id } };
  expect((await organiser.refusal(api.moveOrders, toSize)).status).toBe(400);
  expect(await organiser.call(api.moveOrders, move)).toEqual({ moved: 2 });
  expect(await totals()).toEqual(["1 S Black", "2 M Black", "2 L Black"]);
  expect((await world.takeMail(ben)).at(-1).subject).toBe("Your Hoodie is now in Black");
});
