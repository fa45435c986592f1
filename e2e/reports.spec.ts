import { blockMember } from "@yearbook/common/endpoints/blocks";
import { getPhoto } from "@yearbook/common/endpoints/media";
import { listComments } from "@yearbook/common/endpoints/profiles";
import { createReport, listReports } from "@yearbook/common/endpoints/reports";
import { classWithProfiles, contribute } from "../server/test/contributions";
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

test("a post is reported and its author blocked; an organiser removes it", async ({
  open,
  people,
}) => {
  const { organiser, lena, ben } = await classWithProfiles({ people }, "Posts");
  const ids = await contribute(ben, lena);
  const page = await open(lena, `/app/threads/${ids.hostThread}`);
  await expect(shown(page, "A post")).toBeVisible();
  await shot(page, "report-flag");
  await tap(page, "Report: A post");
  await fill(page, /What is wrong/, "This is about me");
  await tap(page, "Block Ben Roth");
  await expect(shown(page, "Unblock Ben Roth")).toBeVisible();
  await shot(page, "report-form");
  await expectAccessible(page);
  await tap(page, "Send report");
  await expect(shown(page, "Reported. Thank you.")).toBeVisible();
  await expect(page.getByTestId("post")).toHaveCount(0);

  await page.goto("/app/blocked");
  await expect(shown(page, "Ben Roth")).toBeVisible();
  await shot(page, "report-blocked");
  await tap(page, "Unblock Ben Roth");
  await expect(shown(page, "You have blocked nobody")).toBeVisible();

  const desk = await open(organiser, "/app/more");
  await tap(desk, "Reports");
  await expect(desk.getByTestId("report")).toContainText(/Ben Roth.*A post.*This is about me/);
  await expect(desk.getByTestId("report")).not.toContainText("Lena");
  await shot(desk, "report-list");
  await tap(desk, "Remove: Post · Ben Roth");
  await tap(desk, "Remove for everyone");
  await expect(shown(desk, "No open reports")).toBeVisible();
});

test("every kind has the flag", async ({ open, people }) => {
  const { organiser, lena, ben } = await classWithProfiles({ people }, "Kinds");
  const ids = await contribute(ben, lena);
  const places = {
    thread: [`/app/threads/${ids.thread}`, "A thread"],
    comment: [`/app/profiles/${ids.hostProfile}`, "A comment"],
    quote: ["/app/quotes", "A quote"],
    text: [`/app/texts/${ids.text}`, "A text"],
    photo: [`/app/albums/${ids.hostAlbum}/photos/${ids.photo}`, "Photo 1"],
    profile: [`/app/profiles/${ids.profile}`, "Ben Roth"],
    idea: [`/app/ideas/${ids.idea}`, "An idea"],
    person: ["/app/members", "Ben Roth"],
  };
  const page = await open(lena);
  for (const [path, about] of Object.values(places)) {
    await page.goto(path!);
    await tap(page, new RegExp(`^Report: ${about}`));
    await tap(page, "Send report");
    await expect(shown(page, "Reported. Thank you.")).toBeVisible();
  }
  const { items } = await organiser.call(listReports);
  expect(items.map(({ kind }) => kind)).toEqual(Object.keys(places));
});

test("the operator sees an organiser's reported photo, and removes it", async ({
  open,
  people,
}) => {
  const { organiser, lena } = await classWithProfiles({ people }, "Parkschule");
  const { photo } = await contribute(organiser, lena);
  await lena.call(createReport, { body: { kind: "photo", subjectId: photo } });
  const page = await open(await people.signIn({ email: OPERATOR }), "/app/operator/reports");
  await expect(page.getByRole("img", { name: "Reported photo 1" })).toBeVisible();
  await shot(page, "report-operator");
  await tap(page, "Remove: Photo · Olivia Organ");
  await tap(page, "Remove for everyone");
  await expect(shown(page, "No open reports")).toBeVisible();
  expect((await lena.refusal(getPhoto, { params: { id: photo } })).status).toBe(404);
});

test("an owner clears their profile of a comment that their block hides", async ({
  open,
  people,
}) => {
  const { lena, ben } = await classWithProfiles({ people }, "Comments");
  const { hostProfile: id } = await contribute(ben, lena);
  const page = await open(lena, `/app/profiles/${id}`);
  await expect(page.getByRole("button", { name: "Delete the comment by Ben Roth" })).toBeVisible();
  await lena.call(blockMember, { params: { userId: ben.userId } });
  await tap(page, "Delete unread");
  await page.getByRole("dialog").getByRole("button", { name: "Delete unread" }).click();
  await expect(shown(page, "someone you blocked")).toHaveCount(0);
  expect((await ben.call(listComments, { params: { id } })).items).toEqual([]);
});
