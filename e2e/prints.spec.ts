import type { Page } from "@playwright/test";
import { closeRound, createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { addIdea } from "@yearbook/common/endpoints/ideas";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { listPrints } from "@yearbook/common/endpoints/prints";
import { DAY } from "@yearbook/common/rules/durations";
import { openZip } from "../server/test/exportFiles";
import { clearPicture, SOME_SVG } from "../server/test/prints";
import { downloadAfter } from "./support/downloads";
import {
  expect,
  expectAccessible,
  fill,
  openTab,
  shot,
  shown,
  tap,
  test,
} from "./support/fixtures";

const STUDENTS = ["Zoe Zimmer", "Emre Özdemir", "Linh Nguyễn", "Clara von Arnim", "Finn Kühn"];
const HOODIE = { name: "Hoodie", sizes: ["M"], colours: ["Navy", "White"], priceCents: 2990 };

const choose = (page: Page, name: string) =>
  page.getByRole("radio", { name, exact: true }).last().click();
const inDialog = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

async function upload(
  page: Page,
  button: string,
  { name, bytes }: { name: string; bytes: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: bytes });
}

async function expectPreview(page: Page, colour: string) {
  const preview = page.getByRole("img", { name: `The print on ${colour}` });
  await expect(preview.locator("path")).toBeVisible();
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  return preview.locator("path");
}

test("a class gets from a saved idea to the shop's ZIP", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(STUDENTS);
  const { id: itemId } = await organiser.call(createItem, { body: HOODIE });
  await organiser.call(createItem, { body: { ...HOODIE, name: "Shirt", garment: "tShirt" } });
  await organiser.call(setDeadline, {
    body: { deadline: new Date(Date.now() + DAY).toISOString() },
  });
  const body = { text: "ABIkalypse", subline: "Nach uns die Stille" };
  const idea = await students[0].call(addIdea, { body });
  const page = await open(organiser, `/app/ideas/${idea.id}`);

  await test.step("the idea becomes the motto, and the motto the front", async () => {
    await tap(page, "Make it our motto");
    await inDialog(page, "Confirm motto");
    await expect(shown(page, "Your motto is decided")).toBeVisible();
    await page.goto("/app/clothing");
    await tap(page, /^Design the prints/);
    await shot(page, "prints-none");
    await tap(page, "Design the front");
    const before = await (await expectPreview(page, "Navy")).getAttribute("d");
    await choose(page, "Retro");
    await expect(await expectPreview(page, "Navy")).not.toHaveAttribute("d", before!);
    await expect(page.getByRole("radio", { name: "Arcade" }).locator("path")).toBeVisible();
    await shot(page, "editor-motto");
    await expectAccessible(page);

    const darkInks = page.getByRole("radiogroup", { name: /^Ink on dark/ });
    await darkInks.getByRole("radio", { name: "Black" }).click();
    await expect(shown(page, /^The ink will hardly show on Navy/)).toBeVisible();
    await shot(page, "editor-ink");
    await darkInks.getByRole("radio", { name: "Gold" }).click();
    await expect(await expectPreview(page, "Navy")).toHaveAttribute("fill", "#d4af37");
    await page.getByRole("checkbox", { name: "Shirt" }).click();
    await tap(page, "Save");
  });

  await test.step("the names go on the back, and a coarse picture on a sleeve", async () => {
    await tap(page, "Design the back");
    await expectPreview(page, "Navy");
    await shot(page, "editor-names");
    await tap(page, "Save");

    await tap(page, "Left sleeve");
    await choose(page, "Picture");
    await tap(page, "Save");
    await expect(shown(page, "Choose a picture first.")).toBeVisible();
    await upload(page, "Choose a picture", await clearPicture(300, 300));
    await expect(shown(page, /only 95 dpi/)).toBeVisible();
    await upload(page, "Add the original", SOME_SVG);
    await expect(shown(page, "logo.svg")).toBeVisible();
    await shot(page, "editor-picture");
    await tap(page, "Save");
    await expect(page.getByRole("button", { name: /^Left sleeve.*95 dpi/ })).toBeVisible();
    await shot(page, "prints");
    expect((await organiser.call(listPrints)).items).toHaveLength(4);
  });

  await test.step("Zoe sees both sides, finds her name and orders", async () => {
    const zoe = await open(students[0], "/app/yearbook");
    await openTab(zoe, "Clothing");
    await tap(zoe, /^Hoodie, /);
    await expect(zoe.getByRole("img", { name: "Hoodie in Navy, from the back" })).toBeVisible();
    await shot(zoe, "order");
    await tap(zoe, "Look closer at Hoodie");
    await expect(zoe.getByRole("button", { name: "Find my name" })).toBeVisible();
    await shot(zoe, "look");
    await tap(zoe, "Find my name");
    await expect(shown(zoe, /^Printed .*as “Zoe Zimmer”/)).toBeVisible();
    const drawing = zoe
      .getByRole("img", { name: /from the back/ })
      .last()
      .locator("svg");
    await expect(drawing.locator("rect").first()).toBeAttached();
    await shot(zoe, "look-name");
    await expectAccessible(zoe);

    const focus = await drawing.getAttribute("viewBox");
    await zoe.mouse.move(200, 250);
    await zoe.mouse.down();
    await zoe.mouse.move(140, 200, { steps: 3 });
    await zoe.mouse.up();
    await expect(drawing).not.toHaveAttribute("viewBox", focus!);
    await students[0].call(placeOrder, {
      body: { itemId, size: "M", colour: "Navy", quantity: 1 },
    });
  });

  await test.step("the check leads to the picture, and the ZIP holds the artwork", async () => {
    await organiser.call(closeRound);
    await page.goto("/app/clothing/overview");
    await tap(page, "Files for the printer");
    await expect(shown(page, "Worth a look")).toBeVisible();
    await shot(page, "files");
    await tap(page, /^Hoodie · Left sleeve/);
    await tap(page, "Make it 50 mm wide");
    await tap(page, "Save");
    await expect(shown(page, "In the ZIP")).toBeVisible();
    await expect(shown(page, /dpi/)).toHaveCount(0);

    const zip = openZip((await downloadAfter(page, () => tap(page, "Download the ZIP"))).bytes);
    expect(zip.names).toEqual(expect.arrayContaining(["printer-sheet.pdf", "proof.pdf"]));
    const artwork = zip.names.filter((name) => name.startsWith("artwork/"));
    const endings = artwork.map((name) => name.split(".").at(-1)).sort();
    expect(endings).toEqual(["pdf", "pdf", "png", "svg", "svg", "svg"]);
    expect(artwork.map(zip.bytes)).toContainEqual(SOME_SVG.bytes);
    expect(zip.text("back-print-names.txt")).toContain("Linh Nguyễn");
  });
});

test("the class chooses between a picture and a colour", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Zoe Zimmer"]);
  await organiser.call(createItem, { body: HOODIE });
  const page = await open(organiser, "/app/clothing");
  await tap(page, /^Let the class choose/);
  await fill(page, "Question", "Which sleeve?");
  await fill(page, "Option 1", "Navy");
  await fill(page, "Option 2", "navy");
  await tap(page, "Open the vote");
  await expect(shown(page, "Two options have the same text.")).toBeVisible();
  await fill(page, "Option 2", "Emblem");
  await upload(page, "Add a picture to option 2", await clearPicture());
  await expect(shown(page, "Remove the picture")).toBeVisible();
  await shot(page, "vote-new");
  await tap(page, "Open the vote");
  await expect(shown(page, "0 of 2 have voted")).toBeVisible();

  const zoe = await open(students[0], "/app/clothing");
  await tap(zoe, /^Which sleeve/);
  await choose(zoe, "Emblem");
  await tap(zoe, "Cast vote");
  await expect(shown(zoe, "Your vote is in")).toBeVisible();
  await shot(zoe, "vote");

  await tap(page, "Close the vote");
  await inDialog(page, "Close the vote");
  await expect(shown(zoe, "Most votes")).toBeVisible();
  await expect(zoe.getByRole("listitem").first()).toHaveText(/Emblem.*1 vote/);
  await shot(zoe, "vote-result");
});
