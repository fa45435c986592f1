import { getClass, listMembers } from "@yearbook/common/endpoints/classes";
import * as clothing from "@yearbook/common/endpoints/clothing";
import { createThread, listPosts } from "@yearbook/common/endpoints/forum";
import { addIdea, getIdea } from "@yearbook/common/endpoints/ideas";
import {
  createAlbum,
  createText,
  deleteText,
  getAlbum,
  getText,
  updateText,
} from "@yearbook/common/endpoints/media";
import { createMotto, getMotto } from "@yearbook/common/endpoints/mottos";
import { getParticipation, placeOrder } from "@yearbook/common/endpoints/orders";
import { createPoll, getPoll } from "@yearbook/common/endpoints/polls";
import { getOverview } from "@yearbook/common/endpoints/printer";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { createSponsor, getSponsor } from "@yearbook/common/endpoints/sponsors";
import { DAY, later } from "@yearbook/common/rules/durations";
import { HOODIE, one } from "../server/test/shop";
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

const TEXT = { title: "Rome", kind: "ownPage" as const, body: "We went." };
const TEMPLATE = { fields: [{ label: "Nickname", type: "short" as const }], photoSlots: 1 };
const inDays = (days) => later(new Date().toISOString(), days * DAY);

/** The second browser hears of no change, so only the server stands between it and overwriting. */
async function twoBrowsers(open, person, path) {
  const [first, second] = await Promise.all([open(person, path), open(person, path)]);
  await second.route("**/changes*", () => {});
  return [first, second];
}

/** `both` is the label of the field that both change, `one` of one that only the first does. */
const KINDS = {
  async text(by) {
    const text = await by.call(createText, { body: TEXT });
    const read = () => by.call(getText, one(text));
    return { path: `/app/texts/${text.id}/edit`, both: "Title", one: /^Text/, read };
  },
  async sponsor(by) {
    const sponsor = await by.call(createSponsor, { body: { name: "Bakery", amountCents: 100 } });
    const read = () => by.call(getSponsor, one(sponsor));
    return { path: `/app/sponsors/${sponsor.id}`, both: /^Note/, one: "Name", read };
  },
  async item(by) {
    const item = await by.call(clothing.createItem, { body: HOODIE });
    const read = () => by.call(clothing.getItem, one(item));
    return { path: `/app/clothing/items/${item.id}/edit`, both: "Name", one: /^Fit note/, read };
  },
  async poll(by) {
    const body = { title: "Later", questions: [{ text: "Who?" }] };
    const poll = await by.call(createPoll, { body });
    const read = () => by.call(getPoll, one(poll));
    return { path: `/app/poll-form?id=${poll.id}`, both: "Title", one: "Question 1", read };
  },
  async idea(by) {
    const idea = await by.call(addIdea, { body: { text: "ABIsolut" } });
    const read = () => by.call(getIdea, one(idea));
    return { path: `/app/idea-form?id=${idea.id}`, both: /^Motto/, one: /^Second line/, read };
  },
  async class(by) {
    return {
      path: "/app/class",
      both: "School",
      one: "Class label",
      read: () => by.call(getClass),
    };
  },
  async "member's name"(by) {
    async function enter(page) {
      await tap(page, /Lena Müller/);
      await tap(page, "Correct name");
    }
    const read = () => by.call(listMembers);
    return { path: "/app/members", enter, both: "First name", one: "Surname", read };
  },
  async "printer's details"(by) {
    const read = () => by.call(getOverview);
    return { path: "/app/clothing/printer-details", both: /^Contact/, one: /^Note/, read };
  },
  async "back-print name"(by) {
    const item = await by.call(clothing.createItem, { body: HOODIE });
    await by.call(clothing.setDeadline, { body: { deadline: inDays(3) } });
    await by.call(placeOrder, {
      body: { itemId: item.id, size: "M", colour: "Navy", quantity: 1 },
    });
    const read = () => by.call(getParticipation);
    return { path: "/app/clothing/back-print", both: /^Name as printed/, read };
  },
  async comment(by, lena) {
    await by.call(profiles.setTemplate, { body: TEMPLATE });
    const profile = await lena.call(profiles.saveMyProfile, { body: { status: "submitted" } });
    const comment = await by.call(profiles.createComment, {
      ...one(profile),
      body: { text: "Hi" },
    });
    const read = () => by.call(profiles.getComment, one(comment));
    const enter = (page) => tap(page, /^Edit.*comment/);
    return { path: `/app/profiles/${profile.id}`, enter, both: /^Edit.*comment/, read };
  },
  async album(by) {
    const album = await by.call(createAlbum, { body: { name: "Trip" } });
    const read = () => by.call(getAlbum, one(album));
    const enter = (page) => tap(page, "Rename album");
    return { path: `/app/albums/${album.id}`, enter, both: "Album name", read };
  },
  async post(by) {
    const thread = await by.call(createThread, { body: { title: "Prom", body: "Where?" } });
    const read = () => by.call(listPosts, one(thread));
    const enter = (page) => tap(page, /^Edit post/);
    return { path: `/app/threads/${thread.id}`, enter, both: "Your post", read };
  },
  async "archive motto"(_by, _lena, people) {
    const person = await people.signIn({ email: OPERATOR });
    const motto = await person.call(createMotto, { body: { title: "Two pens {year}" } });
    const read = () => person.call(getMotto, one(motto));
    const path = `/app/operator/motto?id=${motto.id}`;
    return { person, path, both: /^Title/, one: /^Description/, read };
  },
};

for (const [name, prepare] of Object.entries<any>(KINDS)) {
  test(`two browsers edit one ${name}`, async ({ people, open }) => {
    const { organiser, students } = await people.newClass(["Lena Müller"]);
    const kind = await prepare(organiser, students[0], people);
    const stored = async () => JSON.stringify(await kind.read());
    const [first, second] = await twoBrowsers(open, kind.person ?? organiser, kind.path);
    for (const page of [first, second]) await kind.enter?.(page);

    await fill(second, kind.both, "Zweite");
    await fill(first, kind.both, "Erste");
    if (kind.one) await fill(first, kind.one, "Allein");
    await tap(first, "Save");
    await expect.poll(stored).toContain("Erste");

    await tap(second, "Save");
    await expect(second.getByRole("alert")).toContainText(/was changed to:.*Erste/);
    expect(await stored()).not.toContain("Zweite");
    await shot(second, `clash-${name}`);
    await tap(second, "Keep mine");
    await tap(second, "Save");
    await expect.poll(stored).toContain("Zweite");
    if (kind.one) expect(await stored()).toContain("Allein");
  });
}

test("colours that two people add both stay", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const { path, read } = await KINDS.item(organiser);
  const [first, second] = await twoBrowsers(open, organiser, path);
  await second.getByRole("checkbox", { name: "Green", exact: true }).click();
  await first.getByRole("checkbox", { name: "Red", exact: true }).click();
  await tap(first, "Save");
  await expect.poll(async () => (await read()).colours).toContain("Red");
  await tap(second, "Save");
  await expect.poll(async () => (await read()).colours).toEqual(["Navy", "Black", "Red", "Green"]);
});

test("questions that two people add to the template both stay", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  await organiser.call(profiles.setTemplate, { body: TEMPLATE });
  const labels = async () =>
    (await organiser.call(profiles.getTemplate)).fields.map((f) => f.label);
  const pages = await twoBrowsers(open, organiser, "/app/profiles/template");
  for (const [at, page] of pages.entries()) {
    await tap(page, "Add question");
    await fill(page, "Question", `Added ${at}`);
    await tap(page, "Done");
  }
  for (const [at, page] of pages.entries()) {
    await tap(page, /^Save/);
    await expect.poll(labels).toContain(`Added ${at}`);
  }
  expect(await labels()).toEqual(["Nickname", "Added 0", "Added 1"]);
});

test("a deadline that another has moved is shown, and can be taken", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const { deadline } = await organiser.call(clothing.setDeadline, {
    body: { deadline: inDays(3) },
  });
  const stored = async () => (await organiser.call(clothing.getRound)).deadline;
  const [first, second] = await twoBrowsers(open, organiser, "/app/clothing/deadline");
  await tap(second, "+ 1 day");
  await tap(first, "+ 1 week");
  await tap(first, "Move the deadline");
  await expect.poll(stored).not.toBe(deadline);
  const moved = await stored();
  await tap(second, "Move the deadline");
  await tap(second, "Use theirs");
  await expect(second.getByRole("button", { name: "Move the deadline" })).toBeDisabled();
  expect(await stored()).toBe(moved);
});

test("an open form follows what was not touched, and sends only what was", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const text = await organiser.call(createText, { body: TEXT });
  const page = await open(organiser, `/app/texts/${text.id}/edit`);
  const edit = (body) => organiser.call(updateText, { ...one(text), body });
  await fill(page, "Title", "Roma");
  await edit({ body: "We flew." });
  await expect(page.getByRole("textbox", { name: /^Text/ })).toHaveValue("We flew.", {
    timeout: 30_000,
  });
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Roma");

  await edit({ title: "Paris" });
  await expect(shown(page, "Paris")).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  await tap(page, "Keep mine");
  const sent = page.waitForRequest((request) => request.method() === "PATCH");
  await tap(page, "Save");
  expect((await sent).postDataJSON()).toEqual({ title: "Roma", seen: { title: "Paris" } });
});

test("a form takes no more while it saves, and keeps its text when its record goes", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const text = await organiser.call(createText, { body: TEXT });
  const page = await open(organiser, `/app/texts/${text.id}/edit`);
  const title = page.getByRole("textbox", { name: "Title" });
  await fill(page, "Title", "Roma");
  const held = new Promise<any>((hold) =>
    page.route(`**/texts/${text.id}`, (route) =>
      route.request().method() === "PATCH" ? hold(route) : route.continue(),
    ),
  );
  await tap(page, "Save");
  const save = await held;
  await title.pressSequentially("!");
  await expect(title).toHaveValue("Roma");

  await organiser.call(deleteText, one(text));
  await save.continue();
  await expect(shown(page, /Copy what you typed/)).toBeVisible();
  await expect(title).toHaveValue("Roma");
  await shot(page, "record-gone");
});
