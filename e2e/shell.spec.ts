import type { Page } from "@playwright/test";
import { getMe } from "@yearbook/common/endpoints/accounts";
import { startRealServer } from "../server/test/realServer";
import { expect, fill, openTab, shot, shown, tap, test } from "./support/fixtures";

const focused = (page: Page) => page.locator(":focus");

async function tabTo(page: Page, name: string) {
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press("Tab");
    const label = await page.evaluate(
      () => document.activeElement?.ariaLabel ?? document.activeElement?.textContent,
    );
    if (label === name) return;
  }
  throw new Error(`The keyboard does not reach ${name}`);
}

test("the app works by keyboard and with the back button", async ({ open, people }) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/more");
  await expect(shown(page, "Invite classmates")).toBeVisible();
  await tabTo(page, "Invite classmates");
  await expect(focused(page)).not.toHaveCSS("outline-style", "none");
  await shot(page, "focus-ring");
  await page.keyboard.press("Enter");

  await expect(shown(page, "Replace link")).toBeVisible();
  await expect(focused(page)).toHaveRole("heading");
  await tabTo(page, "Replace link");
  await page.keyboard.press("Enter");
  const dialog = page.getByRole("dialog");
  await expect(dialog).toBeVisible();
  for (const key of ["Tab", "Tab", "Tab", "Tab", "Tab", "Shift+Tab", "Shift+Tab", "Shift+Tab"]) {
    await page.keyboard.press(key);
    await expect(dialog.locator(":focus")).toHaveCount(1);
  }
  await page.keyboard.press("Escape");
  await expect(dialog).toBeHidden();
  await expect(focused(page)).toHaveText("Replace link");

  await page.keyboard.press("Enter");
  await expect(dialog).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL("/app/more");
  await expect(dialog).toBeHidden();
  await expect(focused(page)).toHaveText("Invite classmates");
  await tap(page, "Class details");
  await fill(page, "School", "Lessing-Gymnasium");
  await page.goBack();
  await tap(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "School" })).toHaveValue("Lessing-Gymnasium");
  await expect(page).toHaveURL("/app/class");
  await page.goBack();
  await tap(page, "Discard");
  await expect(page).toHaveURL("/app/more");
  await openTab(page, "Clothing");
  await expect(page).toHaveURL("/app/clothing");
  await page.goBack();
  await expect(page).toHaveURL("/app/more");
});

test("a sheet asks before it drops typed text", async ({ open, people }) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/settings");
  const firstName = page.getByRole("textbox", { name: "First name" });
  await tap(page, /Olivia Organ/);
  await expect(firstName).toBeVisible();
  await tap(page, "Close");
  await expect(firstName).toBeHidden();

  await tap(page, /Olivia Organ/);
  await firstName.fill("Liv");
  await page.keyboard.press("Escape");
  await tap(page, "Keep editing");
  await expect(firstName).toHaveValue("Liv");
  await tap(page, "Close");
  await tap(page, "Discard");
  await expect(firstName).toBeHidden();
});

test("the back button closes a sheet before it leaves the screen", async ({ open, people }) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/more");
  const firstName = page.getByRole("textbox", { name: "First name" });
  await tap(page, "Settings");
  await tap(page, /Olivia Organ/);
  await firstName.fill("Liv");
  await page.goBack();
  await tap(page, "Keep editing");
  await expect(firstName).toHaveValue("Liv");
  await expect(page).toHaveURL("/app/settings");
  await page.goBack();
  await tap(page, "Discard");
  await expect(firstName).toBeHidden();
  await expect(page).toHaveURL("/app/settings");
  await page.goBack();
  await expect(page).toHaveURL("/app/more");
});

test("an invitation is shared, copied, replaced and pasted", async ({ open, people }) => {
  const { organiser } = await people.newClass([]);
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await open(organiser, "/app/more", { permissions });
  await page.addInitScript(() => {
    navigator.share = async (data) => void Object.assign(window, { shared: data });
  });
  await page.goto("/app/invitation");
  const link = async () => (await organiser.call(getMe)).classes[0]!.inviteUrl;
  const oldLink = await link();

  await tap(page, "Share link");
  await expect.poll(() => page.evaluate("window.shared?.text")).toContain(oldLink);
  await tap(page, "Replace link");
  await tap(page, "Replace link");
  await expect(shown(page, oldLink)).toBeHidden();
  await tap(page, "Copy link");
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(copied).toBe(await link());

  const emre = await people.signIn("Emre Özdemir");
  const joining = await open(emre, "/app/classes/join");
  const join = async (text: string) => {
    await joining.getByRole("textbox").fill(text);
    await tap(joining, "Join class");
  };
  await join(oldLink);
  await expect(joining.getByRole("alert").first()).toContainText(/invitation/i);
  expect((await emre.call(getMe)).classes).toEqual([]);
  await join(`Come and join us: ${await copied()} !`);
  await expect(joining.getByRole("tab", { name: "Clothing" })).toBeVisible();
  expect((await emre.call(getMe)).classes).toMatchObject([{ role: "member" }]);
});

test("the legal pages show the operator's texts, or say that there are none", async ({ open }) => {
  const bare = await open(null);
  await tap(bare, "Imprint");
  await expect(shown(bare, "has not published an imprint")).toBeVisible();

  const server = await startRealServer({
    IMPRINT: "Abi e. V. <b>Parkweg 1</b>",
    PRIVACY_NOTICE: "We keep backups for 30 days.",
    SUPPORT_EMAIL: "help@example.org",
  });
  try {
    const page = await open(null, "/", { baseURL: server.url });
    const texts = {
      Imprint: "Abi e. V. <b>Parkweg 1</b>",
      Privacy: "We keep backups for 30 days.",
      Help: "help@example.org",
    };
    for (const [link, text] of Object.entries(texts)) {
      await tap(page, link);
      await expect(shown(page, text)).toBeVisible();
      await expect(shown(page, /^Version \d|What the app stores/)).toBeVisible();
      await tap(page, "Back");
    }
    await page.context().close();
  } finally {
    await server.close();
  }
});
