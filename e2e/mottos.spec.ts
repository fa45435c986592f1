import type { Page } from "@playwright/test";
import { listIdeas } from "@yearbook/common/endpoints/ideas";
import { createMotto, removeMotto } from "@yearbook/common/endpoints/mottos";
import { THEMES } from "@yearbook/common/rules/mottos/themes";
import {
  OPERATOR,
  expect,
  expectAccessible,
  fill,
  shot,
  shown,
  tap,
  test,
} from "./support/fixtures";

const search = (page: Page, text: string) => fill(page, "Search mottos", text);
const marks = (page: Page) => page.getByTestId("match").filter({ visible: true });
const chip = (page: Page, name: RegExp) => page.getByRole("checkbox", { name });

test("a student browses, filters, searches and saves", async ({ people, open }) => {
  const { students } = await people.newClass(["Lena Müller"], { year: 2029 });
  const page = await open(students[0], "/app/more");
  await tap(page, "Motto archive");
  await expect(shown(page, "Motto of the day")).toBeVisible();
  await expectAccessible(page);
  await shot(page, "archive");

  await chip(page, /^Games \d+$/).click();
  const german = chip(page, /^German \d+$/);
  const promised = /\d+/.exec((await german.getAttribute("aria-label"))!)![0];
  await german.click();
  await expect(shown(page, `${promised} mottos`)).toBeVisible();
  await shot(page, "archive-filtered");
  await search(page, "abipollo");
  await tap(page, "Show 1 motto without filters");
  await expect(shown(page, "ABIpollo 29")).toBeVisible();

  await search(page, "star wars");
  await expect(marks(page).filter({ hasText: "Star Wars" })).toHaveCount(2);
  await expectAccessible(page);
  await shot(page, "archive-search");
  await page.getByRole("button", { name: /^Save.*ABI-Wan Kenobi/ }).click();
  await expect
    .poll(async () => (await students[0].call(listIdeas)).items)
    .toMatchObject([{ text: "ABI-Wan Kenobi" }]);

  await tap(page, /^ABI-Wan Kenobi/);
  await expect(shown(page, "Plays on a trademark")).toBeVisible();
  await expect(page.getByRole("button", { name: /saved/i })).toBeVisible();
  await expectAccessible(page);
  await shot(page, "motto");
  await shown(page, "Similar mottos").scrollIntoViewIfNeeded();
  await shot(page, "motto-similar");
  await tap(page, "Surprise me");
  await expect(page).not.toHaveURL(/kenobi/);
  await tap(page, "Back");

  await search(page, "Quokka Poker");
  await expect(shown(page, "These match a part of it")).toBeVisible();
  await shot(page, "archive-partly");
  await search(page, "Quokka Quartett");
  await expect(shown(page, "Or try a theme")).toBeVisible();
  await shot(page, "archive-empty");
  await tap(page, "Add it as our idea");
  await expect(page.getByRole("textbox").first()).toHaveValue("Quokka Quartett");
});

test("after one visit the archive works offline, and comes again only when changed", async ({
  people,
  open,
}) => {
  const { students } = await people.newClass(["Emre Özdemir"]);
  const page = await open(students[0], "/app/mottos");
  await expect(shown(page, "Motto of the day")).toBeVisible();

  await page.context().setOffline(true);
  for (const [typed, marked] of [
    ["uberlebend", "Überlebend"],
    ["abivegas", "ABI Vegas"],
    ["abikalipse", "ABIkalypse"],
  ]) {
    await search(page, typed);
    await expect(marks(page)).toHaveText([marked]);
  }
  await page.getByRole("button", { name: /^Save.*ABIkalypse/ }).click();
  await expect(shown(page, /^You're offline$/)).toBeVisible();
  await tap(page, /^ABIkalypse/);
  await expect(shown(page, "Similar mottos")).toBeVisible();
  await expect(shown(page, "This could not be loaded")).toHaveCount(0);
  await page.context().setOffline(false);

  const ARCHIVE = /\/mottos\/archive/;
  await page.route(ARCHIVE, (route) => route.abort());
  await page.goto("/app/mottos");
  await search(page, "kalypse");
  await expect(marks(page)).toHaveText(["kalypse"]);
  await page.unroute(ARCHIVE);

  async function nextReply() {
    await page.goto("about:blank");
    const [reply] = await Promise.all([page.waitForResponse(ARCHIVE), page.goto("/app/mottos")]);
    return reply.json();
  }
  expect(await nextReply()).toEqual({ version: expect.any(String) });

  const operator = await people.signIn({ email: OPERATOR });
  const added = await operator.call(createMotto, { body: { title: "Frisch gepresst" } });
  expect((await nextReply()).items).toContainEqual(added);
  await search(page, "frischgepresst");
  await expect(marks(page)).toHaveText(["Frisch gepresst"]);
  await operator.call(removeMotto, { params: { id: added.id } });
});

test("the archive fits a small phone in German", async ({ people, open }) => {
  const { students } = await people.newClass([{ name: "Finn Kühn", language: "de" }]);
  const page = await open(students[0], "/app/mottos", {
    locale: "de-DE",
    viewport: { width: 320, height: 568 },
  });
  await expect(shown(page, "Motto des Tages")).toBeVisible();
  await shot(page, "small-archive");
  await fill(page, "Mottos durchsuchen", "selbstironie abisolut");
  await expect(marks(page).first()).toHaveText("ABIsolut");
  await shot(page, "small-search");
  await tap(page, /^ABIsolut planlos/);
  await expect(page.getByRole("button", { name: /planlos/ })).toBeInViewport({ ratio: 1 });
  await shot(page, "small-motto");
});

test("the list under an opened motto draws no more rows, and keeps its place", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/mottos");
  const rows = page.locator('[aria-label^="Save "]');
  await expect(shown(page, "Motto of the day")).toBeVisible();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 3000);
  await expect(shown(page, "Motto of the day")).not.toBeInViewport();
  // Until the list has come to rest with a motto in the middle.
  const inMiddle = () =>
    page.evaluate(() => document.elementFromPoint(200, 500)?.closest("button")?.textContent);
  let opened: string | null | undefined;
  await expect(async () => {
    await page.mouse.wheel(0, 20);
    await page.waitForTimeout(500);
    opened = await inMiddle();
    expect(opened).toBeTruthy();
    await page.waitForTimeout(500);
    expect(await inMiddle()).toBe(opened);
  }).toPass();

  await page.mouse.click(200, 500);
  await expect(shown(page, "Similar mottos")).toBeVisible();
  await page.waitForLoadState("networkidle");
  expect(await rows.count()).toBeGreaterThan(8);
  expect(await rows.count()).toBeLessThan(40);
  await tap(page, "Back");
  await expect.poll(inMiddle).toBe(opened);
});

test("the keyboard reaches the last theme, which then leads its row", async ({ people, open }) => {
  const { students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/mottos");
  await chip(page, /^Party/).focus();
  for (const { en } of Object.values(THEMES).slice(1)) {
    const next = chip(page, new RegExp(`^${en} `));
    await expect(next).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(next).toBeFocused();
  }
  await page.keyboard.press("Space");
  const first = page.getByRole("group", { name: "Themes" }).getByRole("checkbox").first();
  await expect(first).toHaveAccessibleName(/^Literature/);
  await expect(first).toBeChecked();
  await expect(first).toBeInViewport({ ratio: 1 });
});
