import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import * as api from "@yearbook/common/endpoints/forum";
import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();

async function classWithThread() {
  const { organiser, students } = await world.people.newClass(["Mia Klein", "Tom Lang"]);
  const [mia, tom] = students;
  const thread = await mia.call(api.createThread, { body: { title: "Prom", body: "Where?" } });
  const params = { id: thread.id };
  const reply = (who, body: string, key?: string) =>
    who.call(api.createPost, {
      params,
      body: { body },
      headers: key && { "idempotency-key": key },
    });
  const posts = async () => (await organiser.call(api.listPosts, { params })).items;
  return { organiser, mia, tom, thread, params, reply, posts };
}

const storedAnywhere = async (text: string) => JSON.stringify(await world.dump()).includes(text);

test("a reply brings its thread to the top", async () => {
  const { mia, tom, reply, posts } = await classWithThread();
  await tom.call(api.createThread, { body: { title: "Cake" } });
  expect((await mia.call(api.listThreads)).items[0]).toMatchObject({ title: "Cake", postCount: 0 });
  await reply(tom, " Boathouse\r\nplease ");
  expect((await mia.call(api.listThreads)).items).toMatchObject([
    { title: "Prom", authorName: "Mia Klein", postCount: 2 },
    { title: "Cake" },
  ]);
  expect(await posts()).toMatchObject([
    { body: "Boathouse\nplease", authorName: "Tom Lang" },
    { body: "Where?", authorName: "Mia Klein" },
  ]);
});

test("pages neither repeat nor skip when something is added between them", async () => {
  const { mia, params, reply } = await classWithThread();
  for (let n = 1; n <= FORUM_LIMITS.postsPerPage; n++) await reply(mia, `Post ${n}`);
  const newest = await mia.call(api.listPosts, { params });
  await reply(mia, "Meanwhile");
  const rest = await mia.call(api.listPosts, { params, query: { before: newest.next! } });
  expect(newest.items.at(-1)!.body).toBe("Post 1");
  expect(rest).toMatchObject({ items: [{ body: "Where?" }], next: null });

  for (let n = 1; n <= FORUM_LIMITS.threadsPerPage; n++) {
    await mia.call(api.createThread, { body: { title: `Thread ${n}` } });
  }
  const { next } = await mia.call(api.listThreads);
  const older = await mia.call(api.listThreads, { query: { before: next! } });
  expect(older).toMatchObject({ items: [{ title: "Prom" }], next: null });
});

test("only the author edits a post; the author or an organiser deletes it", async () => {
  const { organiser, mia, tom, reply, posts } = await classWithThread();
  const params = { id: (await reply(tom, "Town hal")).id };
  const edit = { params, body: { body: "Town hall" } };
  for (const other of [mia, organiser]) {
    expect((await other.refusal(api.updatePost, edit)).code).toBe("not_yours");
  }
  expect(await tom.call(api.updatePost, edit)).toMatchObject({ editedAt: expect.any(String) });
  expect((await mia.refusal(api.deletePost, { params })).code).toBe("not_yours");
  await organiser.call(api.deletePost, { params });
  expect((await tom.refusal(api.updatePost, edit)).status).toBe(404);
  await mia.call(api.deletePost, { params: { id: (await posts())[1]!.id } });
  const gone = { deleted: true, body: "", authorName: null };
  expect(await posts()).toMatchObject([gone, gone]);
  expect((await mia.call(api.listThreads)).items).toMatchObject([{ postCount: 0 }]);
});

test("a post that is resent while the connection flaps appears once", async () => {
  const { tom, reply, posts } = await classWithThread();
  for (const fault of ["offline", "lostReply", "lostReply"] as const) {
    world.faults.force(fault, { endpoint: api.createPost });
    await expect(reply(tom, "Once", "flap")).rejects.toThrow();
  }
  await Promise.all([reply(tom, "Once", "flap"), reply(tom, "Once", "flap")]);
  expect((await posts()).map(({ body }) => body)).toEqual(["Once", "Where?"]);
});

test("words that were taken back are stored nowhere, and a late repeat brings none back", async () => {
  const { organiser, tom, reply, posts } = await classWithThread();
  const params = { id: (await reply(tom, "first-words", "late")).id };
  await tom.call(api.updatePost, { params, body: { body: "second-words" } });
  expect(await storedAnywhere("first-words")).toBe(false);
  await organiser.call(api.deletePost, { params });
  expect(await storedAnywhere("second-words")).toBe(false);
  expect(await reply(tom, "first-words", "late")).toMatchObject({ ...params, deleted: true });
  expect(await posts()).toHaveLength(2);

  const start = { body: { title: "rude-title" }, headers: { "idempotency-key": "start" } };
  const thread = { params: { id: (await tom.call(api.createThread, start)).id } };
  const headers = { "idempotency-key": "more" };
  await tom.call(api.createPost, { ...thread, body: { body: "rude-post" }, headers });
  await organiser.call(api.deleteThread, thread);
  expect((await tom.refusal(api.createThread, start)).status).toBe(404);
  expect(await storedAnywhere("rude-")).toBe(false);
});

test("an author cannot delete a thread from under other people's replies", async () => {
  const { mia, tom, params, reply } = await classWithThread();
  const answer = await reply(tom, "Here");
  expect((await tom.refusal(api.deleteThread, { params })).code).toBe("not_yours");
  expect((await mia.refusal(api.deleteThread, { params })).code).toBe("thread_has_replies");
  await tom.call(api.deletePost, { params: { id: answer.id } });
  await mia.call(api.deleteThread, { params });
  expect((await tom.refusal(api.createPost, { params, body: { body: "Hi" } })).status).toBe(404);
});

test("an over-long post is refused with its limit", async () => {
  const { tom, params } = await classWithThread();
  const body = { body: "x".repeat(FORUM_LIMITS.postLength + 1) };
  expect((await tom.refusal(api.createPost, { params, body })).message).toMatch(/body.*4000/);
});

test("a removed member's posts keep their name; a deleted account's lose it", async () => {
  const { organiser, mia, tom, params, reply, posts } = await classWithThread();
  await reply(tom, "Bye");
  await organiser.call(removeMember, { params: { userId: tom.userId } });
  await mia.call(deleteMe);
  expect(await posts()).toMatchObject([
    { body: "Bye", authorName: "Tom Lang" },
    { body: "Where?", authorId: null, authorName: null },
  ]);
  expect(await organiser.call(api.getThread, { params })).toMatchObject({ authorName: null });
});
