import type { Page } from "@playwright/test";
import { getMe } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { setReady, startRound } from "@yearbook/common/endpoints/rounds";
import { DAY } from "@yearbook/common/rules/durations";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { LOOK, enlargeText, mangled, overflowing } from "./support/looks";
import { OWN_WORDS, SCREENS } from "./support/everyScreen";

const TAB = "/app/clothing";
const HOODIE = {
  name: "Hoodie",
  sizes: ["S", "M", "L", "XL", { name: "XXL", surchargeCents: 200 }],
  colours: ["Navy", "Black", "Sage"],
  priceCents: 2990,
  minimum: 20,
  personalText: { label: "Nickname on the sleeve", maxLength: 10, surchargeCents: 350 },
  sizeTable: {
    unit: "cm",
    rows: ["S", "M", "L", "XL", "XXL"].map((size, at) => ({
      size,
      chest: `${51 + 3 * at}.5`,
      length: `${67 + 2 * at}`,
    })),
  },
};
const BAG = { name: "Bag", sizes: ["One size"], colours: ["Natural"], priceCents: 650 };

const pick = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true }).click();
const box = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function openShop(people) {
  const made = await people.newClass(["Lena Müller", "Ben Zimmer"], { timeZone: "Europe/Berlin" });
  const { organiser } = made;
  const hoodie = await organiser.call(api.createItem, { body: HOODIE });
  const bag = await organiser.call(api.createItem, { body: BAG });
  const deadline = new Date(Date.now() + 3 * DAY).toISOString();
  await organiser.call(api.setDeadline, { body: { deadline } });
  const order = (person, body = {}) =>
    person.call(orders.placeOrder, {
      body: { itemId: hoodie.id, size: "M", colour: "Navy", quantity: 1, ...body },
    });
  const aBag = { itemId: bag.id, size: "One size", colour: "Natural" };
  const runOut = ({ id }, option) =>
    organiser.call(api.setAvailability, {
      params: { id, optionId: option.id },
      body: { unavailable: true },
    });
  return { ...made, hoodie, bag, aBag, order, runOut };
}

test("an organiser enters the printer's quote, and takes it back", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const bag = await organiser.call(api.createItem, { body: BAG });
  const saved = async () => (await organiser.call(api.listItems)).items;
  const page = await open(organiser, `${TAB}/items`);
  await tap(page, "Add item");
  await fill(page, "Price", "29.90");
  await page.getByRole("checkbox", { name: "Green", exact: true }).click();

  await tap(page, /^Size surcharges/);
  await fill(page, "Surcharge for 3XL", "2,5");
  await fill(page, "Surcharge for 4XL", "four");
  await tap(page, "Done");
  await expect(box(page, "Surcharge for 4XL")).toHaveAttribute("aria-invalid", "true");
  await fill(page, "Surcharge for 4XL", "4");
  await shot(page, "quote-surcharges");
  await tap(page, "Done");

  await tap(page, /^Size table/);
  await fill(page, "Paste a table", "Our hoodies are lovely");
  await expect(box(page, "Paste a table")).toHaveAttribute("aria-invalid", "true");
  await fill(
    page,
    "Paste a table",
    "Größe\tS\tM\t2XL\t7XL\nBrustweite (cm)\t51\t53,5\t66\t90\nLänge (cm)\t67\t70\t79\t95",
  );
  await expect(shown(page, "Not on offer, so left out: 7XL")).toBeVisible();
  await expect(box(page, "Chest, M")).toHaveValue("53.5");
  await fill(page, "Chest, L", "wide");
  await tap(page, "Done");
  await expect(shown(page, "Like 53.5 or 96–101")).toBeVisible();
  await shot(page, "quote-size-table");
  await expectAccessible(page);
  await fill(page, "Chest, L", "56 - 58 cm");
  await tap(page, "Done");

  await tap(page, /^Personal text/);
  await fill(page, "Surcharge", "3");
  await shot(page, "quote-personal-text");
  await tap(page, "Done");
  await tap(page, "Edit M");
  await fill(page, "Size", "M (38)");
  await tap(page, "Done");
  await tap(page, "Edit 3XL");
  await tap(page, "Done");
  await fill(page, "Minimum quantity", "25");
  await page.getByRole("checkbox", { name: "Bag" }).click();
  await shot(page, "quote-item");
  await tap(page, "Add to collection");

  await expect.poll(saved).toHaveLength(2);
  const [partner, hoodie] = await saved();
  expect(partner.minimum).toBe(25);
  expect(hoodie).toMatchObject({
    sharesMinimumWith: [bag.id],
    personalText: { label: "Nickname on the sleeve", maxLength: 15, surchargeCents: 300 },
    sizeTable: {
      unit: "cm",
      rows: [
        { size: "S", chest: "51", length: "67" },
        { size: "M (38)", chest: "53.5", length: "70" },
        { size: "L", chest: "56–58", length: "" },
        { size: "XXL", chest: "66", length: "79" },
      ],
    },
  });
  const surcharges = ({ sizeOptions }) => sizeOptions.flatMap((size) => size.surchargeCents ?? []);
  expect(surcharges(hoodie)).toEqual([250, 400]);

  await tap(page, /^Hoodie.*0 ordered/);
  await tap(page, "Edit");
  await tap(page, "Edit Green");
  await fill(page, "Colour", "Yellow");
  await tap(page, "Done");
  await tap(page, /^Size surcharges/);
  await fill(page, "Surcharge for 3XL", "");
  await tap(page, "Done");
  await tap(page, /^Size table/);
  await tap(page, "Remove the table");
  await tap(page, /^Personal text/);
  await tap(page, "Offer no personal text");
  await tap(page, "Save");
  await expect.poll(async () => (await saved())[1].personalText).toBeNull();
  const [, plain] = await saved();
  expect([plain.sizeTable, surcharges(plain)]).toEqual([null, [400]]);
  expect(plain.colourOptions[0].swatch).not.toBe(hoodie.colourOptions[0].swatch);
});

test("a student sees every surcharge, and what will be printed", async ({ people, open }) => {
  const { students } = await openShop(people);
  const page = await open(students[0], TAB);
  await tap(page, "Hoodie, €29.90");
  await shot(page, "quote-order-start");
  await pick(page, "XXL, +€2.00");
  await tap(page, "Size table");
  await expect(page.getByRole("row", { name: "XXL 63.5 75" })).toBeVisible();
  await shot(page, "quote-order-table");
  await expectAccessible(page);
  await tap(page, "Size table");
  await fill(page, "Nickname on the sleeve", "Lena the Great");
  await tap(page, "Order · €35.40");
  await expect(shown(page, /at most 10|10 characters/)).toBeVisible();
  await fill(page, "Nickname on the sleeve", "  leNa   <3 🎓  ");
  await expect(shown(page, "9/10")).toBeVisible();
  await expect(page.getByTestId("printedText")).toContainText("leNa <3 🎓");
  await shot(page, "quote-order-text");
  await tap(page, "Back");
  await tap(page, "Keep editing");
  await tap(page, "Order · €35.40");
  await expect(shown(page, "My orders")).toBeVisible();
  expect((await students[0].call(orders.listOrders)).items).toMatchObject([
    { size: "XXL", personalText: "leNa <3 🎓", sumCents: 3540 },
  ]);

  await tap(page, /1 × XXL, Navy, “leNa <3 🎓”/);
  await fill(page, "Nickname on the sleeve", " ");
  await tap(page, "Save · €31.90");
  await expect(page.getByRole("button", { name: /1 × XXL, Navy\s*€31.90/ })).toBeVisible();
});

test("two who change one order's size must choose; a late save shows what stands", async ({
  people,
  open,
}) => {
  const { organiser, students, order } = await openShop(people);
  const { id } = await order(students[0]);
  const page = await open(students[0], TAB);
  await tap(page, /1 × M, Navy/);
  await pick(page, "L");
  await organiser.call(orders.updateOrder, { params: { id }, body: { size: "S" } });
  await tap(page, "Keep mine");
  await tap(page, /^Save ·/);
  await expect(page.getByRole("button", { name: /1 × L, Navy/ })).not.toContainText("Entered by");

  await tap(page, /1 × L, Navy/);
  await pick(page, "XL");
  await page.route(`**/orders/${id}`, async (route) => {
    await organiser.call(api.closeRound);
    await route.continue();
  });
  await tap(page, /^Save ·/);
  await expect(shown(page, "Your change was not saved")).toBeVisible();
  await expect(shown(page, /^1 × L, Navy$/)).toBeVisible();
  await expect(page.getByRole("radio", { name: "XL", exact: true })).toBeHidden();
  await shot(page, "quote-refused-save");

  const ben = await open(students[1], `${TAB}/orders/${id}`);
  await expect(shown(ben, "This is someone else's order")).toBeVisible();
});

test("not ordering, ordering and cancelling leaves no answer", async ({ people, open }) => {
  const { students } = await openShop(people);
  const page = await open(students[0], TAB);
  const notOrdering = page.getByRole("checkbox", { name: /I'm not ordering/ });
  await notOrdering.click();
  await expect(notOrdering).toBeChecked();
  await tap(page, "Hoodie, €29.90");
  await pick(page, "XXL, +€2.00");
  await page.getByRole("group", { name: "Quantity" }).getByRole("button").last().click();
  await expect(shown(page, "€31.90 each")).toBeVisible();
  await shot(page, "quote-two");
  await tap(page, "Order · €63.80");
  await tap(page, /2 × XXL, Navy/);
  await tap(page, "Cancel order");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel order" }).click();
  await expect(notOrdering).not.toBeChecked();
});

test("what ran out is named, nudged about and not offered", async ({ people, open }) => {
  const { organiser, students, hoodie, bag, order, runOut } = await openShop(people);
  await order(students[0]);
  await runOut(hoodie, hoodie.sizeOptions[1]);
  await runOut(hoodie, hoodie.colourOptions[0]);
  await runOut(bag, bag.colourOptions[0]);
  const page = await open(students[0], "/");
  await expect(shown(page, "Hoodie: M and Navy are unavailable")).toBeVisible();
  await shot(page, "quote-nudge");
  await tap(page, /^Choose again by/);
  await expect(page.getByRole("button", { name: "Cancel order" })).toBeVisible();

  await page.goto(TAB);
  await expect(shown(page, /^Unavailable$/)).toBeVisible();
  await expect(page.getByRole("button", { name: /^Bag/ })).toBeHidden();
  await organiser.call(api.closeRound);
  await expect(shown(page, /tell your organisers what you would like/)).toBeVisible({
    timeout: 15_000,
  });
  await shot(page, "quote-stranded");
});

test("after closing an item is dropped, and orders are followed into the next round", async ({
  people,
  open,
}) => {
  const { organiser, students, hoodie, aBag, order } = await openShop(people);
  await order(students[0], { personalText: "Leni" });
  await order(students[0], { ...aBag, quantity: 2 });
  await organiser.call(api.closeRound);
  const page = await open(organiser, `${TAB}/items`);
  await tap(page, /^Bag.*2 ordered/);
  await shot(page, "quote-actions");
  await tap(page, /^Not being made/);
  await expect(shown(page, /2 pieces.*Only the classmates who ordered it are told/)).toBeVisible();
  await shot(page, "quote-not-made");
  await tap(page, "Don't make it");
  await expect(shown(page, "Bag is not being made")).toBeVisible();

  const note = "Room 104, Tuesday's first break";
  await organiser.call(setReady, { body: { itemIds: [hoodie.id], note } });
  const lena = await open(students[0], TAB);
  await expect(shown(lena, "Ready to collect").last()).toBeVisible();
  await expect(shown(lena, note)).toBeVisible();
  await expect(shown(lena, "€33.40")).toHaveCount(2);
  await shot(lena, "quote-ready");
  await expectAccessible(lena);

  await organiser.call(startRound, { body: { name: "Last week", copyItemIds: [hoodie.id] } });
  await lena.reload();
  await expect(shown(lena, "My orders: First order")).toBeVisible();
  await expect(shown(lena, note)).toBeVisible();
  await shot(lena, "quote-earlier");

  await page.goto(`${TAB}/items?roundId=${hoodie.roundId}`);
  await tap(page, /^Bag.*Not being made/);
  await tap(page, "Make it after all");
  await page.getByRole("dialog").getByRole("button", { name: "Make it after all" }).click();
  await expect(shown(lena, "€46.40")).toBeVisible({ timeout: 15_000 });
});

test("all orders are filtered, their texts read, and a guest renamed", async ({ people, open }) => {
  const { organiser, students, aBag, order } = await openShop(people);
  await order(students[0], { personalText: "Leni", quantity: 2 });
  await order(students[1], { size: "XL", colour: "Black", personalText: "Big Ben" });
  await order(students[1], aBag);
  await order(organiser, { colour: "Black", guest: { firstName: "Eva", surname: "von Webber" } });
  await organiser.call(api.closeRound);
  const page = await open(organiser, `${TAB}/orders`);
  await expect(shown(page, "4 orders · 5 pieces")).toBeVisible();
  await shot(page, "quote-all-orders");
  await expectAccessible(page);

  await tap(page, "Colour");
  await shot(page, "quote-filter");
  await pick(page, /^Black/);
  await expect(shown(page, "2 orders · 2 pieces")).toBeVisible();
  await tap(page, "Size");
  await pick(page, /^M/);
  await expect(shown(page, "1 order · 1 piece")).toBeVisible();
  await shot(page, "quote-filtered");

  await tap(page, "Correct the name of Eva von Webber");
  await expect(box(page, "Guest's surname")).toHaveValue("von Webber");
  await fill(page, "Guest's surname", "von Weber");
  await tap(page, "Save");
  await expect(shown(page, "Eva von Weber (guest)")).toBeVisible();

  await page.getByRole("checkbox", { name: "Personal texts" }).click();
  await tap(page, "Show all orders");
  await page.getByRole("checkbox", { name: "Personal texts" }).click();
  await expect(shown(page, /^(Leni|Big Ben)$/)).toHaveCount(2);
  await expect(shown(page, "2 orders · 3 pieces")).toBeVisible();
  await shot(page, "quote-texts");
});

test("the quote's sheets and tables fit a small phone with large German text", async ({
  people,
  open,
}) => {
  const { organiser, hoodie, order } = await openShop(people);
  const colours = ["Navy", "Dunkelheidekrautgraumeliertmitblaustich"];
  await organiser.call(api.updateItem, { params: { id: hoodie.id }, body: { colours } });
  await order(organiser, { colour: colours[1], personalText: "WWWWWWWWWW" });
  const page = await open(organiser, "/", LOOK);
  await enlargeText(page);
  async function expectFit(name: string) {
    await shot(page, `quote-small-${name}`);
    expect.soft(await overflowing(page), name).toEqual([]);
    expect.soft(await mangled(page, OWN_WORDS), name).toEqual([]);
  }
  await page.goto(`${TAB}/items/${hoodie.id}/edit`);
  const sheets = { surcharges: /^Aufpreise/, table: /^Größen.?tabelle/, text: /^Eigener Text/ };
  for (const [name, row] of Object.entries(sheets)) {
    await tap(page, row);
    await expectFit(name);
    await tap(page, "Fertig");
  }
  await page.goto(`${TAB}/items/${hoodie.id}/order`);
  await tap(page, sheets.table);
  await page.getByRole("table").scrollIntoViewIfNeeded();
  await expectFit("order");
  for (const path of [TAB, `${TAB}/orders`, `${TAB}/orders?with=personalText`]) {
    await page.goto(path, { waitUntil: "networkidle" });
    await expectFit(path.replace(/\W/g, ""));
  }
});

test("prices follow the class's currency, and dates the device's region", async ({
  people,
  open,
}) => {
  const { organiser, students } = await openShop(people);
  const page = await open(organiser, "/app/more");
  await page.goto(SCREENS.find(({ name }) => name === "EditClass")!.path);
  await pick(page, "£ GBP");
  await shot(page, "quote-currency");
  await tap(page, "Save");
  await expect.poll(async () => (await organiser.call(getMe)).classes[0].currency).toBe("GBP");

  const lena = await open(students[0], "/", { locale: "en-US" });
  await tap(lena, /^Order by \w+day,? \d+:\d\d\s[AP]M/);
  await expect(lena.getByRole("button", { name: "Hoodie, £29.90" })).toBeVisible();
});
