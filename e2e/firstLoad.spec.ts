import { expect, shown, test } from "./support/fixtures";

const BUDGET_BYTES = 500_000;

test("an invitation leads to a usable sign-in within the transfer budget", async ({
  open,
  people,
}) => {
  const { inviteCode } = await people.newClass([]);
  // A service worker would fetch the other screens in the background.
  const page = await open(null, `/join/${inviteCode}`, { serviceWorkers: "block" });
  await expect(shown(page, "Gymnasium am Park")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail address" })).toBeEditable();

  const transferred = await page.evaluate(() =>
    performance.getEntries().reduce((sum, entry: any) => sum + (entry.transferSize ?? 0), 0),
  );
  console.log(`First load: ${Math.round(transferred / 1000)} kB`);
  expect(transferred).toBeGreaterThan(0);
  expect(transferred).toBeLessThanOrEqual(BUDGET_BYTES);
});
