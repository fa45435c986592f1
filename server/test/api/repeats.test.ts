import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { createClass, updateMember } from "@yearbook/common/endpoints/classes";
import { decideMotto } from "@yearbook/common/endpoints/classMotto";
import * as ideas from "@yearbook/common/endpoints/ideas";
import * as media from "@yearbook/common/endpoints/media";
import { createMotto } from "@yearbook/common/endpoints/mottos";
import { placeOrder, updateOrder } from "@yearbook/common/endpoints/orders";
import { settleRequest } from "@yearbook/common/endpoints/requests";
import { expect, test } from "vitest";
import { z } from "zod";
import { rereadOf } from "../../src/middleware/reread";
import { keepNewestRequests } from "../../src/models/handledRequests";
import { ROUTES } from "../../src/routes";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { somePhoto } from "../pictures";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const keyed = (key: string, args: any) => ({ ...args, headers: { "idempotency-key": key } });
const arrived = async (caller, key) =>
  (await caller.call(settleRequest, keyed("ignored", { body: { key } }))).arrived;

test("every write that replies with more than counts can read its reply again", () => {
  const isCountOrFlag = (part) => part instanceof z.ZodNumber || part instanceof z.ZodBoolean;
  const unreadable = ROUTES.filter(
    ({ endpoint: { method, access, output, upload }, slow }) =>
      method !== "GET" &&
      access !== "public" &&
      (!slow || upload) &&
      output &&
      !Object.values((output as any).shape).every(isCountOrFlag),
  ).filter((route) => !rereadOf(route, ROUTES));
  // An import's reply is a report on a file, so its repeat is told that it was done.
  expect(unreadable.map(({ endpoint }) => endpoint.path)).toEqual(["/mottos/import"]);
});

test("a repeat gets the first reply while nothing has changed, whatever was written", async () => {
  const { organiser, students } = await openShop(world);
  const album = await organiser.call(media.createAlbum, { body: { name: "Trip" } });
  const idea = await organiser.call(ideas.addIdea, { body: { text: "Liked" } });
  const params = { userId: students[0].userId };
  const writes: any[] = [
    [media.createAlbum, { body: { name: "Ball" } }],
    [media.uploadPhoto, { body: { albumId: album.id }, file: await somePhoto() }],
    [media.uploadDocument, { file: { name: "a.txt", bytes: Buffer.from("Hello") } }],
    [ideas.addIdea, { body: { text: "Gone fishing" } }],
    [ideas.likeIdea, one(idea)],
    [decideMotto, { body: { text: "Gone fishing" } }],
    [updateMember, { params, body: { surname: "Meyer" } }],
    [createClass, { body: { school: "Other", year: 2027, label: "B" } }],
  ];
  for (const [index, [endpoint, args]] of writes.entries()) {
    const first = await organiser.call(endpoint, keyed(`k${index}`, args));
    expect(await organiser.call(endpoint, keyed(`k${index}`, args)), endpoint.path).toEqual(first);
    expect(await arrived(organiser, `k${index}`)).toBe(true);
  }
});

test("an operator's write acts once, and so does deleting one's account", async () => {
  const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
  const body = { title: "Only once", description: "Twice is too much", tags: [], language: "en" };
  const first = await operator.call(createMotto, keyed("motto", { body }));
  expect(await operator.call(createMotto, keyed("motto", { body }))).toEqual(first);
  expect(await arrived(operator, "motto")).toBe(true);
  await operator.call(deleteMe, keyed("bye", {}));
  expect((await operator.refusal(deleteMe, keyed("bye", {}))).status).toBe(401);
});

test("a repeated order gets its first reply, though it was changed since", async () => {
  const { students, choice, totals } = await openShop(world);
  const first = await students[0].call(placeOrder, keyed("tap", { body: choice }));
  await students[0].call(updateOrder, { ...one(first), body: { size: "L", quantity: 2 } });
  expect(await students[0].call(placeOrder, keyed("tap", { body: choice }))).toEqual(first);
  expect(await totals()).toEqual(["2 L Navy"]);
});

test("a merged idea's words do not come back with a repeat", async () => {
  const { organiser } = await openShop(world);
  const add = keyed("idea", { body: { text: "Regretted" } });
  const merged = await organiser.call(ideas.addIdea, add);
  const kept = await organiser.call(ideas.addIdea, { body: { text: "Kept" } });
  await organiser.call(ideas.mergeIdea, { ...one(merged), body: { intoId: kept.id } });
  expect((await organiser.refusal(ideas.addIdea, add)).status).toBe(404);
});

test("an edit of a long text leaves a short row without its words", async () => {
  const { organiser } = await openShop(world);
  const body = { title: "Long", kind: "ownPage", body: "word ".repeat(3999) } as const;
  const text = await organiser.call(media.createText, { body });
  await organiser.call(media.updateText, keyed("edit", { ...one(text), body: {} }));
  const { handledRequests } = await world.dump();
  const own = handledRequests.filter(({ userId }) => userId === organiser.userId);
  expect(own).toMatchObject([{ outcome: `{"id":"${text.id}"}` }]);
});

test("settling withdraws a key that has not arrived, and only the caller's own", async () => {
  const { organiser, students, choice, totals } = await openShop(world);
  const [mia, tom] = students;
  await tom.call(placeOrder, keyed("tap", { body: choice }));
  expect([await arrived(mia, "tap"), await arrived(mia, "tap")]).toEqual([false, false]);
  expect(await arrived(tom, "tap")).toBe(true);
  const late = await mia.refusal(placeOrder, keyed("tap", { body: choice }));
  expect(late).toMatchObject({ status: 409, code: "request_withdrawn" });
  expect(await totals()).toEqual(["1 M Navy"]);

  const album = await organiser.call(media.createAlbum, { body: { name: "Trip" } });
  const upload = keyed("tap", { body: { albumId: album.id }, file: await somePhoto() });
  expect((await mia.refusal(media.uploadPhoto, upload)).code).toBe("request_withdrawn");

  await mia.refusal(placeOrder, keyed("refused", { body: { ...choice, size: "Huge" } }));
  expect(await arrived(mia, "refused")).toBe(false);
});

test("a request that races its settling took effect exactly if it is said to have", async () => {
  const { students, choice } = await openShop(world);
  for (let round = 0; round < 12; round++) {
    const student = students[round % 3];
    const [reply, said] = await Promise.all([
      student.send(placeOrder, keyed(`race${round}`, { body: choice })),
      new Promise((go) => setTimeout(go, round)).then(() => arrived(student, `race${round}`)),
    ]);
    expect(reply.status).toBe(said ? 201 : 409);
  }
});

test("trimming a person's keys keeps their newest, and everyone else's", async () => {
  const { students, choice } = await openShop(world);
  const [mia, tom] = students;
  await tom.call(placeOrder, keyed("a", { body: choice }));
  for (const key of "abc") {
    await world.advance(1000);
    await mia.call(placeOrder, keyed(key, { body: choice }));
  }
  await world.services.database.write((db) => keepNewestRequests(db, mia.userId, 2));
  const keys = [arrived(mia, "a"), arrived(mia, "b"), arrived(mia, "c"), arrived(tom, "a")];
  expect(await Promise.all(keys)).toEqual([false, true, true, true]);
});
