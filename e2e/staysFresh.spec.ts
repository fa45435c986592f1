import { requestCode } from "@yearbook/common/endpoints/accounts";
import * as classes from "@yearbook/common/endpoints/classes";
import { closeRound, createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { createPost, createThread } from "@yearbook/common/endpoints/forum";
import { createMotto } from "@yearbook/common/endpoints/mottos";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { DAY, later } from "@yearbook/common/rules/durations";
import { openPoll } from "../server/test/polls";
import { HOODIE, one } from "../server/test/shop";
import { OPERATOR, expect, fill, shot, shown, tap, test } from "./support/fixtures";

// The feed's pace has a test of its own, on a fake clock.
const appears = (page, text) => expect(shown(page, text).first()).toBeVisible({ timeout: 30_000 });

async function openOrdering(organiser) {
  const item = await organiser.call(createItem, { body: HOODIE });
  await organiser.call(setDeadline, { body: { deadline: later(new Date().toISOString(), DAY) } });
  return item;
}

test("open screens follow what others do", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Lena Müller", "Ben Zimmer"]);
  const [lena, ben] = students;
  const operator = await people.signIn({ email: OPERATOR });
  const item = await openOrdering(organiser);
  const poll = await openPoll(organiser);
  const thread = await ben.call(createThread, { body: { title: "Prom", body: "Where?" } });
  const tab = await open(lena, "/app/clothing");
  const posts = await open(lena, `/app/threads/${thread.id}`);
  const vote = await open(organiser, `/app/rankings/${poll.id}`);
  const archive = await open(lena, "/app/mottos");
  const invitation = await open(lena, "/app/invitation");
  await archive.getByRole("searchbox").or(archive.getByRole("textbox")).fill("Quokkaland");
  await appears(tab, "Hoodie");
  await appears(posts, "Where?");
  await appears(vote, /0 of 3/);
  await appears(invitation, "/join/");

  const choice = { itemId: item.id, size: "L", colour: "Black", quantity: 2 };
  await organiser.call(placeOrder, { body: { ...choice, userId: lena.userId } });
  await organiser.call(closeRound);
  await ben.call(createPost, { ...one(thread), body: { body: "The boathouse" } });
  await poll.vote(ben, lena);
  await operator.call(createMotto, { body: { title: "Quokkaland is done" } });
  const { inviteUrl } = await organiser.call(classes.renewInvitation);
  const promotion = { params: { userId: lena.userId }, body: { role: "organiser" as const } };
  await organiser.call(classes.updateMember, promotion);

  await appears(tab, /2 × L, Black/);
  await appears(tab, /Ordering (is|has) closed/);
  await appears(posts, "The boathouse");
  await appears(vote, /1 of 3/);
  await appears(archive, "Quokkaland is done");
  await appears(invitation, inviteUrl);
  await appears(invitation, "Replace link");
});

test("a deadline that cannot be loaded is an error with a retry", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  await openOrdering(organiser);
  const page = await open(students[0], "/app/imprint");
  const json = { code: "storage_unavailable", message: "Away" };
  await page.route("**/changes*", () => {});
  // Until the tap, since a tab that is drawn ahead asks for it too.
  await page.addInitScript(`addEventListener("click", () => (window.wasTapped = true), true)`);
  await page.route("**/round", async (route) =>
    (await page.evaluate("window.wasTapped"))
      ? route.continue()
      : route.fulfill({ status: 503, json }),
  );
  await page.goto("/app/clothing");
  await appears(page, "This could not be loaded");
  await tap(page, "Try again");
  await expect(page.getByRole("timer")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a tab keeps its class and draft beside another class's link", async ({ people, open }) => {
  const { students } = await people.newClass(["Lena Müller"], { label: "Q2" });
  const other = await people.newClass([], { label: "Choir" });
  await students[0].call(classes.acceptInvitation, { params: { code: other.inviteCode } });
  const first = await open(students[0], "/app/new-thread");
  await fill(first, "Title", "Prom");
  const second = await first.context().newPage();
  await second.goto(`/app/new-thread?class=${other.classId}`);
  await appears(second, /^Choir · /);

  await fill(first, /^Your post/, "Where?");
  await appears(first, /^Q2 · /);
  await shot(first, "form-with-class");
  const sent = first.waitForResponse((reply) => reply.request().method() === "POST");
  await tap(first, "Start thread");
  expect((await sent).url()).toContain(students[0].classId);
  await first.goto("/app/new-thread");
  await appears(first, /^Q2 · /);
});

test("a link for another class or account says so, and can switch", async ({
  people,
  open,
  server,
}) => {
  const { organiser: ben } = await people.newClass([], { label: "Q2" });
  const { organiser: anna, classId } = await people.newClass([], { label: "Choir" });
  const page = await open(ben, `/app/forum?class=${classId}`);
  await appears(page, "This link is for a class that you are not in");
  await tap(page, "Stay signed in");

  await people.stranger().call(requestCode, { body: { email: anna.email } });
  await page.goto(/http\S+/.exec((await server.smtp.take(anna.email)).text)![0]);
  await appears(page, `This sign-in link is for ${anna.email}`);
  await appears(page, `You are signed in as ${ben.email}`);
  await shot(page, "link-for-another");
  await tap(page, "Switch account");
  await appears(page, `Sign in as ${anna.email}?`);
  await tap(page, "Sign in");
  await appears(page, /Choir/);
});
