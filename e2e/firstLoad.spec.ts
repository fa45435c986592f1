import type { Page } from "@playwright/test";
import { expect, shown, test } from "./support/fixtures";

const FIRST_VISIT_BYTES = 500_000;
const REPEAT_VISIT_BYTES = 10_000;

async function transferredUntilUsable(page: Page) {
  await expect(shown(page, "Gymnasium am Park")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail address" })).toBeEditable();
  await page.waitForLoadState("networkidle");
  return page.evaluate(() =>
    performance.getEntries().reduce((sum, entry: any) => sum + (entry.transferSize ?? 0), 0),
  );
}

test("an invitation leads to a usable sign-in within the transfer budget", async ({
  open,
  people,
}) => {
  const { inviteCode } = await people.newClass([]);
  const page = await open(null, `/join/${inviteCode}`, { serviceWorkers: "allow" });
  const first = await transferredUntilUsable(page);
  expect(page.context().serviceWorkers()).toEqual([]);

  await page.goto(`/join/${inviteCode}`);
  const repeat = await transferredUntilUsable(page);
  console.log(
    `First visit: ${Math.round(first / 1000)} kB, repeat: ${Math.round(repeat / 1000)} kB`,
  );
  expect(first).toBeGreaterThan(REPEAT_VISIT_BYTES);
  expect(first).toBeLessThanOrEqual(FIRST_VISIT_BYTES);
  expect(repeat).toBeLessThanOrEqual(REPEAT_VISIT_BYTES);
});

test("the compile hint comes before all of the app's code", async ({ open }) => {
  const page = await open(null, "/");
  const script = await page.request.get(await page.locator("script[src]").getAttribute("src"));
  expect((await script.text()).split("\n", 1)).toEqual(["//# allFunctionsCalledOnLoad"]);
});
