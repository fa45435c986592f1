import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

export const fill = (page: Page, name: string | RegExp, text: string) =>
  page.getByRole("textbox", { name, exact: true }).fill(text);

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** Text on the screen in front. The screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Writes NAME-light.png and NAME-dark.png into SHOTS_DIR, if that is set. */
export async function shot(page: Page, name: string) {
  const folder = process.env.SHOTS_DIR;
  if (!folder) return;
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(250);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}

export async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join("\n")}`);
}

export async function expectAccessible(page: Page) {
  expect(await seriousViolations(page)).toEqual([]);
}
