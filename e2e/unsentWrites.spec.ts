import { sendBroadcast, listBroadcasts } from "@yearbook/common/endpoints/broadcasts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import * as forum from "@yearbook/common/endpoints/forum";
import * as media from "@yearbook/common/endpoints/media";
import { listHandOuts, tickHandOuts } from "@yearbook/common/endpoints/printer";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { scenery } from "../server/src/standIn/demoClass/pictures";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { pickFiles } from "./support/pickFiles";
import { WRITE_KINDS } from "./support/writeKinds";

const FULL_DISK = { status: 507, json: { code: "storage_full", message: "The disk is full." } };

async function classWithThread(people, title = "Cake") {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const params = { id: (await organiser.call(forum.createThread, { body: { title } })).id };
  const posts = async () =>
    (await organiser.call(forum.listPosts, { params })).items.map(({ body }) => body).reverse();
  return { organiser, lena: students[0], params, posts, path: `/app/threads/${params.id}` };
}

async function reply(page, text: string) {
  await fill(page, "Your reply", text);
  await tap(page, "Send");
  await expect(shown(page, text)).toBeVisible();
}

test("two tabs keep each other's waiting posts, which can be edited and discarded", async ({
  people,
  open,
}) => {
  const { lena, posts, path } = await classWithThread(people);
  const first = await open(lena, path);
  const second = await first.context().newPage();
  await second.goto(path);
  for (const tab of [first, second]) await expect(shown(tab, "No posts yet")).toBeVisible();
  await first.context().setOffline(true);
  await reply(first, "Brownies");
  await reply(second, "Mufins");
  await tap(second, "Edit");
  await fill(second, "Your post", "Muffins");
  await tap(second, "Save");
  await reply(first, "Never mind");
  await tap(first, "Discard");
  await first.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(shown(second, "Never mind")).toBeHidden();

  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(tab.getByTestId("post")).toHaveCount(2);
  expect(await posts()).toEqual(["Brownies", "Muffins"]);
});

test("someone who is removed while writing gets the reason and the text", async ({
  people,
  open,
}) => {
  const { organiser, lena } = await classWithThread(people);
  const page = await open(lena, "/app/forum");
  await tap(page, "New thread");
  await fill(page, "Title", "A long letter");
  await organiser.call(removeMember, { params: { userId: lena.userId } });
  await tap(page, /Review$/);
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByText(/not a member/)).toBeVisible();
  await expect(sheet.getByText("A long letter")).toBeVisible();
  await shot(page, "write-removed");
  await expectAccessible(page);
});

test("a title of one long word leaves room for the thread's button", async ({ people, open }) => {
  const { organiser, path } = await classWithThread(
    people,
    `https://example.org/${"a".repeat(70)}`,
  );
  const page = await open(organiser, path);
  await expect(page.getByRole("button", { name: "Delete thread" })).toBeInViewport({ ratio: 1 });
  await shot(page, "thread-long-title");
});

test("a post and an album's name that were changed elsewhere are not overwritten", async ({
  people,
  open,
}) => {
  const { lena, params, posts, path } = await classWithThread(people);
  const post = await lena.call(forum.createPost, { params, body: { body: "Brownies" } });
  const page = await open(lena, path);
  await tap(page, "Edit post: Brownies");
  await fill(page, "Your post", "Mine");
  await lena.call(forum.updatePost, { params: { id: post.id }, body: { body: "From my laptop" } });
  await tap(page, "Save");
  await expect(page.getByRole("dialog").getByText("From my laptop")).toBeVisible();
  expect(await posts()).toEqual(["From my laptop"]);
  await tap(page, /Keep mine/);
  await tap(page, "Save");
  await expect.poll(posts).toEqual(["Mine"]);

  const { id } = await lena.call(media.createAlbum, { body: { name: "Trip" } });
  await page.goto(`/app/albums/${id}`);
  await tap(page, "Rename album");
  await fill(page, "Album name", "Rome");
  await lena.call(media.renameAlbum, { params: { id }, body: { name: "Italy" } });
  await tap(page, "Save");
  await expect(page.getByRole("dialog").getByText("Italy")).toBeVisible();
});

test("a save that fails after its sheet was closed is told", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const { id } = await organiser.call(media.createAlbum, { body: { name: "Trip" } });
  const page = await open(organiser, `/app/albums/${id}`);
  let held;
  await page.route(`**/albums/${id}`, (route) =>
    route.request().method() === "PATCH" && !held ? (held = route) : route.fallback(),
  );
  await tap(page, "Rename album");
  await fill(page, "Album name", "Rome");
  await tap(page, "Save");
  await expect.poll(() => held).toBeTruthy();
  await tap(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
  await held.fulfill(FULL_DISK);
  await tap(page, /Review$/);
  await tap(page, "Try again");
  await expect(page.getByRole("heading", { name: "Rome" })).toBeVisible();
});

test("photos that failed are counted after a reload, and can still be sent", async ({
  people,
  open,
}) => {
  const { organiser } = await people.newClass([]);
  const params = { id: (await organiser.call(media.createAlbum, { body: { name: "Trip" } })).id };
  const page = await open(organiser, "/app/albums");
  let count = 0;
  await page.route("**/photos", (route) =>
    ++count > 3 && count <= 8 ? route.fulfill(FULL_DISK) : route.fallback(),
  );
  await tap(page, /^Trip/);
  const files = Array.from({ length: 8 }, async (_, n) => ({
    ...(await scenery(n)),
    name: `${n}.jpg`,
  }));
  await pickFiles(page, "Add photos", await Promise.all(files));
  await tap(page, "Back");
  await expect(shown(page, "5 photos were not uploaded")).toBeVisible();
  await page.reload();
  await tap(page, /^5 photos were not uploaded/);
  await tap(page, "Try again");
  await expect
    .poll(async () => (await organiser.call(media.getAlbum, { params })).photoCount)
    .toBe(8);
});

test("a broadcast whose reply is lost cannot be sent a second time", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const kind = await WRITE_KINDS.broadcast(organiser);
  const page = await open(organiser, kind.start);
  await page.route("**/broadcasts", async (route) => {
    if (route.request().method() !== sendBroadcast.method) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await kind.write(page);
  await expect(shown(page, "Not confirmed yet")).toBeVisible();
  await expect(page.getByLabel("Subject")).not.toBeEditable();
  await shot(page, "broadcast-unconfirmed");
  await page.unrouteAll({ behavior: "wait" });
  await expect(shown(page, /^Sent to/)).toBeVisible();
  expect((await organiser.call(listBroadcasts)).items).toHaveLength(1);
});

test("an offline tick that is undone leaves a colleague's tick alone", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const kind = await WRITE_KINDS.tick(organiser);
  const page = await open(organiser, kind.start);
  await page.getByRole("radio", { name: "To do" }).click();
  await page.context().setOffline(true);
  await page.getByRole("checkbox").first().dblclick({ delay: 100 });
  await expect(kind.onScreen(page)).toHaveCount(1);
  await tap(page, "Undo");
  await expect(kind.onScreen(page)).toHaveCount(0);

  const [{ id, version }] = (await organiser.call(listHandOuts)).items[0].orders;
  await organiser.call(tickHandOuts, { body: { orders: [{ id, version }], handedOut: true } });
  await page.context().setOffline(false);
  await expect(kind.onScreen(page)).toHaveCount(1);
  await expect(shown(page, /Not saved/)).toBeHidden();
  expect(await kind.saved()).toBe(1);
});

test("a draft that was sent after its screen was left shows offline", async ({ people, open }) => {
  const { organiser } = await people.newClass([]);
  const kind = await WRITE_KINDS.draft(organiser);
  const page = await open(organiser, kind.start);
  await tap(page, /^My profile/);
  await expect(page.getByRole("textbox", { name: "Dream job" })).toBeVisible();
  await page.context().setOffline(true);
  await fill(page, "Dream job", "Pilot");
  await tap(page, "Back");
  await page.context().setOffline(false);
  await expect.poll(kind.saved).toBe(1);
  await page.context().setOffline(true);
  await tap(page, /^My profile/);
  await expect(page.getByRole("textbox", { name: "Dream job" })).toHaveValue("Pilot");
});

test("a profile says that an answer is too long, and that it was deleted", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const { start } = await WRITE_KINDS.draft(organiser);
  const body = { answers: { job: "Pilot" } };
  const { id } = await students[0].call(profiles.saveMyProfile, {
    body: { ...body, status: "submitted" },
  });
  const page = await open(students[0], start);
  await tap(page, /^My profile/);
  await expect(shown(page, "Your class can see it.")).toBeVisible();
  await organiser.call(profiles.deleteProfile, { params: { id } });
  await expect(shown(page, "An organiser has deleted your profile.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Dream job" })).toHaveValue("Pilot");

  await fill(page, "Dream job", "x".repeat(5000));
  await expect(shown(page, /too long|at most/i).first()).toBeVisible();
  await expect(shown(page, "Your changes are not saved yet.")).toBeVisible();
  await shot(page, "profile-deleted-too-long");
  await fill(page, "Dream job", "Pilot");
  await tap(page, /^Submit/);
  await expect(shown(page, "Your class can see it.")).toBeVisible();
  expect(await students[0].call(profiles.getMyProfile)).toMatchObject(body);
});

test("a lost reply to deleting the account still says that it is gone", async ({
  people,
  open,
}) => {
  const { students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/settings/delete-account");
  await page.route("**/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await tap(page, "Delete account");
  await tap(page, "Delete for good");
  await expect(shown(page, "Your account has been deleted")).toBeVisible();
  await expect(shown(page, "You were signed out")).toBeHidden();
});
