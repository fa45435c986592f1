import type { Page } from "@playwright/test";
import { listItems } from "@yearbook/common/endpoints/clothing";
import type { Access } from "@yearbook/common/endpoints/endpoint";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import type { Caller } from "../server/src/standIn/caller";
import { DEMO_ACCOUNTS, fillDemoClass } from "../server/src/standIn/demoClass";
import type { DemoCast } from "../server/src/standIn/demoClass/cast";
import { OWN_WORDS, SCREENS, addressOf, type Screen } from "./support/everyScreen";
import { expect, seriousViolations, shot, shown, test } from "./support/fixtures";
import { fromClient } from "./support/fromClient";
import { LOOK, enlargeText, mangled, overflowing } from "./support/looks";
import { startStandInWithApp } from "./support/standIn";

const { en } = fromClient("translations/kit/en");
const { de } = fromClient("translations/kit/de");
const CHOSEN = new RegExp(process.env.SCREENS ?? "");
const FAILURES = [en, de].flatMap(({ errors }) => [
  errors.crashed,
  errors.notLoaded,
  errors.notAllowed,
  errors.offline,
]);
const SPINNERS = [en, de].map(({ loading }) => `[aria-label="${loading}"]:visible`).join();

const screensFor = (...allowed: Access[]) =>
  SCREENS.filter(({ access }) => allowed.includes(access));
const inClass = ({ name }: Screen) => name !== "Start";

let demo: DemoCast;
test.describe.configure({ timeout: 20 * 60_000 });
test.beforeAll(async () => {
  demo = await fillDemoClass(await startStandInWithApp({ demoAccounts: DEMO_ACCOUNTS }));
  // The demo leaves ordering to its student, and the screen for changing an order needs one.
  const { id: itemId, sizes, colours } = (await demo.student.call(listItems)).items[0]!;
  const body = { itemId, size: sizes[0]!, colour: colours[0]!, quantity: 1 };
  await demo.student.call(placeOrder, { body });
});
test.afterAll(() => demo.standIn.close());

async function visit(page: Page, who: string, person: Caller | null, screens: Screen[]) {
  await enlargeText(page);
  for (const screen of screens.filter(({ name }) => CHOSEN.test(name))) {
    const name = `${who}-${screen.name}`;
    const address = await addressOf(screen, person);
    expect.soft(address, `${name} has a record to show`).toBeDefined();
    if (!address) continue;

    await page.goto(address, { waitUntil: "networkidle" });
    await expect.soft(page.getByRole("heading").first(), `${name} is drawn`).toBeVisible();
    await expect.soft(page.locator(SPINNERS), `${name} has loaded`).toHaveCount(0);
    await shot(page, name);

    const path = (url: string) => new URL(url, page.url()).pathname;
    expect.soft(path(page.url()), `${name} is the one in front`).toBe(path(address));
    const failures = await shown(page, new RegExp(FAILURES.join("|"))).allTextContents();
    expect.soft(failures, `${name} shows no failure`).toEqual([]);
    expect.soft(await overflowing(page), `${name} fits the width`).toEqual([]);
    expect.soft(await mangled(page, OWN_WORDS), `${name} keeps its words whole`).toEqual([]);
    expect.soft(await seriousViolations(page), `${name} passes axe`).toEqual([]);
  }
}

test("every screen of a student", async ({ open }) => {
  const page = await open(demo.student, "/", LOOK);
  await visit(page, "student", demo.student, screensFor("user", "member").filter(inClass));
});

test("every screen of an organiser", async ({ open }) => {
  const page = await open(demo.organiser, "/", LOOK);
  const screens = screensFor("user", "member", "organiser").filter(inClass);
  await visit(page, "organiser", demo.organiser, screens);
});

test("every screen of an operator", async ({ open }) => {
  const page = await open(demo.operator, "/", LOOK);
  await visit(page, "operator", demo.operator, screensFor("user", "operator"));
});

test("every screen of a visitor", async ({ open }) => {
  const page = await open(null, "/", { ...LOOK, baseURL: demo.standIn.url });
  await visit(page, "visitor", null, screensFor("public"));
});
