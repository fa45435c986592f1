import { createHmac } from "node:crypto";
import { chooseMotto, openMottoVote, updateMottoVote } from "@yearbook/common/endpoints/classMotto";
import { addIdea } from "@yearbook/common/endpoints/ideas";
import { castBallot } from "@yearbook/common/endpoints/polls";
import { HOUR } from "@yearbook/common/rules/durations";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { createLogger } from "../../src/adapters/log";
import { buildApp } from "../../src/app";
import { StartError } from "../../src/config/startError";
import { isPostgres } from "../../src/models/database/database";
import { openPoll } from "../polls";
import { startWorld } from "../world";

const VOTERS = 24;
const world = await startWorld({ log: createLogger("silent") });
const { db, services } = world;
const names = Array.from({ length: VOTERS }, (_, n) => `Voter Number${n}`);
const { organiser, students: voters } = await world.people.newClass(names);

// Everyone names the next voter, so a vote's choice tells the test who cast it.
const nomineeOf = (seat) => voters[(seat + 1) % VOTERS]!;
const voterBehind = ({ choiceId }) =>
  voters.find((_, n) => nomineeOf(n).userId === choiceId)!.userId;
const hashOf = (pollId, { userId }) =>
  createHmac("sha256", services.secret)
    .update(pollId + userId)
    .digest("base64url");

/** In the order of storage, with the hidden columns. */
async function rawRows(table, pollId) {
  const query = isPostgres(db)
    ? sql<any>`select *, xmin::text from ${sql.table(table)} where "pollId" = ${pollId} order by ctid`
    : sql<any>`select * from ${sql.table(table)} where "pollId" = ${pollId}`;
  return (await query.execute(db)).rows;
}

// Two random orders agree in one place on average, and in ten once in ten million runs.
const agreements = (one, other) => one.filter((value, index) => value === other[index]).length;
const BY_CHANCE = 10;

test.each(["an organiser", "its timer"])(
  "no table pairs vote and voter once %s closes a poll",
  async (closer) => {
    const poll = await openPoll(organiser, world.in(HOUR));
    for (const [seat, voter] of voters.entries())
      await poll.vote(voter, nomineeOf(seat), nomineeOf(seat));
    const hashes = voters.map((voter) => hashOf(poll.id, voter));
    const whileOpen = await rawRows("votes", poll.id);
    expect(new Set(whileOpen.map(({ voterHash }) => voterHash))).toEqual(new Set(hashes));

    if (closer === "an organiser") await poll.close();
    else await world.advance(HOUR).then(world.runJobs);

    const votes = await rawRows("votes", poll.id);
    const receipts = await rawRows("voterReceipts", poll.id);
    const dump = await world.dump();
    expect(Object.keys(dump.votes![0]).sort()).toEqual([
      "choiceId",
      "count",
      "pollId",
      "questionId",
      "voterHash",
    ]);
    expect(Object.keys(dump.voterReceipts![0]).sort()).toEqual(["pollId", "userId"]);
    expect(hashes.filter((hash) => JSON.stringify(dump).includes(hash))).toEqual([]);
    expect(JSON.stringify(dump)).not.toContain(services.secret);
    expect(new Set(votes.map(({ voterHash }) => voterHash)).size).toBe(2 * VOTERS);
    expect(receipts).toHaveLength(VOTERS);

    const firstQuestion = (rows) => rows.filter((row) => row.questionId === poll.questions[0]!.id);
    const voteOrder = firstQuestion(votes).map(voterBehind);
    const votingOrder = voters.map(({ userId }) => userId);
    const receiptOrder = receipts.map(({ userId }) => userId);
    for (const order of [votingOrder, receiptOrder, firstQuestion(whileOpen).map(voterBehind)]) {
      expect(agreements(voteOrder, order)).toBeLessThan(BY_CHANCE);
    }
    if (isPostgres(db)) {
      expect(agreements(receiptOrder, votingOrder)).toBeLessThan(BY_CHANCE);
      expect(new Set([...votes, ...receipts].map(({ xmin }) => xmin)).size).toBe(1);
    } else {
      for (const table of ["votes", "voterReceipts"]) {
        await expect(sql`select rowid from ${sql.table(table)}`.execute(db)).rejects.toThrow(
          "no such column",
        );
      }
    }
  },
);

test("closing keeps only how many voted alike, under a hash that is none of theirs", async () => {
  const poll = await openPoll(organiser);
  for (const voter of voters.slice(0, 3)) await poll.vote(voter, organiser);
  await poll.close();
  const rows = await rawRows("votes", poll.id);
  expect(rows).toMatchObject([{ choiceId: organiser.userId, count: 3 }]);
  expect(voters.map((voter) => hashOf(poll.id, voter))).not.toContain(rows[0].voterHash);
  expect(await poll.ranking()).toEqual(["1. Olivia Organ: 3"]);
});

test("without the secret, the tables of an open poll pair nothing either", async () => {
  const poll = await openPoll(organiser);
  for (let turn = 0; turn < VOTERS; turn++) {
    const seat = (turn * 5 + 3) % VOTERS;
    await poll.vote(voters[seat]!, nomineeOf(seat));
  }
  const voteOrder = (await rawRows("votes", poll.id)).map(voterBehind);
  const receipts = await rawRows("voterReceipts", poll.id);
  expect(
    agreements(
      voteOrder,
      receipts.map(({ userId }) => userId),
    ),
  ).toBeLessThan(BY_CHANCE);
  expect(new Set(receipts.map(({ xmin }) => xmin)).size).toBe(1);
  await poll.close();
});

test("a vote writes to no other table, even with an Idempotency-Key", async () => {
  const poll = await openPoll(organiser);
  const ideaIds: string[] = [];
  for (const text of ["One", "Two"])
    ideaIds.push((await organiser.call(addIdea, { body: { text } })).id);
  const params = { id: (await organiser.call(openMottoVote, { body: { ideaIds } })).id };
  const before = await world.dump();

  const headers = { "idempotency-key": "one-key" };
  await voters[0]!.call(castBallot, { ...poll.ballot(organiser), headers });
  await voters[0]!.call(chooseMotto, { params, body: { optionId: ideaIds[0]! }, headers });

  const after = await world.dump();
  expect(after.votes).toHaveLength(before.votes!.length + 2);
  expect({ ...after, votes: [], voterReceipts: [] }).toEqual({
    ...before,
    votes: [],
    voterReceipts: [],
  });
  await poll.close();
  await organiser.call(updateMottoVote, { params, body: { status: "closed" } });
  expect(JSON.stringify(await world.dump())).not.toContain(hashOf(params.id, voters[0]!));
});

test("a process with another secret neither starts nor takes a vote while a poll is open", async () => {
  const withOtherSecret = () => buildApp({ ...services, secret: "another secret" });
  const { app: startedEarlier } = await withOtherSecret();
  const poll = await openPoll(organiser, world.in(HOUR));

  const failure = await withOtherSecret().catch((error) => error);
  expect(failure).toBeInstanceOf(StartError);
  expect(failure.message).toMatch(/count twice/);
  const reply = await startedEarlier.inject({
    method: "PUT",
    url: `/polls/${poll.id}/votes`,
    headers: { authorization: `Bearer ${voters[0]!.token}` },
    body: poll.ballot(organiser).body,
  });
  expect(reply.json().code).toBe("secret_mismatch");
  await expect(buildApp(services)).resolves.toBeDefined();

  await world.advance(HOUR);
  await expect(withOtherSecret()).resolves.toBeDefined();
});
