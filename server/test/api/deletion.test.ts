import { randomUUID } from "node:crypto";
import * as accounts from "@yearbook/common/endpoints/accounts";
import { blockMember } from "@yearbook/common/endpoints/blocks";
import * as broadcasts from "@yearbook/common/endpoints/broadcasts";
import * as classes from "@yearbook/common/endpoints/classes";
import * as clothing from "@yearbook/common/endpoints/clothing";
import { createExportLink } from "@yearbook/common/endpoints/exports";
import * as forum from "@yearbook/common/endpoints/forum";
import * as ideas from "@yearbook/common/endpoints/ideas";
import * as media from "@yearbook/common/endpoints/media";
import * as orders from "@yearbook/common/endpoints/orders";
import {
  createPoll,
  deletePoll,
  getPollResults,
  updatePoll,
} from "@yearbook/common/endpoints/polls";
import * as printer from "@yearbook/common/endpoints/printer";
import * as profiles from "@yearbook/common/endpoints/profiles";
import * as quotes from "@yearbook/common/endpoints/quotes";
import { uploadPrintPicture } from "@yearbook/common/endpoints/prints";
import { createReport } from "@yearbook/common/endpoints/reports";
import * as samples from "@yearbook/common/endpoints/samples";
import { DAY } from "@yearbook/common/rules/durations";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { isPostgres } from "../../src/models/database/database";
import { Caller } from "../../src/standIn/caller";
import { fillDemoClass } from "../../src/standIn/demoClass";
import { somePhoto } from "../pictures";
import { openPoll } from "../polls";
import { HOODIE, one } from "../shop";
import { startWorld } from "../world";

// As in the app, every write carries a key, which the server remembers.
const { send } = Caller.prototype;
vi.spyOn(Caller.prototype, "send").mockImplementation(function (this: Caller, endpoint, args) {
  const headers = { "idempotency-key": randomUUID(), ...args?.headers };
  return send.call(this, endpoint, { ...args, headers });
});

const world = await startWorld();
const { classId, organiser, student, classmates } = await fillDemoClass(world);
const { inviteCode } = await organiser.call(classes.getClass);

const tablesHolding = (dump: object, text: string) =>
  Object.entries(dump).flatMap(([name, rows]) => (JSON.stringify(rows).includes(text) ? name : []));

const { rows: USER_COLUMNS } = await (
  isPostgres(world.db)
    ? sql<any>`select relname as "table", attname as "column" from pg_constraint
        join pg_class on pg_class.oid = conrelid
        join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where confrelid = 'users'::regclass`
    : sql<any>`select name as "table", "from" as "column"
        from sqlite_schema, pragma_foreign_key_list(name) as link where link."table" = 'users'`
).execute(world.db);

/** Does everything that a person can. All that should go with them holds the word "Xaver". */
async function useEverything(leaver: Caller) {
  await leaver.call(accounts.requestAddressCode, { body: { email: "moving@example.org" } });
  const { userId } = leaver;
  const promotion = { role: "organiser", surname: "Xaver-Huber" } as const;
  await organiser.call(classes.updateMember, { params: { userId }, body: promotion });
  await leaver.call(broadcasts.registerPushToken, { body: { pushToken: "Xaver:phone" } });

  await leaver.call(clothing.setDeadline, { body: { deadline: world.in(9 * DAY) } });
  const item = await leaver.call(clothing.createItem, { body: HOODIE });
  const choice = { itemId: item.id, size: "M", colour: "Navy", quantity: 1 };
  const order = await leaver.call(orders.placeOrder, { body: choice });
  await leaver.call(orders.placeOrder, { body: { ...choice, userId: student.userId } });
  await organiser.call(orders.placeOrder, { body: { ...choice, userId } });
  await leaver.call(orders.updateParticipation, {
    body: { backPrintName: "Xaverl", notOrdering: false },
  });
  await leaver.call(printer.updatePrinterDetails, { body: { contact: "Xaver, 0170 1" } });
  await organiser.call(printer.updatePrinterDetails, { body: { note: "Two boxes" } });
  await leaver.call(uploadPrintPicture, { file: await somePhoto() });
  await leaver.call(clothing.closeRound);
  await leaver.download(printer.createPrinterSheet);
  await leaver.call(printer.tickHandOuts, { body: { orders: [order], handedOut: true } });
  await leaver.call(createExportLink, { body: { kinds: ["orders"] } });

  const fields = [{ key: "home", label: "Home", type: "short" as const }];
  await leaver.call(profiles.setTemplate, { body: { fields, photoSlots: 1 } });
  const filled = { answers: { home: "Xaverhof" }, status: "submitted" as const };
  const profile = await leaver.call(profiles.saveMyProfile, { body: filled });
  await leaver.call(profiles.uploadProfilePhoto, { file: await somePhoto() });
  await student.call(profiles.createComment, {
    ...one(profile as any),
    body: { text: "Bye Xaver" },
  });
  const { items } = await leaver.call(profiles.listProfiles);
  const classmate = items.find((card) => card.userId !== userId)!;
  await leaver.call(profiles.createComment, { ...one(classmate), body: { text: "Yours, Xaver" } });

  const album = await leaver.call(media.createAlbum, { body: { name: "Trip" } });
  await leaver.call(media.uploadPhoto, { body: { albumId: album.id }, file: await somePhoto() });
  await organiser.call(media.renameAlbum, { ...one(album), body: { name: "Rome" } });
  const file = { name: "Xaver.txt", bytes: Buffer.from("By Xaver") };
  await leaver.call(media.uploadDocument, { file });
  const { id: fileId } = await leaver.call(media.uploadDocument, { file });
  await leaver.call(media.createText, { body: { title: "Art", kind: "ownPage", fileId } });

  const idea = await leaver.call(ideas.addIdea, { body: { text: "Gone fishing" } });
  await leaver.call(ideas.likeIdea, one(idea));
  await student.call(ideas.addIdea, { body: { text: "gone fishing" } });
  const quote = await leaver.call(quotes.createQuote, { body: { text: "Oh", speaker: "Mr Ek" } });
  await leaver.call(quotes.likeQuote, one(quote));
  const thread = await leaver.call(forum.createThread, { body: { title: "Party", body: "When?" } });
  await student.call(forum.createPost, { ...one(thread), body: { body: "Ask Quirin" } });
  await student.call(quotes.createQuote, { body: { text: "Late again", speaker: "Quirin" } });
  for (const [by, { userId: subjectId }, note] of [
    [leaver, student, "Rude"],
    [student, leaver, "Xaver is rude"],
  ] as const) {
    await by.call(createReport, { body: { kind: "person", subjectId, note } });
  }
  await leaver.call(blockMember, { params: { userId: classmate.userId } });
  await organiser.call(blockMember, { params: { userId } });
  const poll = await openPoll(leaver);
  await poll.vote(leaver, student);
  await poll.vote(student, leaver);

  for (const sample of (await leaver.call(samples.listSamples)).items) {
    if (sample.status === "requested") await leaver.call(samples.withdrawSample, one(sample));
  }
  await leaver.call(samples.requestSample, { body: { line: "eco", address: "Xaverweg 1" } });
  await leaver.call(broadcasts.sendBroadcast, { body: { subject: "Photo", body: "Friday" } });
  await leaver.call(accounts.requestCode, { body: { email: leaver.email } });
  return { poll, thread };
}

test("a deleted account leaves no identity field, file or queued mail in any table", async () => {
  const filesBefore = [...world.files.keys()];
  const person = { name: "Quirin Xavermann", email: "xaver@example.org" };
  const leaver = await world.people.signIn(person, inviteCode);
  const { poll, thread } = await useEverything(leaver);
  const before = await world.dump();
  expect(USER_COLUMNS.length).toBeGreaterThan(20);
  expect(
    USER_COLUMNS.filter(({ table, column }) =>
      before[table].every((row) => row[column] !== leaver.userId),
    ),
    "useEverything must fill these too",
  ).toEqual([]);

  await leaver.call(accounts.deleteMe);
  const after = await world.dump();
  expect(tablesHolding(after, "Xaver")).toEqual([]);
  expect(tablesHolding(after, leaver.email)).toEqual([]);
  // A classmate's vote stays, for an id that leads nowhere.
  expect(tablesHolding(after, leaver.userId)).toEqual(["votes"]);
  expect(tablesHolding(after, "Quirin").sort()).toEqual(["posts", "quotes"]);

  world.mails.length = world.pushes.length = 0;
  await world.runJobs();
  expect(world.mails.length).toBeGreaterThan(0);
  expect(JSON.stringify([world.mails, world.pushes])).not.toMatch(/xaver|quirin/i);
  expect([...world.files.keys()].sort()).toEqual(filesBefore.sort());

  expect((await student.call(forum.listPosts, one(thread))).items).toMatchObject([
    { body: "Ask Quirin", authorId: student.userId },
    { body: "When?", authorId: null, authorName: null },
  ]);
  await organiser.call(updatePoll, { ...one(poll), body: { status: "closed" } });
  expect((await organiser.call(getPollResults, one(poll))).questions[0].ranking).toMatchObject([
    { userId: student.userId, count: 1 },
  ]);
});

test("what is deleted is stored nowhere, and a late repeat does not bring it back", async () => {
  const profile = (await organiser.call(profiles.listProfiles)).items.find(
    ({ userId }) => userId !== organiser.userId,
  )!;
  const word = "Regretted";
  const cases: any[] = [
    [profiles.createComment, profiles.deleteComment, { text: word }],
    [media.createText, media.deleteText, { title: "Art", kind: "ownPage", body: word }],
    [ideas.addIdea, ideas.deleteIdea, { text: word }],
    [samples.requestSample, samples.withdrawSample, { line: "eco", address: word }],
    [media.createAlbum, media.deleteAlbum, { name: word }],
    [createPoll, deletePoll, { title: word, questions: [{ text: word }] }],
    [clothing.createItem, clothing.deleteItem, { ...HOODIE, name: word }],
    [quotes.createQuote, quotes.deleteQuote, { text: word, speaker: "X" }],
    [forum.createThread, forum.deleteThread, { title: word, body: word }],
  ];
  for (const [create, remove, body] of cases) {
    const request = { ...one(profile), body, headers: { "idempotency-key": create.path } };
    await organiser.call(remove, one(await organiser.call(create, request)));
    expect((await organiser.refusal(create, request)).status).toBe(404);
    expect(tablesHolding(await world.dump(), word), create.path).toEqual([]);
  }
});

test("a class goes whole with its last member, though removed ones keep their accounts", async () => {
  await organiser.call(broadcasts.sendBroadcast, { body: { subject: "Bye", body: "Take care" } });
  for (const { userId } of [student, ...classmates]) {
    await organiser.call(classes.removeMember, { params: { userId } });
  }
  await organiser.call(accounts.deleteMe);
  world.mails.length = 0;
  await world.runJobs();

  const dump = await world.dump();
  expect(
    Object.keys(dump)
      .filter((table) => dump[table].length > 0)
      .sort(),
  ).toEqual([
    "changes",
    "handledRequests",
    "migrations",
    "mottoVersion",
    "mottos",
    "rateCounts",
    "sessions",
    "shippedMottos",
    "users",
  ]);
  expect(tablesHolding(dump, classId)).toEqual([]);
  expect(world.mails).toEqual([]);
  expect(world.files.size).toBe(0);
  expect((await student.call(accounts.getMe)).classes).toEqual([]);
});
