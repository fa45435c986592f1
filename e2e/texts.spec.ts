import { readFileSync } from "node:fs";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { pickFiles } from "./support/pickFiles";

test("a text is typed, given a document, downloaded and removed", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/texts");
  await tap(page, "Add text");
  await fill(page, "Title", "Maths with Mr Lindner");
  await tap(page, "Save");
  await expect(shown(page, "Type your text, or pick a document.")).toBeVisible();
  await fill(page, "Text", "Every proof was trivial.");
  await pickFiles(page, "Pick a document", [{ name: "old.docx", bytes: Buffer.alloc(99) }]);
  await expect(shown(page, "This is not a .docx, .pdf or .txt document")).toBeVisible();
  await shot(page, "text-form");
  await expectAccessible(page);
  await tap(page, "Save");

  await tap(page, /^Maths with Mr Lindner/);
  await expect(shown(page, "Every proof was trivial.")).toBeVisible();
  await tap(page, "Edit text");
  const document = { name: "Grüße 王.pdf", bytes: Buffer.from("%PDF-1.4\n\0\xff") };
  await pickFiles(page, "Pick a document", [document]);
  await expect(shown(page, document.name)).toBeVisible();
  await page.getByRole("radio", { name: "Own page" }).click();
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: `Download ${document.name}` })).toBeVisible();
  await shot(page, "text");

  const moderating = await open(organiser, "/app/texts");
  await expect(shown(moderating, "Own page · Lena Müller")).toBeVisible();
  await tap(moderating, /^Maths with Mr Lindner/);
  const [download] = await Promise.all([
    moderating.waitForEvent("download"),
    tap(moderating, `Download ${document.name}`),
  ]);
  expect(readFileSync(await download.path())).toEqual(document.bytes);
  await tap(moderating, "Delete text");
  await moderating.getByRole("dialog").getByRole("button", { name: "Delete text" }).click();
  await expect(shown(moderating, "No texts yet")).toBeVisible();
});
