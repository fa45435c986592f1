import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { addIdea } from "@yearbook/common/endpoints/ideas";
import { searchMottos } from "@yearbook/common/endpoints/mottos";
import {
  OPERATOR,
  expect,
  expectAccessible,
  fill,
  shot,
  shown,
  tap,
  test,
} from "./support/fixtures";

async function choose(page: Page, button: string, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

test("the operator adds, edits and removes a motto", async ({ people, open }) => {
  const operator = await people.signIn({ email: OPERATOR });
  const { organiser } = await people.newClass([]);
  const page = await open(operator, "/app/more");
  await tap(page, "Edit the archive");
  await tap(page, "New motto");
  await fill(page, "Title", "Abikalipse");
  await expect(page.getByRole("alert")).toContainText("ABIkalypse");
  await expectAccessible(page);
  await shot(page, "operator-form");
  await fill(page, "Title", "Zugvögel {yy}");
  await fill(page, "Description", "Wir sind dann mal im Süden.\nEin Schwarm aus Namen.");
  await page.getByRole("checkbox", { name: "Travel" }).click();
  await fill(page, "Other tags", "Herbst; Natur & Tiere");
  await fill(page, "Keywords", "Storch, Kranich");
  await page.getByRole("switch", { name: /^A classic/ }).click();
  await shot(page, "operator-keywords");
  await tap(page, "Save");
  await fill(page, "Search mottos", "stoerche");
  await expect(shown(page, "Zugvögel {yy}")).toBeVisible();

  const inArchive = async () =>
    (await organiser.call(searchMottos, { query: { tag: "herbst" } })).items;
  const [added] = await inArchive();
  expect(added).toMatchObject({
    title: "Zugvögel 27",
    tags: ["travel", "Herbst", "nature"],
    classic: true,
  });
  await organiser.call(addIdea, { body: { mottoId: added.id } });
  await page.reload();
  await page.getByRole("checkbox", { name: "Most saved first" }).click();
  await expect(page.getByRole("button", { name: /^Zugvögel.*Saved by 1 class/ })).toBeInViewport();
  await expectAccessible(page);
  await shot(page, "operator-list");

  await tap(page, /^Zugvögel/);
  await page.getByRole("switch", { name: "Plays on a trademark" }).click();
  await tap(page, "Save");
  await tap(page, /^Zugvögel.*Trademark/);
  await fill(page, "Title", "Changed, then removed");
  await tap(page, "Remove from archive");
  await page.getByRole("dialog").getByRole("button", { name: "Remove from archive" }).click();
  await expect(page).toHaveURL(/operator\/mottos$/);
  expect(await inArchive()).toEqual([]);
});

test("the operator exports, and imports a file once it is right", async ({ people, open }) => {
  const operator = await people.signIn({ email: OPERATOR });
  const page = await open(operator, "/app/operator/mottos");
  await tap(page, "Import and export");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, "Excel workbook (XLSX)"),
  ]);
  await shot(page, "operator-files");
  await choose(
    page,
    "Choose a file",
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );
  await expect(shown(page, "This file changes nothing")).toBeVisible();

  const good =
    "\ufeffListe;;\nTITEL;Beschreibung;Sprache\n\nNeuland;Wir waren zuerst da.;de\nABIkose;Reif.;de\n";
  await choose(page, "Choose another file", "liste.csv", `${good}Voilà;Fini.;fr`);
  await expect(shown(page, "Row 6: the language “fr”")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Import \d/ })).toHaveCount(0);
  await expectAccessible(page);
  await shot(page, "operator-import");

  await choose(page, "Choose another file", "class.csv", "Name,Email\nLena Vogt,lena@example.org");
  await expect(shown(page, "This looks like a list of people")).toBeVisible();
  await expect(shown(page, "Email: lena@example.org")).toBeVisible();
  await shot(page, "operator-import-people");

  await choose(page, "Choose another file", "liste.csv", good);
  await tap(page, "Import 2 mottos");
  await expect(shown(page, "2 mottos imported")).toBeVisible();
  await tap(page, "Back");
  await fill(page, "Search mottos", "neuland");
  await expect(shown(page, "Wir waren zuerst da.")).toBeVisible();
});

test("an organiser asks for samples, and hears when they are shipped", async ({
  people,
  open,
  server,
}) => {
  const { organiser } = await people.newClass([], { school: "Lessing-Gymnasium" });
  const page = await open(organiser, "/app/more");
  await tap(page, "Sample packages");
  await expect(shown(page, "No samples yet")).toBeVisible();
  await shot(page, "samples-empty");
  await tap(page, "Request a package");
  await page.getByRole("radio", { name: /Eco/ }).click();
  await fill(page, "Delivery address", "Olivia Organ\nLindenweg 12\n04329 Leipzig");
  await expectAccessible(page);
  await shot(page, "samples-form");
  await tap(page, "Send request");
  await expect(page.getByRole("button", { name: "Withdraw request" })).toBeVisible();

  const desk = await open(await people.signIn({ email: OPERATOR }), "/app/operator/samples");
  await expect(shown(desk, "04329 Leipzig")).toBeVisible();
  await shot(desk, "operator-samples");
  await tap(desk, "Set status for Lessing-Gymnasium");
  await fill(desk, "Note", "Parcel 0034 1122");
  await expectAccessible(desk);
  await shot(desk, "operator-answer");
  await tap(desk, "Save and tell the requester");
  await expect(desk.getByRole("radio", { name: "Shipped 1" })).toBeVisible();

  expect((await server.smtp.take(organiser.email)).subject).toBe(
    "Your sample package is on its way",
  );
  await page.reload();
  await expect(shown(page, "Parcel 0034 1122")).toBeVisible();
  await shot(page, "samples-list");
});
