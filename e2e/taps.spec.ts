import type { Locator } from "@playwright/test";
import { createQuote, listQuotes } from "@yearbook/common/endpoints/quotes";
import { createSponsor } from "@yearbook/common/endpoints/sponsors";
import { expect, fill, shot, shown, tap, test } from "./support/fixtures";

async function centreOf(control: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

test("a double tap does not reach the screen that its first half brought up", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  await organiser.call(createQuote, { body: { text: "Ten more laps.", speaker: "Frau Okafor" } });
  const page = await open(organiser, "/health");
  await page.clock.install();
  await page.goto("/app/quotes");
  // The list's button and the form's lie on the same spot.
  const spot = await centreOf(page.getByRole("button", { name: "Add quote" }));
  await tap(page, "Add quote");
  await fill(page, "Quote", "The proof is trivial.");
  await fill(page, "Who said it?", "Herr Brandt");
  await expect(page.getByTestId("tap-shield")).toHaveCount(0);

  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(...spot);
  await expect(page).toHaveURL(/\/app\/quotes\?/);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(page.getByTestId("tap-shield")).toHaveCount(0);
  await expect(page).toHaveURL(/\/app\/quotes\?/);
  expect((await organiser.call(listQuotes)).items).toHaveLength(2);

  await page.mouse.click(...spot);
  await expect(page.getByRole("textbox", { name: "Who said it?" })).toBeVisible();
});

test("a reply that comes after Back leaves the next screen open", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/yearbook");
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/sponsors", async (route) => {
    if (route.request().method() === "POST") await held;
    await route.continue();
  });
  await tap(page, /^Sponsors/);
  await tap(page, "Add the first");
  await fill(page, "Name", "Bäckerei Korn");
  await fill(page, "Amount", "100");
  await tap(page, "Save");
  await shot(page, "busy-button");
  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, /^Quotes/);

  const reply = page.waitForResponse((response) => response.request().method() === "POST");
  release();
  await (await reply).finished();
  await tap(page, "Add the first");
  await expect(page.getByRole("textbox", { name: "Who said it?" })).toBeVisible();
});

test("deleting an edited sponsor asks once, before", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  await organiser.call(createSponsor, { body: { name: "Bäckerei Korn", amountCents: 100 } });
  const page = await open(organiser, "/app/sponsors");
  await tap(page, /^Bäckerei/);
  await fill(page, "Name", "Bäckerei Kern");
  await tap(page, "Delete sponsor");
  await shot(page, "question");
  await page.getByRole("dialog").getByRole("button", { name: "Delete sponsor" }).click();
  await expect(shown(page, "Add the first")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a double tap on a heart likes no other quote", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  for (const text of ["Older", "Newer"]) {
    await organiser.call(createQuote, { body: { text, speaker: "Frau Okafor" } });
  }
  const page = await open(organiser, "/health");
  await page.clock.install();
  await page.goto("/app/quotes");
  const heart = page.getByRole("checkbox", { name: /Older/ });
  const spot = await centreOf(heart);
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(...spot);
  await page.clock.runFor(500);
  await expect(heart).toBeChecked();
  expect(await centreOf(heart)).toEqual(spot);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
});
