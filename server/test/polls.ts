import {
  castBallot,
  createPoll,
  getPollResults,
  updatePoll,
} from "@yearbook/common/endpoints/polls";
import type { Caller } from "../src/standIn/caller";

/** An open poll of two questions, with shorthands for the calls about it. */
export async function openPoll(organiser: Caller, closesAt?: string) {
  const questions = [{ text: "Who will be famous?" }, { text: "Who will be late?" }];
  const body = { title: "Ten years on", questions, status: "open" as const, closesAt };
  const poll = await organiser.call(createPoll, { body });
  const params = { id: poll.id };
  const ballot = (...nominees: { userId: string }[]) => ({
    params,
    body: {
      votes: nominees.map(({ userId }, index) => ({
        questionId: poll.questions[index]!.id,
        nomineeUserId: userId,
      })),
    },
  });
  return {
    ...poll,
    params,
    ballot,
    vote: (voter: Caller, ...nominees: Caller[]) => voter.call(castBallot, ballot(...nominees)),
    close: () => organiser.call(updatePoll, { params, body: { status: "closed" } }),
    async ranking(question = 0) {
      const { questions } = await organiser.call(getPollResults, { params });
      return questions[question]!.ranking.map((p) => `${p.rank}. ${p.displayName}: ${p.count}`);
    },
  };
}
