import { deleteMe, getMe } from "@yearbook/common/endpoints/accounts";
import { getInvitation, listMembers } from "@yearbook/common/endpoints/classes";
import * as forum from "@yearbook/common/endpoints/forum";
import * as media from "@yearbook/common/endpoints/media";
import { deletePoll, getPoll } from "@yearbook/common/endpoints/polls";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import { DAY, MINUTE } from "@yearbook/common/rules/durations";
import { describe, expect, test, vi } from "vitest";
import { newId } from "../../src/adapters/ids";
import { createLogger } from "../../src/adapters/log";
import { insertMany } from "../../src/models/database/insertMany";
import { openPoll } from "../polls";
import { one } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const MANY = 1600;

const store = (table, count: number, row: (at: number) => object) =>
  world.services.database.write((db) =>
    insertMany(db, table, Array.from({ length: count }, (_, at) => row(at)) as any),
  );
const stored = (table, scope: object): Promise<any[]> =>
  world.db
    .selectFrom(table)
    .selectAll()
    .where((row: any) => row.and(scope))
    .execute();

/** A class in which Mia has filled a thread and an album. */
async function crowded() {
  const { organiser, students, classId } = await world.people.newClass(["Mia Kurz", "Tom Lang"]);
  const [mia, tom] = students;
  const thread = await mia.call(forum.createThread, { body: { title: "Long" } });
  const album = await mia.call(media.createAlbum, { body: { name: "Trip" } });
  const post = { classId, threadId: thread.id, authorId: mia.userId, body: "Hi", deleted: 0 };
  await store("posts", MANY, () => ({ id: newId(), ...post, createdAt: world.now() }));
  const photo = { classId, albumId: album.id, uploaderId: mia.userId, format: "jpeg" };
  await store("photos", MANY, (at) => {
    const size = { byteSize: 1, width: 1, height: 1 };
    return { id: newId(), ...photo, ...size, storageKey: `${classId}/${at}` };
  });
  const removals = async () =>
    (await stored("outbox", { kind: "removeFile" })).filter(({ target }) =>
      target.startsWith(classId),
    ).length;
  return { organiser, mia, tom, classId, thread, album, removals };
}

async function transactionsOf(work: () => Promise<unknown>) {
  const spy = vi.spyOn(world.services.database, "write");
  await work();
  const { length } = spy.mock.calls;
  spy.mockRestore();
  return length;
}

// A cluster writes in other processes, where this one cannot count.
const inSteps = process.env.ON_CLUSTER ? 0 : 4;

test("a long thread and a full album go whole, in several transactions", async () => {
  const { mia, classId, thread, album, removals } = await crowded();
  const steps = await transactionsOf(() => mia.call(forum.deleteThread, one(thread)));
  expect(steps).toBeGreaterThanOrEqual(inSteps);
  await mia.call(media.deleteAlbum, one(album));
  expect([await stored("posts", { classId }), await stored("photos", { classId })]).toEqual([
    [],
    [],
  ]);
  expect(await removals()).toBe(3 * MANY);
});

test("a deletion that is refused or was withdrawn deletes nothing", async () => {
  const { organiser, mia, tom, classId, thread, album } = await crowded();
  await tom.refusal(forum.deleteThread, one(thread));
  await tom.refusal(media.deleteAlbum, one(album));
  await mia.call(settleRequest, { body: { key: "late" } });
  await mia.refusal(forum.deleteThread, { ...one(thread), headers: { "idempotency-key": "late" } });

  await world.services.database.write((db) =>
    db
      .updateTable("photos")
      .set({ uploaderId: organiser.userId })
      .where("classId", "=", classId)
      .execute(),
  );
  const body = { successors: [{ classId, userId: "nobody" }] };
  expect((await organiser.refusal(deleteMe, { body })).code).toBe("unknown_member");
  expect(await stored("posts", { classId })).toHaveLength(MANY);
  expect(await stored("photos", { classId })).toHaveLength(MANY);
});

test("a large account goes in steps and leaves its posts; its class goes with the last", async () => {
  const { organiser, mia, tom, classId, removals } = await crowded();
  expect(await transactionsOf(() => mia.call(deleteMe))).toBeGreaterThanOrEqual(inSteps);
  expect((await mia.refusal(getMe)).status).toBe(401);
  expect(await removals()).toBe(3 * MANY);
  await tom.call(deleteMe);
  const posts = await stored("posts", { classId });
  expect(posts.map(({ authorId }) => authorId)).toEqual(Array(MANY).fill(null));

  expect(await transactionsOf(() => organiser.call(deleteMe))).toBeGreaterThanOrEqual(inSteps);
  expect(await stored("posts", { classId })).toEqual([]);
});

/** Runs `work` on a server whose database goes away after one transaction. */
async function stoppingAfterOneStep(work: () => Promise<unknown>) {
  const { database, log } = world.services;
  const write = database.write.bind(database);
  const spies = [
    vi.spyOn(database, "write").mockImplementationOnce(write).mockRejectedValue(new Error("Stop")),
    vi.spyOn(log, "child").mockReturnValue(createLogger("silent") as any),
  ];
  await expect(work()).rejects.toThrow("server_fault");
  for (const spy of spies) spy.mockRestore();
}

const restart = () => world.advance(MINUTE).then(world.runJobs);

describe.skipIf(process.env.ON_CLUSTER)("in one process", () => {
  test("a deletion that was cut off finishes by itself, whatever happened meanwhile", async () => {
    const { mia, tom, classId, thread, album, removals } = await crowded();
    const headers = { "idempotency-key": "cut off" };
    await stoppingAfterOneStep(() => mia.call(forum.deleteThread, { ...one(thread), headers }));
    await stoppingAfterOneStep(() => mia.call(media.deleteAlbum, one(album)));
    expect(await removals()).toBeLessThan(3 * MANY);
    await tom.call(forum.createPost, { ...one(thread), body: { body: "Still here?" } });
    expect(await mia.call(settleRequest, { body: { key: "cut off" } })).toEqual({ arrived: true });

    const removed = vi.spyOn(world.services.files, "remove");
    await restart();
    for (const table of ["threads", "posts", "albums", "photos", "deletions"]) {
      expect(await stored(table, { classId }), table).toEqual([]);
    }
    expect(removed.mock.calls.filter(([key]) => key.startsWith(classId))).toHaveLength(3 * MANY);
    removed.mockRestore();
  });

  test("nobody gets into an account or class that is half gone", async () => {
    const { organiser, mia, tom, classId } = await crowded();
    const [{ inviteCode }] = await stored("classes", { id: classId });
    await stoppingAfterOneStep(() => mia.call(deleteMe));
    expect((await mia.refusal(getMe)).status).toBe(401);
    expect((await tom.call(listMembers)).items).toHaveLength(2);
    const again = await world.people.signIn({ email: mia.email });
    expect(again.userId).not.toBe(mia.userId);

    await tom.call(deleteMe);
    await stoppingAfterOneStep(() => organiser.call(deleteMe));
    expect((await again.refusal(getInvitation, { params: { code: inviteCode } })).status).toBe(404);

    await restart();
    const everything = JSON.stringify(await world.dump());
    for (const id of [classId, mia.userId, organiser.userId]) expect(everything).not.toContain(id);
    expect((await again.call(getMe)).email).toBe(mia.email);
  });

  test("tables that are each smaller than a step do not go in one transaction", async () => {
    const { organiser, classId } = await world.people.newClass([]);
    const thread = await organiser.call(forum.createThread, { body: { title: "Short" } });
    const made = () => ({ id: newId(), classId, createdAt: world.now() });
    await store("posts", 450, () => ({ ...made(), threadId: thread.id, body: "Hi", deleted: 0 }));
    await store("quotes", 450, () => ({ ...made(), text: "Hi", speaker: "Me" }));
    expect(await transactionsOf(() => organiser.call(deleteMe))).toBeGreaterThan(1);
  });

  test("an ordinary account and its class go in one transaction", async () => {
    const { organiser } = await world.people.newClass([]);
    await organiser.call(forum.createThread, { body: { title: "Short", body: "Hi" } });
    expect(await transactionsOf(() => organiser.call(deleteMe))).toBe(1);
  });
});

test("a large poll is closed at once, counts the same throughout, and ends up scrambled", async () => {
  const { organiser, students } = await world.people.newClass(["Mia Kurz", "Tom Lang"]);
  const [poll, discarded] = [await openPoll(organiser), await openPoll(organiser)];
  for (const { id: pollId, questions } of [poll, discarded]) {
    await store("votes", 12_000, (at) => ({
      pollId,
      voterHash: `voter${at >> 1}`,
      questionId: questions[at % 2].id,
      choiceId: students[at % 3 ? 0 : 1].userId,
    }));
  }
  const voters = Array.from({ length: 5000 }, () => newId());
  const person = { firstName: "A", surname: "B", language: "en", createdAt: world.now() };
  await store("users", voters.length, (at) => ({ id: voters[at], email: voters[at], ...person }));
  await store("voterReceipts", voters.length, (at) => ({ pollId: poll.id, userId: voters[at] }));
  const ranking = ["1. Mia Kurz: 4000", "2. Tom Lang: 2000"];
  expect((await poll.close()).status).toBe("closed");
  expect((await students[0].refusal(deletePoll, poll)).status).toBe(403);
  await expect(poll.vote(organiser, students[0])).rejects.toThrow("poll_closed");
  expect([await poll.ranking(0), await poll.ranking(1)]).toEqual([ranking, ranking]);
  expect(await stored("votes", { pollId: poll.id })).toHaveLength(6002);

  await world.runJobs();
  expect([await poll.ranking(0), await poll.ranking(1)]).toEqual([ranking, ranking]);
  const votes = await stored("votes", { pollId: poll.id });
  expect(votes).toHaveLength(4);
  expect(JSON.stringify(votes)).not.toMatch(/"voter\d/);
  expect(await stored("polls", { id: poll.id })).toMatchObject([{ secretFingerprint: null }]);
  expect((await organiser.call(getPoll, poll)).status).toBe("closed");

  await organiser.call(deletePoll, discarded);
  expect(await stored("votes", { pollId: discarded.id })).toEqual([]);
});

test("the clean-up deletes all that has expired, however much, and nothing else", async () => {
  const { organiser } = await world.people.newClass([]);
  const { userId } = organiser;
  await store("handledRequests", MANY + 1, (at) => ({
    userId,
    keyHash: `key${at}`,
    createdAt: world.in(at ? -31 * DAY : -29 * DAY),
  }));
  await world.runJobs();
  expect(await stored("handledRequests", { userId })).toMatchObject([{ keyHash: "key0" }]);
});
