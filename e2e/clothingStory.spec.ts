import type { Page } from "@playwright/test";
import { hasPdfToText, NEEDS_PDFTOTEXT, openZip } from "../server/test/exportFiles";
import { downloadAfter } from "./support/downloads";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const TAB = "/app/clothing";
const EXPORT = "Export for the printer";

const pick = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();
const tick = (page: Page, name: string) =>
  page.getByRole("checkbox", { name, exact: true }).click();
const answer = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name }).click();

/** Opens one of the organisers' screens from the Clothing tab, and comes back afterwards. */
async function visit<Result>(page: Page, screen: string, work: () => Promise<Result>) {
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

  async function order(student, colour: string, size: string) {
    const phone = await open(student, TAB);
    await tap(phone, "Hoodie, €29.90");
    await pick(phone, colour);
    await pick(phone, size);
    await tap(phone, /^Order ·/);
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
    await order(lena, "Navy", "M");
    await order(ben, "Black", "L");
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
    await order(clara, "Navy", "S");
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
