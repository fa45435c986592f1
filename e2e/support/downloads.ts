import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

/** The file that the browser saves after `act`. */
export async function downloadAfter(page: Page, act: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download"), act()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
