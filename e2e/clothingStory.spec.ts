import type { Page } from "@playwright/test";
import { listOrders } from "@yearbook/common/endpoints/orders";
import { hasPdfToText, NEEDS_PDFTOTEXT, openZip } from "../server/test/exportFiles";
import { downloadAfter } from "./support/downloads";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const TAB = "/app/clothing";
const EXPORT = "Export everything";

const pick = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true }).click();
const tick = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true }).click();
const answer = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name }).click();

/** Opens one of the organisers' screens from the Clothing tab, and comes back afterwards. */
async function visit<Result>(page: Page, screen: string | RegExp, work: () => Promise<Result>) {
  await tap(page, screen);
  const result = await work();
  await tap(page, "Back");
  return result;
}

const changeRound = (page: Page, action: string, outcome: RegExp) =>
  visit(page, "Deadline", async () => {
    await tap(page, action);
    await answer(page, action);
    await expect(page.getByRole("button", { name: outcome }).last()).toBeVisible();
  });

async function exportList(page: Page) {
  const zip = openZip((await downloadAfter(page, () => tap(page, EXPORT))).bytes);
  return { ...zip, orders: zip.csv("orders.csv").map((row) => row.slice(0, 6).join(" ")) };
}

async function order(phone: Page, item: RegExp, choices: (string | RegExp)[], text?: string) {
  await tap(phone, item);
  for (const choice of choices) await pick(phone, choice);
  if (text) await fill(phone, "Nickname on the sleeve", text);
  await tap(phone, /^Order ·/);
  await expect(shown(phone, /^My orders/).first()).toBeVisible();
}

test(`from the collection to handing out the boxes ${NEEDS_PDFTOTEXT}`, async ({
  people,
  open,
  server,
}) => {
  test.skip(!hasPdfToText);
  test.slow();
  const names = ["Lena Müller", "Ben Zimmer", "Clara von Arnim"] as const;
  const { organiser, students } = await people.newClass(names, { timeZone: "Europe/Berlin" });
  const [lena, ben, clara] = students;
  const page = await open(organiser, TAB);

  async function orderHoodie(student, colour: string, size: string) {
    const phone = await open(student, TAB);
    await order(phone, /^Hoodie, €29.90/, [colour, size]);
    await expect(shown(phone, `1 × ${size}, ${colour}`)).toBeVisible();
    await phone.close();
  }

  await test.step("the collection and its deadline", async () => {
    await tap(page, "Add the first item");
    await fill(page, "Price", "29,90");
    await tick(page, "Navy");
    await tick(page, "Black");
    await shot(page, "story-item");
    await tap(page, "Add to collection");
    await tap(page, "Set the deadline");
    await tap(page, "In 7 days");
    await tap(page, "Open ordering");
    await expect(page.getByRole("button", { name: /^Ordering closes in/ })).toBeVisible();
  });

  await test.step("orders, one of them for a guest", async () => {
    await orderHoodie(lena, "Navy", "M");
    await orderHoodie(ben, "Black", "L");
    await visit(page, "All orders", async () => {
      await tap(page, "Order for someone");
      await tap(page, "Hoodie");
      await pick(page, "A guest");
      await fill(page, "Guest's surname", "Weber");
      await pick(page, "Navy");
      await pick(page, "M");
      await tap(page, /^Order ·/);
      await expect(shown(page, "Entered by Olivia Organ")).toBeVisible();
    });
  });

  await test.step("a reminder brings the last order", async () => {
    await visit(page, "Who has answered", async () => {
      await shot(page, "story-roster");
      await tap(page, "Remind 2 people");
      await server.smtp.take(clara.email, /^Reminder/);
    });
    await orderHoodie(clara, "Navy", "S");
  });

  await test.step("closing, and list 1", async () => {
    await changeRound(page, "Close now", /^Reopen for an hour/);
    const first = await visit(page, "Order overview", () => exportList(page));
    expect(first.orders).toEqual([
      "von Arnim Clara Hoodie S Navy 1",
      "Müller Lena Hoodie M Navy 1",
      "Weber  Hoodie M Navy 1",
      "Zimmer Ben Hoodie L Black 1",
    ]);
    expect(first.pdf("printer-sheet.pdf")).toContain("Print order List 1");
  });

  await test.step("navy runs out, and the export warns", async () => {
    await visit(page, "Collection", async () => {
      await tap(page, /^Hoodie.*4 ordered/);
      await visit(page, "Mark sizes or colours unavailable", async () => {
        await page.getByRole("switch", { name: /^Navy/ }).click();
        await tap(page, "Mark as unavailable");
        await expect(shown(page, "3 orders are still in Navy")).toBeVisible();
      });
    });
    await visit(page, "Order overview", async () => {
      await expect(shown(page, "List 1 is outdated")).toBeVisible();
      await shot(page, "story-unavailable");
      await expectAccessible(page);
      await tap(page, EXPORT);
      await expect(page.getByRole("dialog")).toContainText("3 pieces cannot be supplied");
      await answer(page, "Cancel");
    });
  });

  await test.step("reopening, the swap, and closing again", async () => {
    await changeRound(page, "Reopen for an hour", /^Close now/);
    await visit(page, "Order overview", async () => {
      await expect(page.getByRole("button", { name: EXPORT })).toBeDisabled();
      await visit(page, "Review Hoodie", async () => {
        await tap(page, "Black");
        await tap(page, "Move orders");
        await expect(shown(page, /still in Navy/)).toBeHidden();
      });
      await expect(shown(page, "+2 Hoodie, M, Black")).toBeVisible();
      await shot(page, "story-changes");
    });
    await changeRound(page, "Close now", /^Reopen for an hour/);
  });

  await test.step("list 2 with its changes", async () => {
    await tap(page, "Order overview");
    const second = await exportList(page);
    expect(second.orders.filter((row) => row.endsWith("Black 1"))).toHaveLength(4);
    expect(second.pdf("printer-sheet.pdf")).toContain(
      "Changes since list 1\n+1 Hoodie, S, Black\n+2 Hoodie, M, Black\n−1 Hoodie, S, Navy\n−2 Hoodie, M, Navy",
    );
    await expect(page.getByRole("group", { name: "List 2" })).toContainText("Up to date");
    await expect(page.getByRole("group", { name: "List 1" })).toContainText("Outdated");
    await page.getByRole("group", { name: "List 1" }).scrollIntoViewIfNeeded();
    await shot(page, "story-lists");
  });

  await test.step("handing out", async () => {
    await tap(page, /^Hand out/);
    for (const name of [/^von Arnim/, /^Müller/, /^Weber/, /^Zimmer/]) {
      await page.getByRole("checkbox", { name }).click();
    }
    await expect(shown(page, "4 of 4 handed out")).toBeVisible();
    const colleague = await open(organiser, `${TAB}/hand-out`);
    await expect(shown(colleague, "4 of 4 handed out")).toBeVisible();
  });
});

test("a year of orders: a dropped item, a latecomer, a part delivery and a second round", async ({
  people,
  open,
  server,
}) => {
  test.setTimeout(10 * 60_000);
  const names = ["Lena Müller", "Ben Zimmer", "Clara von Arnim"] as const;
  const { organiser, students } = await people.newClass(names, { timeZone: "Europe/Berlin" });
  const page = await open(organiser, TAB, { permissions: ["clipboard-read", "clipboard-write"] });
  const lena = await open(students[0], TAB);
  const ben = await open(students[1], TAB);
  const see = (phone: Page, text: string | RegExp) =>
    expect(shown(phone, text).first()).toBeVisible({ timeout: 20_000 });
  const box = (name: RegExp) => page.getByRole("checkbox", { name });
  const note = "Room 104, Tuesday's first break";

  async function openOrdering() {
    await tap(page, "Set the deadline");
    await tap(page, "In 7 days");
    await tap(page, "Open ordering");
    await see(page, "0 of 4 have answered");
  }

  await test.step("the printer's quote becomes the collection", async () => {
    await tap(page, "Add the first item");
    await fill(page, "Price", "29.90");
    await tick(page, "Navy");
    await tap(page, /^Size surcharges/);
    await fill(page, "Surcharge for XXL", "2");
    await tap(page, "Done");
    await tap(page, /^Personal text/);
    await fill(page, "Surcharge", "3.50");
    await tap(page, "Done");
    await tap(page, "Add to collection");
    for (const [garment, price, minimum] of [
      ["T-shirt", "12"],
      ["Polo", "19", "10"],
    ]) {
      await tap(page, "Add another item");
      await pick(page, garment);
      await fill(page, "Price", price);
      await tick(page, "White");
      if (minimum) await fill(page, "Minimum quantity", minimum);
      await tap(page, "Add to collection");
    }
    await see(page, "Step 1 of 5 · Collection");
    await shot(page, "year-1-collection");
    await openOrdering();
    await expect(shown(page, /First order|Start a new order|Rename/)).toHaveCount(0);
  });

  await test.step("the class orders", async () => {
    await order(lena, /^Hoodie, €/, [/^XXL/], "Leni");
    await see(lena, "€35.40");
    await order(lena, /^T-shirt, €/, ["S"]);
    await order(ben, /^Hoodie, €/, ["L"]);
    await order(ben, /^Polo, €/, ["L"]);
    await see(page, "2 of 4 have answered");
    await shot(page, "year-2-ordering");
    await expectAccessible(page);
  });

  await test.step("the polo misses its minimum, and list 1 goes out without it", async () => {
    await changeRound(page, "Close now", /^Reopen for an hour/);
    await see(page, "Below the minimum: Polo");
    await shown(page, "Below the minimum: Polo").scrollIntoViewIfNeeded();
    await shot(page, "year-3-minimum");
    await visit(page, "Review the totals", async () => {
      await see(page, /^Surcharges: XXL\s€2.00, Nickname on the sleeve\s€3.50$/);
      await shot(page, "year-4-overview");
      await expectAccessible(page);
      await visit(page, /^1 with a personal text/, () => see(page, /^Leni$/));
      await tap(page, "Polo: Mark as not being made");
      await answer(page, "Don't make it");
      await see(page, "1 piece is not counted. Tap to undo.");
      await see(page, "2 people · €77.30");
    });
    await server.smtp.take(students[1].email, /^Polo is not being made/);
    const { orders } = await visit(page, "Get the printer's list", async () => {
      const pack = await visit(page, "Files for the printer", () =>
        downloadAfter(page, () => tap(page, "Download the ZIP")),
      );
      expect(pack.name).toContain("List 1");
      return exportList(page);
    });
    expect(orders).toEqual([
      "Müller Lena Hoodie XXL Navy 1",
      "Müller Lena T-shirt S White 1",
      "Zimmer Ben Hoodie L Navy 1",
    ]);
    await see(page, "Waiting for the delivery");
    await see(lena, "At the printer");
  });

  await test.step("a latecomer gets the link, and the class no mail", async () => {
    await server.smtp.take(students[0].email, /^Ordering has closed/);
    await tap(page, "Deadline");
    await see(page, "Someone missed the deadline?");
    await shot(page, "year-5-latecomer");
    await expectAccessible(page);
    await tap(page, "Reopen for an hour");
    await answer(page, "Reopen for an hour");
    await tap(page, "Copy");
    await see(page, "Link copied");
    await shot(page, "year-6-link");
    const sentence = await page.evaluate(() => navigator.clipboard.readText());
    const clara = await open(students[2], sentence.match(/http\S+$/)![0]);
    await order(clara, /^Hoodie, €/, ["S"], "Clärchen");
    await tap(page, "Close now");
    await answer(page, "Close now");
    await see(page, "Someone missed the deadline?");
    await tap(page, "Back");

    await visit(page, "See what has changed", async () => {
      await tap(page, /^Contact and delivery/);
      await fill(page, /^Note for the printer/, "Side entrance");
      await tap(page, "Save");
      await see(page, "+1 Hoodie, S, Navy");
      await see(page, "+1 “Clärchen” (Hoodie, S, Navy)");
      await see(page, "Note: was none, now “Side entrance”");
      await shown(page, "4 pieces").first().scrollIntoViewIfNeeded();
      await shot(page, "year-7-changes");
      expect((await exportList(page)).orders).toHaveLength(4);
    });
  });

  await test.step("the hoodies come first", async () => {
    await tap(page, "The delivery is here");
    await box(/^T-shirt/).click();
    await fill(page, /^Note for those who ordered/, note);
    await shot(page, "year-8-ready");
    await expectAccessible(page);
    await tap(page, "Say that it is ready");
    await see(page, "3 people are told");
    await see(page, "Still to come: T-shirt");
    await see(lena, note);
    await server.smtp.take(students[0].email, /ready to collect/i);
    // Mail goes out in order, so word of the latecomer's hour would have come by now.
    const mails = server.smtp.inbox.filter(({ to }) => to.includes(students[0].email));
    expect(mails.filter(({ subject }) => /reopened|closed/.test(subject))).toEqual([]);
    await visit(page, "Hand out", async () => {
      await box(/^Müller/).click();
      await box(/^Zimmer/).click();
      await expect(box(/XXL, Navy.*“Leni”/)).toBeChecked();
      await expect(box(/T-shirt.*Has not arrived yet/)).not.toBeChecked();
      await see(page, "1 of 3 handed out");
      await shot(page, "year-9-hand-out");
      await expectAccessible(page);
    });
    await see(page, "2 of 4 pieces handed out");
    await shot(page, "year-10-part");
  });

  await test.step("round 2 opens, after one that was started by mistake", async () => {
    await tap(page, "Start a new order");
    await fill(page, "Name", "Mistake");
    await tap(page, "Start a new order");
    await see(page, "No clothing yet");
    await tap(page, "Discard this order");
    await answer(page, "Discard this order");
    await see(page, "2 of 4 pieces handed out");

    await tap(page, "Start a new order");
    await fill(page, "Name", "Last week");
    await box(/^T-shirt/).click();
    await shot(page, "year-11-new-round");
    await expectAccessible(page);
    await tap(page, "Start a new order");
    await tap(page, "Rename this order");
    await fill(page, "Name", "Last week's shirts");
    await tap(page, "Save");
    await openOrdering();
    await see(ben, "Last week's shirts");
    await see(ben, "Ordering closes in");
    await order(ben, /^T-shirt, €/, ["M"]);
    await see(page, "1 person · €12.00");
    await page.getByRole("radio", { name: "Last week's shirts" }).scrollIntoViewIfNeeded();
    await shot(page, "year-12-two-rounds");
    await expectAccessible(page);
  });

  await test.step("round 1 is handed out and exported meanwhile", async () => {
    await tap(page, /^First order\s*2 of 4 pieces/);
    await tap(page, "More has arrived");
    await box(/^T-shirt/).click();
    await tap(page, "Say that it is ready");
    await see(page, "1 person is told");
    await see(lena, "My orders: First order");
    await see(lena, "Ready to collect");
    await shot(lena, "year-13-student");
    await visit(page, "Hand out", async () => {
      await box(/^1 × T-shirt/).click();
      await box(/^von Arnim/).click();
      await see(page, "3 of 3 handed out");
    });
    await see(page, "Everything is handed out");
    await shot(page, "year-14-done");
    const again = await visit(page, "Order overview", () => exportList(page));
    expect(again.orders).toHaveLength(4);
  });

  await test.step("the second list holds only the second round", async () => {
    await pick(page, "Last week's shirts");
    await changeRound(page, "Close now", /^Reopen for an hour/);
    const { orders } = await visit(page, "Get the printer's list", () => exportList(page));
    expect(orders).toEqual(["Zimmer Ben T-shirt M White 1"]);
    expect((await students[1].call(listOrders)).items).toMatchObject([{ standing: "atPrinter" }]);
  });
});
