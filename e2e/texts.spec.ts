import { readFileSync } from "node:fs";
import { listTexts, uploadDocument } from "@yearbook/common/endpoints/media";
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

test("a document outlasts Back, a lost reply and a reload", async ({ people, open }) => {
  const { organiser, classId } = await people.newClass([]);
  const page = await open(organiser, "/app/texts");
  const document = { name: "Physics.txt", bytes: Buffer.from("It fell.") };
  // The server saves the document, but the page is gone before a reply comes.
  await page.route("**/files", () => undefined, { times: 1 });
  await tap(page, "Add text");
  const sent = page.waitForRequest("**/files");
  await pickFiles(page, "Pick a document", [document]);
  const headers = { "idempotency-key": (await sent).headers()["idempotency-key"] };
  const body = { classId, name: document.name };
  await organiser.call(uploadDocument, { body, file: document, headers });
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
  await shot(page, "document-uploading");
  await tap(page, "Back");
  await expect(shown(page, "Physics.txt is not handed in")).toBeVisible();
  await shot(page, "document-waiting");
  await expectAccessible(page);

  await page.reload();
  await tap(page, "Finish the text");
  await expect(page.getByLabel("Title")).toHaveValue("Physics");
  page.once("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByLabel("Title")).toHaveValue("Physics");
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: /^Physics/ })).toBeVisible();
  await expect(shown(page, "is not handed in")).toBeHidden();
  expect((await organiser.call(listTexts)).items).toMatchObject([{ fileName: "Physics.txt" }]);
});

test("a document picked offline waits, and its refusal is told elsewhere", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/texts");
  await tap(page, "Add text");
  await expect(page.getByLabel("Title")).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await pickFiles(page, "Pick a document", [{ name: "old.docx", bytes: Buffer.alloc(99) }]);
  await expect(shown(page, "Waiting for a connection")).toBeVisible();
  await tap(page, "Back");
  await expect(shown(page, "old.docx is not handed in")).toBeVisible();
  await tap(page, "Back");
  await page.context().setOffline(false);
  await tap(page, /^Not saved: old.docx/);
  await expect(shown(page, "This is not a .docx, .pdf or .txt document")).toBeVisible();
});
