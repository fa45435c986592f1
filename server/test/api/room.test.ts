import { createClass } from "@yearbook/common/endpoints/classes";
import * as forum from "@yearbook/common/endpoints/forum";
import * as media from "@yearbook/common/endpoints/media";
import { cancelOrder, placeOrder, updateOrder } from "@yearbook/common/endpoints/orders";
import { createPoll, updatePoll } from "@yearbook/common/endpoints/polls";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { createQuote, likeQuote, unlikeQuote } from "@yearbook/common/endpoints/quotes";
import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { expect, onTestFinished, test, vi } from "vitest";
import { somePhoto } from "../pictures";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

// The real limits would take minutes to reach.
const lowered = vi.hoisted(() => async (load, group, limits) => ({
  [group]: { ...(await load())[group], ...limits },
}));
vi.mock("@yearbook/common/limits/forum", (load) =>
  lowered(load, "FORUM_LIMITS", {
    threadsPerMember: 2,
    threadsPerClass: 3,
    postsPerMember: 2,
    postsPerClass: 3,
  }),
);
vi.mock("@yearbook/common/limits/profiles", (load) =>
  lowered(load, "PROFILE_LIMITS", { commentsPerMember: 2, commentsPerClass: 3 }),
);
vi.mock("@yearbook/common/limits/general", (load) =>
  lowered(load, "GENERAL_LIMITS", { likesPerClass: 2 }),
);

vi.mock("@yearbook/common/limits/clothing", (load) =>
  lowered(load, "CLOTHING_LIMITS", { ordersPerPerson: 5, ordersPerClass: 6 }),
);

const world = await startWorld();

async function threePeople() {
  const { organiser, students } = await world.people.newClass(["Mia Kurz", "Tom Lang"]);
  return [organiser, ...students];
}

/** Mia may write two, and Tom the third and last. Gives the two refusals. */
async function refusalsOf(mia, tom, endpoint, args) {
  await mia.call(endpoint, args);
  await mia.call(endpoint, args);
  const own = await mia.refusal(endpoint, args);
  await tom.call(endpoint, args);
  return [own, await tom.refusal(endpoint, args)].map(({ status, code }) => `${status} ${code}`);
}

test("orders end at a person's limit and the class's, which shuts no classmate out", async () => {
  const { organiser, students, choice, order } = await openShop(world);
  const [mia, tom] = students;
  const refusal = async (by, body = {}) =>
    (await by.refusal(placeOrder, { body: { ...choice, ...body } })).code;
  const own = [];
  while (own.length < 5) own.push(await order(mia));
  await mia.call(cancelOrder, one(own[0]));
  expect(await refusal(mia)).toBe("too_many_orders");
  expect(await refusal(organiser, { userId: mia.userId })).toBe("too_many_orders");
  await mia.call(updateOrder, { ...one(own[1]), body: { quantity: 2 } });

  for (let count = 0; count < 2; count++) await order(tom);
  expect(await refusal(tom)).toBe("too_many_class_orders");
  const guest = { firstName: "Gus", surname: "Gast" };
  expect(await refusal(organiser, { guest })).toBe("too_many_class_orders");
  await order(students[2]);
});

test("threads and posts end at a member's share and at the class's", async () => {
  const [organiser, mia, tom] = await threePeople();
  expect(await refusalsOf(mia, tom, forum.createThread, { body: { title: "Hi" } })).toEqual([
    "409 too_many_own_threads",
    "409 too_many_threads",
  ]);
  const [first, second] = (await mia.call(forum.listThreads)).items;
  const post = { ...one(first), body: { body: "Hello" } };
  expect(await refusalsOf(mia, tom, forum.createPost, post)).toEqual([
    "409 too_many_own_posts",
    "409 too_many_posts",
  ]);
  const { message } = await tom.refusal(forum.createPost, post);
  expect(message).toContain(`at most ${FORUM_LIMITS.postsPerClass} posts`);
  await organiser.call(forum.deleteThread, one(first));
  await mia.call(forum.createPost, { ...post, ...one(second) });
});

test("comments end likewise, and a profile's answers at their total length", async () => {
  const [organiser, mia, tom] = await threePeople();
  const fields = [..."abcdefghijk"].map((key) => ({ key, label: key, type: "long" as const }));
  await organiser.call(profiles.setTemplate, { body: { fields, photoSlots: 1 } });
  const full = "x".repeat(PROFILE_LIMITS.longAnswerLength);
  const answers = Object.fromEntries(fields.slice(1).map(({ key }) => [key, full]));
  const save = (body) => [profiles.saveMyProfile, { body }] as const;
  const profile: any = await organiser.call(...save({ answers, status: "submitted" }));
  expect((await organiser.refusal(...save({ answers: { a: "!" } }))).code).toBe("profile_too_long");
  await organiser.call(...save({ answers: { a: "!", b: "" } }));

  const comment = { ...one(profile), body: { text: "Bye" } };
  expect(await refusalsOf(mia, tom, profiles.createComment, comment)).toEqual([
    "409 too_many_own_comments",
    "409 too_many_class_comments",
  ]);
});

test("a like past the class's limit is refused; repeating or taking one back is not", async () => {
  const [organiser, mia, tom] = await threePeople();
  const quote = one(await mia.call(createQuote, { body: { text: "Oh", speaker: "Ek" } }));
  for (const person of [mia, tom, tom]) await person.call(likeQuote, quote);
  expect((await organiser.refusal(likeQuote, quote)).code).toBe("too_many_likes");
  await mia.call(unlikeQuote, quote);
  expect((await organiser.call(likeQuote, quote)).likeCount).toBe(GENERAL_LIMITS.likesPerClass);
});

test("the questions of all polls count together", async () => {
  const [organiser] = await threePeople();
  const poll = (length) => ({
    body: { title: "Who", questions: Array.from({ length }, (_, n) => ({ text: `Q${n}` })) },
  });
  const { questions, questionsPerClass } = POLL_LIMITS;
  for (let left = questionsPerClass - questions; left > 0; left -= questions) {
    await organiser.call(createPoll, poll(questions));
  }
  await organiser.call(createPoll, poll(questions - 1));
  expect((await organiser.refusal(createPoll, poll(2))).code).toBe("too_many_questions");
  const last = one(await organiser.call(createPoll, poll(1)));
  expect((await organiser.refusal(updatePoll, { ...last, ...poll(2) })).status).toBe(409);
});

test("uploads end at the operator's bytes, for a class and for a person in several", async () => {
  const { settings } = world.services;
  const usual = settings.classStorageBytes;
  onTestFinished(() => void (settings.classStorageBytes = usual));
  settings.classStorageBytes = 3072;
  const [organiser, mia] = await threePeople();
  const text = (length, classId = mia.classId) => ({
    body: { classId },
    file: { name: "a.txt", bytes: Buffer.alloc(length, "a") },
  });
  const { id } = await mia.call(media.uploadDocument, text(3000));
  const full = await organiser.refusal(media.uploadDocument, text(73));
  expect(full).toMatchObject({ status: 409, code: "class_storage_full" });
  expect(full.message).toContain("3 kB");
  const album = await organiser.call(media.createAlbum, { body: { name: "Trip" } });
  const photo = { body: { albumId: album.id }, file: await somePhoto() };
  expect((await organiser.refusal(media.uploadPhoto, photo)).code).toBe("class_storage_full");
  await organiser.call(media.uploadDocument, text(72));

  const own = await mia.call(createClass, { body: { school: "Mine", year: 2027, label: "B" } });
  expect((await mia.refusal(media.uploadDocument, text(73, own.id))).code).toBe("own_storage_full");

  settings.classStorageBytes = 1024;
  expect(await mia.download(media.getDocumentFile, one({ id }))).toHaveLength(3000);
});
