import type { Page } from "@playwright/test";
import * as api from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { DAY, HOUR } from "@yearbook/common/rules/durations";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const TAB = "/app/clothing";
const ORDERS = "**/classes/*/orders";
const HOODIE = {
  name: "Hoodie",
  sizes: ["XS", "S", "M", "L", "XL", "XXL"],
  colours: ["Navy", "Black", "Sage"],
  priceCents: 2990,
  fitNote: "Roomy fit",
  minimum: 20,
};

const pick = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true }).click();
const tick = (page: Page, name: string | RegExp) =>
  page.getByRole("checkbox", { name, exact: true }).click();
const until = (ms: number) => ({ body: { deadline: new Date(Date.now() + ms).toISOString() } });

async function openShop(people, openFor = 3 * DAY) {
  const made = await people.newClass(["Lena Müller", "Ben Zimmer"], { timeZone: "Europe/Berlin" });
  const { organiser } = made;
  const item = await organiser.call(api.createItem, { body: HOODIE });
  await organiser.call(api.setDeadline, until(openFor));
  const choice = { itemId: item.id, size: "M", colour: "Navy", quantity: 1 };
  const saved = async () =>
    (await organiser.call(orders.listOrders)).items.map(
      (order) => `${order.ownerName}: ${order.quantity} ${order.size} ${order.colour}`,
    );
  return { ...made, item, choice, saved, form: `${TAB}/items/${item.id}/order` };
}

test("an organiser builds a collection and opens ordering", async ({ people, open }) => {
  const { organiser } = await people.newClass([], { timeZone: "Europe/Berlin" });
  const page = await open(organiser, TAB);
  await expect(shown(page, "No clothing yet")).toBeVisible();
  await shot(page, "clothing-empty");
  await tap(page, "Add the first item");
  await fill(page, "Price", "29,9 €");
  await tap(page, "Add to collection");
  await expect(shown(page, "Pick at least one colour.").last()).toBeVisible();
  await tick(page, "Navy");
  await tap(page, "Own colour");
  await fill(page, "Colour", "Mint");
  await pick(page, "#bfe8d2");
  await shot(page, "clothing-own-colour");
  await tap(page, "Add");
  await pick(page, "One size");
  await tap(page, "Remove One size");
  await tap(page, "Own size");
  await fill(page, "Size", "XL, s, 3XL, M, XXL");
  await tap(page, "Add");
  await tap(page, "Own size");
  await fill(page, "Size", "2XL");
  await tap(page, "Add");
  await expect(shown(page, "“2XL” is the same as “XXL”.")).toBeVisible();
  await tap(page, "Close");
  await tap(page, "Discard");
  await shot(page, "clothing-item-lower");
  await expectAccessible(page);
  await tap(page, "Add to collection");

  await tap(page, "Add another item");
  await pick(page, "Bag");
  await fill(page, "Price", "6.50");
  await tick(page, "Natural");
  await shot(page, "clothing-item");
  await tap(page, "Add to collection");
  await expect(page.getByRole("button", { name: "Bag, €6.50" })).toBeVisible();
  await shot(page, "clothing-not-opened");

  await tap(page, "Collection");
  await tap(page, "Move Bag up");
  await shot(page, "clothing-collection");
  await expect
    .poll(async () => (await organiser.call(api.listItems)).items)
    .toMatchObject([
      { name: "Bag", garment: "bag", sizes: ["One size"], priceCents: 650 },
      {
        sizes: ["S", "M", "XL", "XXL", "3XL"],
        colourOptions: [{ name: "Navy" }, { name: "Mint", swatch: "#bfe8d2" }],
        priceCents: 2990,
      },
    ]);
  await tap(page, "Back");

  await tap(page, "Set the deadline");
  await tap(page, "In 7 days");
  await tap(page, "Open ordering");
  await tap(page, "Invite classmates");
  await tap(page, "Back");
  await tap(page, "Deadline");
  await expect(shown(page, /^Opened until .*20:00/)).toBeVisible();
  await tap(page, "+ 1 day");
  await tap(page, "Move the deadline");
  await expect(shown(page, /^Extended to .*20:00/)).toBeVisible();
  await shot(page, "clothing-deadline");
  await tap(page, "Close now");
  await page.getByRole("dialog").getByRole("button", { name: "Close now" }).click();
  await tap(page, "Reopen for an hour");
  await page.getByRole("dialog").getByRole("button", { name: "Reopen for an hour" }).click();
  await expect(shown(page, /^Reopened until/)).toBeVisible();
  await shot(page, "clothing-last-hour");
  await expectAccessible(page);
});

test("a student orders in four taps, edits and cancels", async ({ people, open }) => {
  const { organiser, students, item, saved } = await openShop(people);
  const page = await open(students[0], TAB);
  await tap(page, "Hoodie, €29.90");
  await pick(page, "Sage");
  await expect(page.getByRole("img", { name: "Hoodie in Sage" })).toBeVisible();
  await pick(page, "M");
  await shot(page, "clothing-order");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Order · €29.90" }).dblclick();
  await expect(shown(page, "My orders")).toBeVisible();
  expect(await saved()).toEqual(["Lena Müller: 1 M Sage"]);

  await organiser.call(api.updateItem, { params: { id: item.id }, body: { priceCents: 3490 } });
  await page.reload();
  await expect(shown(page, "Price changed from €29.90 to €34.90")).toBeVisible();
  await shot(page, "clothing-tab");
  await expectAccessible(page);

  await tap(page, /1 × M, Sage/);
  await pick(page, "L");
  const [{ id }] = (await students[0].call(orders.listOrders)).items;
  await students[0].call(orders.updateOrder, { params: { id }, body: { quantity: 3 } });
  await tap(page, /^Save ·/);
  await expect.poll(saved).toEqual(["Lena Müller: 3 L Sage"]);

  await tap(page, /3 × L, Sage/);
  await tap(page, "Cancel order");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel order" }).click();
  await tick(page, /I'm not ordering/);
  await tap(page, /Name on the back/);
  await fill(page, "Name as printed", "-Lena-");
  await shot(page, "clothing-back-print");
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: /Name on the back.*-Lena-/ })).toBeVisible();
  expect(await students[0].call(orders.getParticipation)).toMatchObject({ state: "notOrdering" });
});

test("the deadline passes while the form is open", async ({ people, open }) => {
  const { organiser, students, saved, form } = await openShop(people);
  const page = await open(students[0], form);
  await tap(page, /^Order ·/);
  await expect(shown(page, "Choose a size.").last()).toBeInViewport();
  await pick(page, "M");
  await page.route(ORDERS, async (route) => {
    await organiser.call(api.closeRound);
    await route.continue();
  });
  await tap(page, /^Order ·/);
  await expect(shown(page, "Ordering has closed").last()).toBeVisible();
  await expect(page.getByRole("button", { name: /^Order ·/ })).toBeHidden();
  await expect(shown(page, /^Ordered:/)).toBeHidden();
  await shot(page, "clothing-closed-form");
  expect(await saved()).toEqual([]);
});

test("a phone two hours fast follows the server, to the second of closing", async ({
  people,
  open,
}) => {
  const { organiser, students, saved } = await openShop(people, 1.5 * HOUR);
  const page = await open(students[0], "/app/more");
  await page.clock.install({ time: Date.now() + 2 * HOUR });
  await page.goto(TAB);
  await expect(page.getByRole("timer")).toHaveAccessibleName(/^1 hour, 2\d min/);
  await shot(page, "clothing-last-day");
  await tap(page, "Hoodie, €29.90");
  await pick(page, "S");
  await tap(page, /^Order ·/);
  await expect(shown(page, "My orders")).toBeVisible();
  expect(await saved()).toEqual(["Lena Müller: 1 S Navy"]);

  await organiser.call(api.setDeadline, until(10 * 60_000));
  await page.clock.fastForward(20_000);
  await expect(shown(page, "Closing within the hour")).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward("10:00");
  await expect(shown(page, "Ordering has closed")).toBeVisible();
  await expect(shown(page, "1 × S, Navy")).toBeVisible();
  await shot(page, "clothing-closed");
});

test("offline fails at once, and a lost reply still makes one order", async ({ people, open }) => {
  const { students, saved, form } = await openShop(people);
  const page = await open(students[0], form);
  await pick(page, "L");
  await page.context().setOffline(true);
  await tap(page, /^Order ·/);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(shown(page, "Not confirmed yet")).toBeHidden();
  await page.context().setOffline(false);
  await expect(shown(page, "You're offline")).toBeHidden();
  expect(await saved()).toEqual([]);

  await page.route(ORDERS, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await tap(page, /^Order ·/);
  await expect(shown(page, "Not confirmed yet")).toBeVisible();
  await expect(page.getByRole("radio", { name: "L", exact: true })).toBeChecked();
  await shot(page, "clothing-unconfirmed");
  await page.unrouteAll({ behavior: "wait" });
  await expect(shown(page, "Ordered: 1 × Hoodie, L, Navy")).toBeVisible({ timeout: 15_000 });
  expect(await saved()).toEqual(["Lena Müller: 1 L Navy"]);
});

test("an organiser orders for others, reminds, and swaps a colour", async ({ people, open }) => {
  const { organiser, students, choice, saved } = await openShop(people);
  await students[0].call(orders.placeOrder, { body: choice });
  const page = await open(organiser, TAB);
  await tap(page, "Who has answered");
  await expect(shown(page, /^Ben Zimmer$/)).toBeVisible();
  await shot(page, "clothing-roster");
  await tap(page, "Remind 2 people");
  await expect(shown(page, /You can send the next reminder/)).toBeVisible();
  await tap(page, "Back");

  await tap(page, "All orders");
  await tap(page, "Order for someone");
  await tap(page, "Hoodie");
  await expect(page.getByRole("group", { name: "Quantity" })).toBeInViewport({ ratio: 1 });
  await tap(page, /^Order ·/);
  await expect(shown(page, "Choose whom this is for.")).toBeVisible();
  await tap(page, /^Classmate/);
  await tap(page, /Ben Zimmer/);
  await pick(page, "XL");
  await tap(page, /^Order ·/);
  await tap(page, "Order for someone");
  await tap(page, "Hoodie");
  await pick(page, "A guest");
  await fill(page, "Guest's first name", "Eva");
  await fill(page, "Guest's surname", "Weber");
  await pick(page, "M");
  await shot(page, "clothing-guest");
  await tap(page, /^Order ·/);
  await expect(shown(page, "Entered by Olivia Organ")).toHaveCount(2);
  await shot(page, "clothing-all-orders");
  await tap(page, "Back");

  await tap(page, "Collection");
  await tap(page, /^Hoodie.*3 ordered/);
  await shot(page, "clothing-actions");
  await tap(page, "Mark sizes or colours unavailable");
  await page.getByRole("switch", { name: /^Navy/ }).click();
  await expect(shown(page, /Lena Müller, Eva Weber \(guest\), Ben Zimmer/)).toBeVisible();
  await tap(page, "Mark as unavailable");
  await expect(shown(page, "3 orders are still in Navy")).toBeVisible();
  await shot(page, "clothing-availability");
  await expectAccessible(page);

  const lena = await open(students[0], TAB);
  await tap(lena, /Navy is unavailable: choose again/);
  await pick(lena, "Sage");
  await tap(lena, /^Save ·/);
  await expect(shown(lena, "1 × M, Sage")).toBeVisible();

  await tap(page, "Black");
  await tap(page, "Move orders");
  await expect(shown(page, /still in Navy/)).toBeHidden();
  await tap(page, "Back");
  await tap(page, /^Hoodie.*3 ordered/);
  await tap(page, "Edit");
  await tap(page, "Edit Black");
  await fill(page, "Colour", "Jet black");
  await tap(page, "Done");
  await tap(page, "Save");
  await expect
    .poll(saved)
    .toEqual(["Lena Müller: 1 M Sage", "Eva Weber: 1 M Jet black", "Ben Zimmer: 1 XL Jet black"]);
});
