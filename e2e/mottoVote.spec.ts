import type { Page } from "@playwright/test";
import { closeRound, createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { createPrinterSheet } from "@yearbook/common/endpoints/printer";
import { DAY } from "@yearbook/common/rules/durations";
import { NEEDS_PDFTOTEXT, hasPdfToText, pdfText } from "../server/test/exportFiles";
import {
  expect,
  expectAccessible,
  fill,
  openTab,
  shot,
  shown,
  tap,
  test,
} from "./support/fixtures";

const VEGAS = "ABI Vegas";
const OFFICE = "Out of Office";
const LOOK_ALIKE = "Out of the office";

const heart = (page: Page, text: string, likes = "") =>
  page.getByRole("checkbox", { name: `Like: ${text}, ${likes}` });

const inDialog = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

async function like(page: Page, text: string) {
  // The form shows hearts too, on its look-alikes.
  await expect(page.getByRole("textbox", { name: "Motto", exact: true })).toHaveCount(0);
  const saved = page.waitForResponse(/\/like$/);
  await heart(page, text).click();
  await saved;
}

async function choose(page: Page, text: string, action = "Cast vote") {
  await page.getByRole("radio", { name: text }).click();
  await tap(page, action);
  await expect(shown(page, "Your vote is in")).toBeVisible();
}

async function closeVote(page: Page) {
  await tap(page, "Close the vote");
  await inDialog(page, "Close the vote");
}

test("three students get from the archive to a motto on the hoodie", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Zoe Zimmer", "Emre Özdemir"]);
  const hoodie = { name: "Hoodie", sizes: ["M"], colours: ["Navy", "Burgundy"], priceCents: 2990 };
  const { id: itemId } = await organiser.call(createItem, { body: hoodie });
  const deadline = new Date(Date.now() + DAY).toISOString();
  await organiser.call(setDeadline, { body: { deadline } });
  await students[0].call(placeOrder, { body: { itemId, size: "M", colour: "Navy", quantity: 1 } });

  const zoe = await open(students[0], "/app/yearbook");
  await test.step("Zoe searches and saves", async () => {
    await tap(zoe, /^No motto yet/);
    await fill(zoe, "Search mottos", "abivegas");
    await tap(zoe, `Save idea: ${VEGAS}`);
    await expect(shown(zoe, "Added to your class's ideas")).toBeVisible();
    await tap(zoe, /^Saved: ABI Vegas/);
    await expect(
      zoe.getByRole("img", { name: `A hoodie in Navy that reads: ${VEGAS}` }),
    ).toBeVisible();
    await shot(zoe, "idea");
    await expectAccessible(zoe);
    await zoe.goto("/app/ideas");
    await tap(zoe, "Add idea");
    await fill(zoe, "Motto", OFFICE);
    await fill(zoe, "Second line", "We will not be replying.");
    await tap(zoe, "Add idea");
    await like(zoe, OFFICE);
  });

  const emre = await open(students[1], "/app/ideas");
  await test.step("Emre adds a look-alike, and likes all three", async () => {
    await tap(emre, "Add idea");
    await fill(emre, "Motto", LOOK_ALIKE);
    await expect(shown(emre, "Similar ideas in your class")).toBeVisible();
    await shot(emre, "idea-form");
    await expectAccessible(emre);
    await tap(emre, "Add idea");
    await expect(shown(emre, "Added to your class's ideas")).toBeVisible();
    for (const text of [LOOK_ALIKE, OFFICE, VEGAS]) await like(emre, text);
    await emre.getByRole("checkbox", { name: "Mine" }).click();
    await expect(emre.getByRole("checkbox", { name: /^Like: / })).toHaveCount(1);
  });

  const olivia = await open(organiser, "/app/ideas");
  await test.step("Olivia merges, shortlists and opens the vote", async () => {
    await like(olivia, LOOK_ALIKE);
    await shot(olivia, "ideas");
    await expectAccessible(olivia);
    await tap(olivia, new RegExp(`^${LOOK_ALIKE}`));
    await tap(olivia, "Merge with another idea");
    await tap(olivia, /^Out of Office.*Similar/);
    await shot(olivia, "merge");
    await inDialog(olivia, "Merge");
    await expect(heart(olivia, OFFICE, "3 likes")).toBeVisible();
    await expect(heart(olivia, LOOK_ALIKE)).toHaveCount(0);

    await tap(olivia, /^Shortlist and vote/);
    for (const name of [OFFICE, VEGAS])
      await olivia.getByRole("checkbox", { name: new RegExp(`^${name}`) }).click();
    await shot(olivia, "shortlist");
    await tap(olivia, "Vote on 2 ideas");
    await inDialog(olivia, "Open vote");
    await expect(shown(olivia, "0 of 3 have voted")).toBeVisible();
  });

  await test.step("the vote ends in a tie", async () => {
    await zoe.goto("/app/clothing");
    await tap(zoe, /^Vote for your motto/);
    await choose(zoe, OFFICE);
    await choose(zoe, VEGAS, "Change vote");
    await emre.goto("/app/motto-vote");
    await choose(emre, OFFICE);
    await emre.reload();
    await expect(emre.getByRole("radio", { name: OFFICE })).toBeChecked();
    await expect(shown(emre, "2 of 3 have voted")).toBeVisible();
    expect(await emre.evaluate(() => JSON.stringify(localStorage))).not.toContain("optionId");
    await shot(emre, "motto-ballot");
    await expectAccessible(emre);
    await closeVote(olivia);
    await expect(shown(olivia, "It's a tie")).toBeVisible();
    await expect(olivia.getByRole("listitem")).toHaveText([
      `1.${VEGAS}1 vote`,
      `1.${OFFICE}1 vote`,
    ]);
    await shot(olivia, "motto-tie");
  });

  await test.step("the run-off decides", async () => {
    await tap(olivia, "Start a run-off");
    await inDialog(olivia, "Open run-off");
    await choose(olivia, VEGAS);
    for (const [page, text] of [
      [zoe, VEGAS],
      [emre, OFFICE],
    ] as const) {
      await page.goto("/app/yearbook");
      await tap(page, /^Vote in the run-off/);
      await choose(page, text);
    }
    await closeVote(olivia);
    await expect(olivia.getByRole("listitem")).toHaveText([
      `1.${VEGAS}2 votes`,
      `2.${OFFICE}1 vote`,
    ]);
    await shot(olivia, "motto-result");
    await expectAccessible(olivia);
    await tap(olivia, "Make it our motto");
    await inDialog(olivia, "Confirm motto");
    await expect(shown(olivia, "Your motto is decided")).toBeVisible();
  });

  await test.step("the motto heads the tabs, and is on the hoodie", async () => {
    await zoe.goto("/app/yearbook");
    await expect(zoe.getByRole("img", { name: new RegExp(`^${VEGAS}`) }).last()).toBeVisible();
    await openTab(zoe, "Clothing");
    await expect(zoe.getByRole("img", { name: new RegExp(`^${VEGAS}`) }).last()).toBeVisible();
    await shot(zoe, "motto-decided");
    await tap(zoe, /^Our motto/i);
    await expect(
      zoe.getByRole("img", { name: `A hoodie in Navy that reads: ${VEGAS}` }),
    ).toBeVisible();
  });

  await test.step(`the motto is on the printer sheet ${NEEDS_PDFTOTEXT}`, async (step) => {
    step.skip(!hasPdfToText);
    await organiser.call(closeRound);
    expect(pdfText(await organiser.download(createPrinterSheet))).toContain(VEGAS);
  });
});
