import type { Page } from "@playwright/test";
import { tap } from "./pages";

/** Taps a button, and answers the file picker that it opens. */
export async function pickFiles(
  page: Page,
  button: string,
  files: { name: string; bytes: Buffer }[],
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles(files.map(({ name, bytes }) => ({ name, mimeType: "", buffer: bytes })));
}
