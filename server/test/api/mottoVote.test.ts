import * as api from "@yearbook/common/endpoints/classMotto";
import { addIdea, deleteIdea, mergeIdea, updateIdea } from "@yearbook/common/endpoints/ideas";
import { getPollResults, listPolls } from "@yearbook/common/endpoints/polls";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { HOUR } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();

async function classWithIdeas() {
  const { organiser, students } = await world.people.newClass([
    "Zoe Zimmer",
    { name: "Emre Özdemir", language: "de" },
  ]);
  const [zoe, emre] = students;
  const ideaIds: any[] = [];
  for (const text of ["Alpha", "Beta", "Gamma"])
    ideaIds.push((await zoe.call(addIdea, { body: { text } })).id);
  const open = (closesAt?) => organiser.call(api.openMottoVote, { body: { ideaIds, closesAt } });
  const close = ({ id }) =>
    organiser.call(api.updateMottoVote, { params: { id }, body: { status: "closed" } });
  return { organiser, zoe, emre, ideaIds, open, close };
}
const choosing = ({ id }, optionId) => ({ params: { id }, body: { optionId } });
const standing = ({ result }: any) =>
  result.map(({ rank, text, count }) => `${rank}. ${text}: ${count}`);

test("a vote shows turnout but no counts, a tie leads to a run-off, and the class is told", async () => {
  const { organiser, zoe, emre, ideaIds, open, close } = await classWithIdeas();
  const [alpha, beta, gamma] = ideaIds;
  const vote = await open();
  const params = { id: vote.id };
  expect(await world.takeMail(emre)).toMatchObject([{ subject: "Stimm über euer Motto ab" }]);

  await zoe.call(api.chooseMotto, choosing(vote, alpha));
  await zoe.call(api.chooseMotto, choosing(vote, gamma));
  await emre.call(api.chooseMotto, choosing(vote, beta));
  expect(await zoe.call(api.getMottoChoice, { params })).toEqual({ optionId: gamma });
  expect((await organiser.call(api.getMottoState)).vote).toMatchObject({
    voterCount: 2,
    memberCount: 3,
    hasVoted: false,
    result: null,
  });
  expect((await organiser.refusal(api.openRunOff, { params })).code).toBe("poll_not_closed");
  expect(standing(await close(vote))).toEqual(["1. Beta: 1", "1. Gamma: 1", "3. Alpha: 0"]);
  expect(await zoe.call(api.getMottoChoice, { params })).toEqual({ optionId: null });

  const runOff = await organiser.call(api.openRunOff, { params });
  expect(runOff).toMatchObject({
    isRunOff: true,
    voterCount: 0,
    options: [{ id: beta }, { id: gamma }],
  });
  expect((await zoe.refusal(api.chooseMotto, choosing(runOff, alpha))).code).toBe(
    "unknown_motto_option",
  );
  await zoe.call(api.chooseMotto, choosing(runOff, gamma));
  expect(standing(await close(runOff))).toEqual(["1. Gamma: 1", "2. Beta: 0"]);
  expect((await organiser.refusal(api.openRunOff, { params: { id: runOff.id } })).code).toBe(
    "no_tie",
  );

  await world.takeMail(zoe);
  await organiser.call(api.decideMotto, { body: { text: "Gamma" } });
  expect(await world.takeMail(zoe)).toMatchObject([{ subject: "Your motto: Gamma" }]);
  expect((await zoe.call(api.getMottoState)).motto).toMatchObject({ text: "Gamma" });
});

test("a vote needs two to eight of the class's own listed ideas, and only one runs at a time", async () => {
  const { organiser, ideaIds, open } = await classWithIdeas();
  const [alpha, beta] = ideaIds;
  const refused = async (...ideaIds) =>
    (await organiser.refusal(api.openMottoVote, { body: { ideaIds } })).code;
  expect(await refused(alpha)).toBe("invalid_input");
  expect(await refused(alpha, alpha)).toBe("invalid_input");
  expect(await refused(..."123456789")).toBe("invalid_input");
  expect(await refused(alpha, (await classWithIdeas()).ideaIds[0])).toBe("unknown_idea");
  await organiser.call(updateIdea, { params: { id: beta }, body: { hidden: true } });
  expect(await refused(alpha, beta)).toBe("unknown_idea");
  await organiser.call(updateIdea, { params: { id: beta }, body: { hidden: false } });
  const both = await Promise.allSettled([open(), open()]);
  expect(both.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("the ideas on the ballot stay as they are until the closing time", async () => {
  const { organiser, zoe, ideaIds, open } = await classWithIdeas();
  const vote = await open(world.in(HOUR));
  const params = { id: ideaIds[0] };
  await zoe.call(api.chooseMotto, choosing(vote, ideaIds[0]));
  for (const refusal of [
    await zoe.refusal(updateIdea, { params, body: { text: "Switched" } }),
    await zoe.refusal(deleteIdea, { params }),
    await organiser.refusal(mergeIdea, { params, body: { intoId: ideaIds[1] } }),
  ]) {
    expect(refusal.code).toBe("idea_in_vote");
  }
  expect((await organiser.refusal(api.decideMotto, { body: { text: "Early" } })).code).toBe(
    "motto_vote_open",
  );

  await world.advance(HOUR);
  expect((await zoe.refusal(api.chooseMotto, choosing(vote, ideaIds[1]))).code).toBe("poll_closed");
  await zoe.call(deleteIdea, { params });
  expect(standing((await zoe.call(api.getMottoState)).vote)).toEqual(["1. Beta: 0", "1. Gamma: 0"]);
});

test("a motto vote is no ranking poll, and can be cancelled", async () => {
  const { organiser, open } = await classWithIdeas();
  const params = { id: (await open()).id };
  expect((await organiser.call(listPolls)).items).toEqual([]);
  expect((await organiser.refusal(getPollResults, { params })).status).toBe(404);
  await organiser.call(api.deleteMottoVote, { params });
  expect((await organiser.call(api.getMottoState)).vote).toBeNull();
});

test("organisers pick, change and clear the motto without a vote, but cannot flood the class", async () => {
  const { organiser, zoe } = await classWithIdeas();
  const decide = (text) => organiser.call(api.decideMotto, { body: { text } });
  await decide("First");
  await decide("FIRST");
  expect(await world.takeMail(zoe)).toHaveLength(1);
  for (let n = 1; n < IDEA_LIMITS.announcementsPerDay; n++) await decide(`Motto ${n}`);
  expect((await organiser.refusal(api.decideMotto, { body: { text: "Again" } })).status).toBe(429);
  expect((await zoe.call(api.getMottoState)).motto?.text).toBe("Motto 19");
  await organiser.call(api.clearMotto);
  expect((await zoe.call(api.getMottoState)).motto).toBeNull();
});
