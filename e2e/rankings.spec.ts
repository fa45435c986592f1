import { join } from "node:path";
import type { Page } from "@playwright/test";
import { castBallot, createPoll, listPolls } from "@yearbook/common/endpoints/polls";
import Sqlite from "better-sqlite3";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const FAMOUS = "Who will be famous?";
const LATE = "Who will be late?";

const picker = (page: Page, question: string) =>
  page.getByRole("button", { name: `${question}, ` });

async function pick(page: Page, question: string, name: string) {
  await picker(page, question).click();
  await fill(page, "Search by name", name.slice(0, 3));
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

test("a class votes in secret, and only the latest picks count", async ({
  people,
  open,
  server,
}) => {
  const { organiser, students } = await people.newClass([
    "Zoe Zimmer",
    "Emre Özdemir",
    "Clara von Arnim",
  ]);
  const [zoe, emre, clara] = students;

  const orga = await open(organiser, "/app/rankings");
  await expect(shown(orga, "No polls yet – create the first")).toBeVisible();
  await tap(orga, "New poll");
  await fill(orga, "Title", "Ten years on");
  await fill(orga, "Question 1", FAMOUS);
  await tap(orga, "Add question");
  await fill(orga, "Question 2", LATE);
  await shot(orga, "poll-form");
  await tap(orga, "Save");
  await tap(orga, "Open the poll");
  await orga.getByRole("dialog").getByRole("button", { name: "Open the poll" }).click();
  await expect(shown(orga, "0 of 4 have voted")).toBeVisible();

  const page = await open(zoe, "/app/rankings");
  await tap(page, /^Ten years on/);
  await picker(page, FAMOUS).click();
  await expect(
    page.getByRole("dialog").getByRole("button", { name: "Emre Özdemir" }),
  ).toBeVisible();
  await expect(page.getByRole("dialog").getByText("Zoe Zimmer")).toHaveCount(0);
  await tap(page, "Close");
  await pick(page, FAMOUS, "Emre Özdemir");
  await tap(page, "Send 1 of 2 answers");
  await expect(shown(page, "Your votes are in")).toBeVisible();

  await pick(page, FAMOUS, "Clara von Arnim");
  await page.context().setOffline(true);
  await tap(page, "Send 1 of 2 answers");
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  await tap(page, "Send 1 of 2 answers");
  await expect(shown(page, "Your votes are in")).toBeVisible();
  await page.reload();
  await expect(picker(page, FAMOUS)).toHaveText("Clara von Arnim");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("nomineeUserId");
  await shot(page, "poll-ballot");
  await expectAccessible(page);

  const [poll] = (await organiser.call(listPolls)).items;
  for (const [voter, nominee] of [
    [emre, clara],
    [clara, zoe],
    [organiser, emre],
  ] as const) {
    const votes = [{ questionId: poll!.questions[0]!.id, nomineeUserId: nominee.userId }];
    await voter.call(castBallot, { params: { id: poll!.id }, body: { votes } });
  }
  await tap(orga, "Close the vote");
  await orga.getByRole("dialog").getByRole("button", { name: "Close the vote" }).click();
  await expect(orga.getByRole("listitem")).toHaveText([
    "1.Clara von Arnim2 votes",
    "2.Emre Özdemir1 vote",
    "2.Zoe Zimmer1 vote",
  ]);
  await expect(shown(orga, "No votes for this question.")).toBeVisible();
  await shot(orga, "poll-results");
  await expectAccessible(orga);

  const database = new Sqlite(join(server.dataDir, "yearbook.sqlite"), { readonly: true });
  const rows = database.prepare("select * from votes where pollId = ?").all(poll!.id);
  database.close();
  // Closing merges equal votes into one row.
  expect(rows.map((row: any) => row.count).sort()).toEqual([1, 1, 2]);
  // The organiser voted, and was the only one whom nobody named.
  expect(JSON.stringify(rows)).not.toContain(organiser.userId);

  await page.reload();
  await expect(shown(page, "Voting has closed")).toBeVisible();
  await tap(orga, "Delete poll");
  await orga.getByRole("dialog").getByRole("button", { name: "Delete poll" }).click();
  await expect(shown(orga, "No polls yet – create the first")).toBeVisible();
});

test("an open ballot ends by itself at the closing time", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Zoe Zimmer"]);
  const page = await open(students[0], "/app/rankings");
  const closesAt = new Date(Date.now() + 8000).toISOString();
  const body = { title: "Quick", questions: [{ text: LATE }], status: "open" as const, closesAt };
  await page.goto(`/app/rankings/${(await organiser.call(createPoll, { body })).id}`);
  await expect(shown(page, "Voting has closed")).toBeVisible({ timeout: 30_000 });
});
