import * as clothing from "@yearbook/common/endpoints/clothing";
import { placeOrder, updateOrder } from "@yearbook/common/endpoints/orders";
import { listHandOuts } from "@yearbook/common/endpoints/printer";
import { startRound } from "@yearbook/common/endpoints/rounds";
import { DAY } from "@yearbook/common/rules/durations";
import { openZip } from "../server/test/exportFiles";
import { downloadAfter } from "./support/downloads";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { OWN_WORDS } from "./support/everyScreen";
import { LOOK, enlargeText, mangled, overflowing } from "./support/looks";

const OVERVIEW = "/app/clothing/overview";
const EXPORT = "Export everything";
const NINE_SIZES = ["XS", "S", "M", "L", "XL", "XXL", "3XL", "4XL", "5XL"];
const ITEMS = [
  {
    name: "Hoodie",
    sizes: NINE_SIZES,
    colours: ["Navy", "Burgundy", "Dunkelheidekrautgraumeliertmitblaustich"],
    priceCents: 2990,
    articleNumber: "HD-280",
  },
  {
    name: "T-shirt",
    sizes: ["S", "M", "L", "XL"],
    colours: ["White", "Black"],
    priceCents: 1490,
    minimum: 20,
  },
];
const NAMES = [
  "Lena Müller",
  "Lena Müller",
  "Clara von Arnim",
  "Emre Özdemir",
  "Linh Nguyễn",
  "Noah Zimmer",
  "Finn Kühn",
];

const until = (ms: number) => ({ body: { deadline: new Date(Date.now() + ms).toISOString() } });

async function classWithOrders(people) {
  const { organiser, students } = await people.newClass(NAMES, { timeZone: "Europe/Berlin" });
  const items = [];
  for (const body of ITEMS) items.push(await organiser.call(clothing.createItem, { body }));
  await organiser.call(clothing.setDeadline, until(DAY));
  const orders = [];
  for (const [index, student] of students.entries()) {
    for (const { id, sizes, colours } of items.slice(0, 2 - (index % 2))) {
      const choice = {
        size: sizes[(index + 1) % sizes.length],
        colour: colours[index % colours.length],
      };
      const body = { itemId: id, ...choice, quantity: index === 3 ? 2 : 1 };
      orders.push(await student.call(placeOrder, { body }));
    }
  }
  return { organiser, students, orders };
}

test("the deadline passes: editing fails, and the export has name, item, size and colour", async ({
  people,
  open,
}) => {
  const { organiser, students, orders } = await classWithOrders(people);
  const form = await open(students[0], `/app/clothing/orders/${orders[0].id}`);
  await form.getByRole("radio", { name: "XL", exact: true }).click();
  const page = await open(organiser, OVERVIEW);
  await expect(page.getByRole("button", { name: EXPORT })).toBeDisabled();
  await expect(shown(page, /^Available once ordering closes/)).toBeVisible();

  // The form must not learn of the new deadline before it tries to save.
  const saving = form.waitForRequest((request) => request.method() === "PATCH", { timeout: 0 });
  await form.route("**/round", (route) => saving.then(() => route.continue()));
  await organiser.call(clothing.setDeadline, until(4000));
  await page.reload();
  await expect(page.getByRole("button", { name: EXPORT })).toBeEnabled();
  await expect.poll(async () => (await organiser.call(clothing.getRound)).state).toBe("closed");
  await tap(form, /^Save ·/);
  await expect(shown(form, "Ordering has closed").last()).toBeVisible();

  const { name, bytes } = await downloadAfter(page, () => tap(page, EXPORT));
  expect(name).toBe("Orders List 1 - Q2 2027 - Gymnasium am Park.zip");
  const rows = openZip(bytes)
    .csv("orders.csv")
    .map((row) => row.slice(0, 6).join());
  expect(rows).toHaveLength(orders.length);
  expect(rows).toContain("Müller,Lena,Hoodie,S,Navy,1");
});

test("nine sizes fit the narrowest phone, and the details reach the sheet", async ({
  people,
  open,
}) => {
  const { organiser, students, orders } = await classWithOrders(people);
  await organiser.call(clothing.closeRound);
  const page = await open(organiser, OVERVIEW);
  await expect(
    page.getByRole("group", { name: "Navy: 1 × S, 2 × XL, 1 × 4XL, 4 pieces" }),
  ).toBeVisible();
  await expect(shown(page, "16 short of the minimum of 20")).toBeVisible();
  await shot(page, "printer-overview");
  await expectAccessible(page);

  await tap(page, /^Contact and delivery/);
  await fill(page, /^Contact/, "Olivia, 0170 0000000");
  await page.getByLabel("Wanted delivery date").fill("2020-01-01");
  await tap(page, "Save");
  await expect(shown(page, "Choose a date that is not in the past.")).toBeVisible();
  await tap(page, "Clear");
  await shot(page, "printer-details");
  await expectAccessible(page);
  await tap(page, "Save");
  await expect(shown(page, "Olivia, 0170 0000000")).toBeVisible();
  const sheet = await downloadAfter(page, () => tap(page, /^Printer sheet only/));
  expect(sheet.name).toBe("Print order List 1 - Q2 2027 - Gymnasium am Park.pdf");
  await expect(shown(page, "List 1 is up to date")).toBeVisible();

  await organiser.call(clothing.reopenRound);
  await tap(page, EXPORT);
  await expect(shown(page, /^Orders can only be exported after the deadline/)).toBeVisible();
  await expect(page.getByRole("button", { name: EXPORT })).toBeDisabled();
  await students[0].call(updateOrder, {
    params: { id: orders[0].id },
    body: { size: "M", quantity: 2 },
  });

  const narrow = await open(organiser, OVERVIEW, {
    viewport: { width: 320, height: 900 },
    locale: "de-DE",
  });
  await expect(shown(narrow, "Liste 1 ist veraltet")).toBeVisible();
  await shot(narrow, "printer-overview-narrow");
  const boxes = await Promise.all(
    NINE_SIZES.map((size) => narrow.getByText(size, { exact: true }).first().boundingBox()),
  );
  expect(new Set(boxes.map(({ y, height }) => `${y} ${height}`)).size).toBe(1);
  expect(await overflowing(narrow)).toEqual([]);
  expect(boxes[8].x + boxes[8].width).toBeLessThan(320);
});

test("handing out works offline, and the ticks arrive later", async ({ people, open }) => {
  const { organiser } = await classWithOrders(people);
  await organiser.call(clothing.closeRound);
  const page = await open(organiser, "/app/clothing/hand-out");
  const person = (name: RegExp) => page.getByRole("checkbox", { name });
  await person(/^von Arnim/).click();
  await expect(shown(page, "1 of 7 handed out")).toBeVisible();
  await shot(page, "printer-hand-out");
  await expectAccessible(page);

  await page.context().setOffline(true);
  await fill(page, "Search by name", "mueller");
  await expect(person(/^\D/)).toHaveCount(2);
  await fill(page, "Search by name", "Müller, Lena (2)");
  await expect(person(/^\D/)).toHaveCount(1);
  await person(/^Müller, Lena \(2\)/).click();
  await expect(shown(page, "1 tick is not sent yet.")).toBeVisible();
  await shot(page, "printer-hand-out-offline");
  await page.context().setOffline(false);

  const given = async () =>
    (await organiser.call(listHandOuts)).items
      .filter(({ orders }) => orders.every((order) => order.handedOut))
      .map(({ surname, namesakeNumber }) => `${surname} ${namesakeNumber}`);
  await expect.poll(given).toEqual(["von Arnim 1", "Müller 2"]);
  await fill(page, "Search by name", "mueller");
  await page.getByRole("radio", { name: "To do" }).click();
  await expect(person(/^\D/)).toHaveCount(1);
});

test("the steps after closing fit a small phone with large German text", async ({
  people,
  open,
}) => {
  const { organiser } = await classWithOrders(people);
  await organiser.call(clothing.closeRound);
  const page = await open(organiser, "/app/clothing", LOOK);
  await enlargeText(page);
  async function expectFit(name: string, text: RegExp) {
    await shown(page, text).first().scrollIntoViewIfNeeded();
    await shot(page, `small-${name}`);
    expect.soft(await overflowing(page), name).toEqual([]);
    expect.soft(await mangled(page, OWN_WORDS), name).toEqual([]);
  }
  await page.reload();
  await expectFit("minimum", /^Summen prüfen/);
  await tap(page, "Summen prüfen");
  await expectFit("overview", /^Nicht produzieren lassen/);
  await downloadAfter(page, () => tap(page, "Alles exportieren"));
  await page.goto("/app/clothing/deadline");
  await expectFit("latecomer", /^Jemand hat die Frist verpasst/);
  await page.goto("/app/clothing");
  await tap(page, "Die Lieferung ist da");
  await page.getByRole("checkbox", { name: /^T-shirt/ }).click();
  await expectFit("ready", /^Angekommen/);
  await tap(page, "Als abholbereit melden");
  await expectFit("part", /^Kommt noch: T-shirt/);
  await tap(page, "Ausgeben");
  await expectFit("hand-out", /^Noch nicht angekommen/);

  await test.step("the hand-out stays with its round when a colleague starts the next", async () => {
    await organiser.call(startRound, { body: { name: "Shirts für die Mottowoche" } });
    await page.getByRole("textbox").fill("Zimmer");
    await page.getByRole("checkbox", { name: /^Zimmer/ }).click();
    await expect(shown(page, "Erste Bestellung").last()).toBeVisible();
    await page.reload();
    await expect(shown(page, "1 von 7 ausgegeben")).toBeVisible();
  });
  await page.goto("/app/clothing");
  await expectFit("rounds", /^1 von 12 Stück ausgegeben/);
});
