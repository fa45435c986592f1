import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import * as api from "@yearbook/common/endpoints/polls";
import { HOUR } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { exportRankings } from "../../src/exports/kinds/rankings";
import { openPoll } from "../polls";
import { startWorld } from "../world";

const world = await startWorld();
const newClass = () => world.people.newClass(["Zoe Zimmer", "Emre Özdemir", "Clara von Arnim"]);
const asking = (count) => Array.from({ length: count }, (_, n) => ({ text: `Question ${n}` }));

async function exportedRows(context) {
  const rows = [];
  for await (const part of (await exportRankings(context)).parts) rows.push(...part);
  return rows;
}

test("a draft is the organisers' alone until it opens", async () => {
  const { organiser, students } = await newClass();
  const [zoe] = students;
  const draft = await organiser.call(api.createPoll, {
    body: { title: "A", questions: asking(30) },
  });
  const params = { id: draft.id };
  expect(draft.status).toBe("draft");
  expect((await zoe.call(api.listPolls)).items).toEqual([]);
  expect((await zoe.refusal(api.getPoll, { params })).status).toBe(404);
  expect((await zoe.refusal(api.castBallot, { params, body: { votes: [] } })).code).toBe(
    "poll_not_open",
  );
  await organiser.call(api.updatePoll, { params, body: { status: "open" } });
  expect((await zoe.call(api.listPolls)).items).toMatchObject([{ status: "open", memberCount: 4 }]);
  const tooLong = { body: { title: "B", questions: asking(31) } };
  expect((await organiser.refusal(api.createPoll, tooLong)).message).toMatch(/questions.*30/);
});

test("only the latest ballot counts, also from two devices at once", async () => {
  const { organiser, students } = await newClass();
  const [zoe, emre, clara] = students;
  const poll = await openPoll(organiser);
  await Promise.all([poll.vote(zoe, emre, emre), poll.vote(zoe, organiser, emre)]);
  expect(await poll.vote(zoe, clara)).toMatchObject({ voterCount: 1, hasVoted: true });
  expect(await zoe.call(api.getBallot, { params: poll.params })).toEqual(poll.ballot(clara).body);
  expect(await emre.call(api.getBallot, { params: poll.params })).toEqual({ votes: [] });
  await poll.vote(emre, zoe);
  expect(await poll.vote(emre)).toMatchObject({ voterCount: 1, hasVoted: false });
  await poll.close();
  expect(await poll.ranking(0)).toEqual(["1. Clara von Arnim: 1"]);
  expect(await poll.ranking(1)).toEqual([]);
});

test("a bad ballot is refused whole, and the earlier one stays", async () => {
  const { organiser, students } = await newClass();
  const [zoe, emre, clara] = students;
  const poll = await openPoll(organiser);
  const other = await openPoll(organiser);
  const outsider = (await world.people.newClass([])).organiser;
  await organiser.call(removeMember, { params: { userId: clara.userId } });
  await poll.vote(zoe, emre);
  const refused = async (body) =>
    (await zoe.refusal(api.castBallot, { params: poll.params, body })).code;
  const [first] = poll.ballot(organiser).body.votes;
  expect(await refused(poll.ballot(organiser, zoe).body)).toBe("self_nomination");
  expect(await refused(poll.ballot(organiser, outsider).body)).toBe("unknown_member");
  expect(await refused(poll.ballot(clara).body)).toBe("unknown_member");
  expect(await refused(other.ballot(organiser).body)).toBe("unknown_question");
  expect(await refused({ votes: [first, first] })).toBe("invalid_input");
  expect(await zoe.call(api.getBallot, { params: poll.params })).toEqual(poll.ballot(emre).body);
});

test("nobody sees counts before closing, questions freeze, and closing is final", async () => {
  const { organiser, students } = await newClass();
  const [zoe, emre] = students;
  const poll = await openPoll(organiser);
  const { params } = poll;
  const refused = async (body) => (await organiser.refusal(api.updatePoll, { params, body })).code;
  await poll.vote(zoe, emre);
  expect((await organiser.refusal(api.getPollResults, { params })).code).toBe("poll_not_closed");
  expect(await refused({ questions: asking(2) })).toBe("poll_has_votes");
  expect(await refused({ status: "draft" })).toBe("poll_has_votes");
  const body = { title: "Renamed", questions: poll.questions };
  expect(await organiser.call(api.updatePoll, { params, body })).toMatchObject(body);
  await poll.close();
  await poll.close();
  expect(await refused({ status: "open" })).toBe("poll_closed");
  expect(await refused({ closesAt: world.in(HOUR) })).toBe("poll_closed");
  expect((await emre.refusal(api.castBallot, poll.ballot(zoe))).code).toBe("poll_closed");
  expect(await poll.ranking()).toEqual(["1. Emre Özdemir: 1"]);
});

test("a poll is closed at its closing time, before any timer has run", async () => {
  const { organiser, students } = await newClass();
  const [zoe, emre] = students;
  await expect(openPoll(organiser, world.in(-HOUR))).rejects.toThrow("closing_time_passed");
  const poll = await openPoll(organiser, world.in(HOUR));
  const moved = await openPoll(organiser, world.in(HOUR));
  await organiser.call(api.updatePoll, { params: moved.params, body: { closesAt: null } });
  await poll.vote(zoe, emre);
  await world.advance(HOUR);
  expect((await emre.refusal(api.castBallot, poll.ballot(zoe))).code).toBe("poll_closed");
  const reopening = { params: poll.params, body: { closesAt: world.in(HOUR) } };
  expect((await organiser.refusal(api.updatePoll, reopening)).code).toBe("poll_closed");
  expect(await poll.ranking()).toEqual(["1. Emre Özdemir: 1"]);
  await world.runJobs();
  expect(await poll.ranking()).toEqual(["1. Emre Özdemir: 1"]);
  expect((await zoe.call(api.listPolls)).items.map(({ status }) => status)).toEqual([
    "open",
    "closed",
  ]);
});

test("ties share a rank, alphabetically, and the export holds closed polls only", async () => {
  const { organiser, students, classId } = await newClass();
  const [zoe, emre, clara] = students;
  const poll = await openPoll(organiser);
  await (await openPoll(organiser)).vote(zoe, emre);
  await poll.vote(organiser, zoe, zoe);
  await poll.vote(zoe, emre, clara);
  await poll.vote(emre, clara, zoe);
  await poll.close();
  expect(await poll.ranking()).toEqual([
    "1. Clara von Arnim: 1",
    "1. Emre Özdemir: 1",
    "1. Zoe Zimmer: 1",
  ]);
  const context: any = { db: world.db, classId, language: "en", now: world.now() };
  const rows = await exportedRows(context);
  expect(rows).toHaveLength(5);
  expect(rows.slice(3)).toEqual([
    ["Ten years on", "Who will be late?", 1, "Zimmer", "Zoe", 2],
    ["Ten years on", "Who will be late?", 2, "von Arnim", "Clara", 1],
  ]);
});

test("a removed or deleted nominee drops out, and the votes they cast stay", async () => {
  const { organiser, students } = await newClass();
  const [zoe, emre, clara] = students;
  const poll = await openPoll(organiser);
  await poll.vote(zoe, clara);
  await poll.vote(emre, clara);
  await poll.vote(clara, zoe);
  await poll.vote(organiser, emre);
  await organiser.call(removeMember, { params: { userId: zoe.userId } });
  await emre.call(deleteMe);
  await poll.close();
  expect(await poll.ranking()).toEqual(["1. Clara von Arnim: 2"]);
  expect(JSON.stringify((await world.dump()).voterReceipts)).not.toContain(emre.userId);
});

test("the turnout counts current members, and a question without votes is exported", async () => {
  const { organiser, students, classId } = await newClass();
  const [zoe, emre] = students;
  const poll = await openPoll(organiser);
  for (const voter of students) await poll.vote(voter, organiser);
  await organiser.call(removeMember, { params: { userId: zoe.userId } });
  expect((await emre.call(api.listPolls)).items).toMatchObject([{ voterCount: 2, memberCount: 3 }]);
  await poll.close();
  const context: any = { db: world.db, classId, language: "en", now: world.now() };
  expect((await exportedRows(context)).slice(1)).toEqual([
    ["Ten years on", "Who will be late?", null, null, null, 0],
  ]);
});

test("an organiser deletes a poll with all that belongs to it", async () => {
  const { organiser, students } = await newClass();
  const poll = await openPoll(organiser, world.in(HOUR));
  await poll.vote(students[0], students[1]);
  await organiser.call(api.deletePoll, { params: poll.params });
  expect(JSON.stringify(await world.dump())).not.toContain(poll.id);
});
