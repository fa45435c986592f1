import { addNames, listNames } from "@yearbook/common/endpoints/backPrint";
import { closeRound, createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { placeOrder, updateParticipation } from "@yearbook/common/endpoints/orders";
import { DAY, later } from "@yearbook/common/rules/durations";
import { HOODIE } from "../server/test/shop";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const LIST = "/app/clothing/names";

async function openList(people) {
  const made = await people.newClass(["Lena Müller", "Lena Meier", "Ben Zimmer"]);
  const { organiser } = made;
  const item = await organiser.call(createItem, { body: HOODIE });
  const deadline = later(new Date().toISOString(), 3 * DAY);
  await organiser.call(setDeadline, { body: { deadline } });
  return {
    ...made,
    order: (by) =>
      by.call(placeOrder, { body: { itemId: item.id, size: "M", colour: "Navy", quantity: 1 } }),
    names: async () =>
      (await organiser.call(listNames)).items
        .filter(({ userId }) => userId !== organiser.userId)
        .map(({ name }) => name),
  };
}

test("a student is asked once after ordering, and proofreads the list", async ({
  people,
  open,
}) => {
  const { students, order } = await openList(people);
  const page = await open(students[0], "/app/clothing");
  const question = page.getByText("Is your name right?");
  await expect(shown(page, "List of names")).toBeVisible();
  await expect(question).toHaveCount(0);
  await order(students[0]);
  await page.reload();
  await expect(question).toBeVisible();
  await shot(page, "names-question");
  await tap(page, "Yes, that's right");
  await expect(question).toHaveCount(0);

  await tap(page, "List of names");
  await expect(page.getByRole("img", { name: "Confirmed by its owner" })).toHaveCount(1);
  await shot(page, "names-student");
  await expectAccessible(page);
});

test("an organiser finishes the list after closing", async ({ people, open }) => {
  const { organiser, students, inviteCode, names } = await openList(people);
  await students[2].call(updateParticipation, { body: { backPrintName: "big ben 🎉" } });
  await organiser.call(closeRound);
  await people.signIn("Tom Adler", inviteCode);
  const page = await open(organiser, LIST);
  const dialog = page.getByRole("dialog");
  await expect(shown(page, "Unlike the account")).toBeVisible();
  await shot(page, "names-organiser");
  await tap(page, /big ben/);
  await shot(page, "names-sheet");
  await fill(page, "Name as printed", "Benjamin Zimmer");
  await tap(page, "Save");
  await expect(dialog).toHaveCount(0);

  await tap(page, "Show who");
  await tap(page, /Tom Adler/);
  await tap(page, "Put on the list");
  await expect(shown(page, "Nobody is left out")).toBeVisible();

  await tap(page, "Add names");
  const pasted =
    "Nr.\tName\tVorname\n1\tMüller\tLena\n2\tMeier\tLena Sophie\n\n3\tArnim\tMax von\n4\tBerg\tMia";
  await fill(page, "Names", pasted);
  await expect(shown(page, "New: 2 · To decide: 1 · Skipped: 2")).toBeVisible();
  await shot(page, "names-add");
  await expectAccessible(page);
  await tap(page, "Add 2 names");

  await page.getByRole("radio", { name: /^All/ }).click();
  await tap(page, /Mia Berg/);
  await tap(page, "Strike from the list");
  await dialog.last().getByRole("button", { name: "Strike from the list" }).click();
  await expect(dialog).toHaveCount(0);
  await page.getByRole("radio", { name: "First name" }).click();
  await expect.poll(names).toEqual(["Tom", "Max", "Lena Me.", "Lena Mü.", "Benjamin"]);
});

test("1,300 names draw a screenful, and the last one is found", async ({ people, open }) => {
  const { organiser, students } = await openList(people);
  const letters = (at: number) => [...String(at)].map((digit) => "bdfgklmnpr"[digit]).join("");
  const text = Array.from({ length: 1300 }, (_, at) => `Mia Zy${letters(at)}`).join("\n");
  expect(await organiser.call(addNames, { body: { text } })).toMatchObject({ added: 1300 });
  const page = await open(students[0], LIST);
  await expect(shown(page, "All · 1304")).toBeVisible();
  expect(await page.getByText(/^Mia Zy/).count()).toBeLessThan(60);
  await fill(page, "Search names", "zyrrr");
  await expect(shown(page, "Mia Zyrrr")).toBeVisible();
});
