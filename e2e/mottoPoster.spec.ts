import * as motto from "@yearbook/common/endpoints/classMotto";
import { addIdea, updateIdea } from "@yearbook/common/endpoints/ideas";
import sharp from "sharp";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const NAMES = ["Zoe Zimmer", "Emre Özdemir", "Ida Ilg", "Kai Kurz"];
const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };

const inDialog = (page, name) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
const poster = (page, name) =>
  page.getByRole("img", { name, exact: true }).filter({ visible: true });

test("an organiser approves ideas, and merges near-equal ones before the vote", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(NAMES);
  const olivia = await open(organiser, "/app/ideas");
  const saved = olivia.waitForResponse((reply) => reply.request().method() === "PUT");
  await olivia.getByRole("switch", { name: /^Approve new ideas/ }).click();
  await saved;
  for (const text of ["Out of Office", "Out of the office", "ABIkalypse", "Rude"]) {
    await students[1].call(addIdea, { body: { text } });
  }
  const zoe = await open(students[0], "/app/ideas");
  await tap(zoe, "Add idea");
  await fill(zoe, "Motto", "Last Orders");
  await tap(zoe, "Add idea");
  await expect(shown(zoe, "Awaits approval")).toBeVisible();
  await expect(zoe.getByRole("checkbox", { name: /^Like: / })).toHaveCount(1);

  await olivia.goto("/app/yearbook");
  await tap(olivia, "5 motto ideas await approval");
  await expect(olivia.getByRole("button", { name: /^Approve: / }).first()).toBeVisible();
  await shot(olivia, "approval");
  await expectAccessible(olivia);
  await tap(olivia, "Hide: Rude");
  const approved = ["Last Orders", "ABIkalypse", "Out of the office", "Out of Office"];
  for (const text of approved) await tap(olivia, `Approve: ${text}`);
  await expect(zoe.getByRole("checkbox", { name: /^Like: / })).toHaveCount(4, { timeout: 20_000 });

  await tap(olivia, /^Shortlist and vote/);
  for (const text of approved) {
    await olivia
      .getByRole("checkbox", { name: new RegExp(`^${text}`) })
      .last()
      .click();
  }
  await tap(olivia, "Vote on 4 ideas");
  await expect(shown(olivia, "These are nearly the same")).toBeVisible();
  await shot(olivia, "near-equal");
  await inDialog(olivia, "Merge these two");
  await inDialog(olivia, "Merge");
  await tap(olivia, "Vote on 3 ideas");
  await inDialog(olivia, "Open vote");
  await expect(shown(olivia, "0 of 5 have voted")).toBeVisible();

  await zoe.goto("/app/yearbook");
  await shot(zoe, "yearbook-voting");
  await tap(zoe, /^Motto archive/);
  await expect(zoe).toHaveURL(/\/app\/mottos/);
});

test("the vote, its winner and the motto's poster go to the class chat", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(NAMES);
  const ideas: any[] = [];
  for (const body of [{ mottoId: "de-abi-vegas" }, { text: "Kebabi" }, { text: "Out of Office" }]) {
    ideas.push(await students[0].call(addIdea, { body }));
  }
  const ideaIds = ideas.map(({ id }) => id);
  const params = { id: (await organiser.call(motto.openMottoVote, { body: { ideaIds } })).id };
  const zoe = await open(students[0], "/app/motto-vote", CLIPBOARD);
  await tap(zoe, "Share");
  await expect(zoe.getByRole("img", { name: /^A poster that reads/ })).toBeVisible();
  await shot(zoe, "share-vote");
  await expectAccessible(zoe);
  await inDialog(zoe, "Copy text with link");
  const copied = await zoe.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain("• Kebabi");
  const emre = await open(students[1]);
  await emre.goto(copied.split("\n").at(-1)!);
  await expect(shown(emre, "Which motto should it be?")).toBeVisible();

  for (const [seat, pick] of [1, 1, 0, 2].entries()) {
    await students[seat].call(motto.chooseMotto, { params, body: { optionId: ideaIds[pick] } });
  }
  await organiser.call(motto.updateMottoVote, { params, body: { status: "closed" } });
  const olivia = await open(organiser, "/app/motto-vote");
  await expect(shown(olivia, "No majority")).toBeVisible();
  await expect(olivia.getByRole("button", { name: "Start a run-off" })).toBeVisible();
  await expect(poster(olivia, "Kebabi")).toBeVisible();
  await shot(olivia, "no-majority");
  await tap(olivia, "Make it our motto");
  await inDialog(olivia, "Confirm motto");
  await expect(shown(olivia, "Your motto is decided")).toBeVisible();

  await students[0].call(updateIdea, { params: { id: ideaIds[1] }, body: { text: "KebABI" } });
  await olivia.goto("/app/our-motto");
  await tap(olivia, "Use the new spelling");
  await expect(poster(olivia, "KebABI")).toBeVisible();
  await olivia.getByRole("radio", { name: "Retro" }).click();
  await shot(olivia, "our-motto");
  await expectAccessible(olivia);

  await zoe.goto("/app/yearbook");
  await expect(poster(zoe, "KebABI")).toBeVisible();
  await shot(zoe, "yearbook-poster");
  await poster(zoe, "KebABI").click();
  await tap(zoe, "Share");
  const download = zoe.waitForEvent("download");
  await inDialog(zoe, "Save picture");
  const picture = await sharp(await (await download).path()).metadata();
  expect(picture).toMatchObject({ format: "png", width: 1080, height: 1080 });

  await zoe.route(/\/lettering\/drawing/, (route) => route.abort());
  await zoe.goto("/app/yearbook");
  await expect(shown(zoe, "KebABI")).toBeVisible();
  await shot(zoe, "poster-plain");
});
