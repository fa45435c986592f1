import type * as api from "@yearbook/common/endpoints/polls";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { statusAt, withQuestionIds } from "@yearbook/common/rules/polls";
import type { Poll } from "@yearbook/common/schemas/polls";
import { newId } from "../../adapters/ids";
import { countMembers } from "../../models/members";
import { pollById, questionsOf, pollsOf, type PollRow } from "../../models/polls";
import { hasVotes } from "../../models/votes";
import { rankingsOf } from "../../views/rankings";
import { found, type Controller, type MemberContext, type SlowController } from "../call";
import { deleteInSteps } from "../deletions/inSteps";
import { ballotStates, cast, ownChoices, requireOpen } from "./ballot";
import { draftPoll, steerPoll } from "./lifeCycle";

type PollCall = MemberContext & { params: { id: string } };

const visibleTo = ({ role }: MemberContext, poll: PollRow) =>
  poll.status !== "draft" || role === "organiser";

async function rankingPoll({ db, params }: PollCall): Promise<PollRow> {
  const poll = await pollById(db, params.id);
  return found(poll?.kind === "ranking" ? poll : undefined);
}

async function present(context: MemberContext, polls: readonly PollRow[]): Promise<Poll[]> {
  const stateOf = await ballotStates(context, polls);
  return polls.map((poll) => ({ ...poll, ...stateOf(poll), questions: questionsOf(poll) }));
}

const presentOne = async (context: MemberContext, poll: PollRow) =>
  found((await present(context, [poll]))[0]);

export const listPolls: Controller<typeof api.listPolls> = async (call) => {
  const polls = await pollsOf(call.db, call.classId, "ranking");
  const visible = polls.filter((poll) => visibleTo(call, poll));
  return { items: await present(call, visible) };
};

export const getPoll: Controller<typeof api.getPoll> = async (call) => {
  const poll = await rankingPoll(call);
  if (!visibleTo(call, poll)) throw new Refusal("not_found");
  return presentOne(call, poll);
};

/** `others` are the class's polls besides the one that is to have `count` questions. */
function requireRoomFor(count: number, others: readonly PollRow[]): void {
  const limit = POLL_LIMITS.questionsPerClass;
  if (others.flatMap(questionsOf).length + count > limit) {
    throw new Refusal("too_many_questions", { limit });
  }
}

export const createPoll: Controller<typeof api.createPoll> = async (call) => {
  const { db, classId, body } = call;
  const limit = POLL_LIMITS.pollsPerClass;
  const others = await pollsOf(db, classId, "ranking");
  if (others.length >= limit) throw new Refusal("too_many_polls", { limit });
  requireRoomFor(body.questions.length, others);
  const questions = JSON.stringify(withQuestionIds(body.questions, [], newId));
  const draft = draftPoll(call, { kind: "ranking", title: body.title, questions });
  return presentOne(call, await steerPoll(call, draft, body));
};

export const updatePoll: Controller<typeof api.updatePoll> = async (call) => {
  const { db, body, now } = call;
  const poll = await rankingPoll(call);
  const questions = body.questions
    ? JSON.stringify(withQuestionIds(body.questions, questionsOf(poll), newId))
    : poll.questions;
  if (questions !== poll.questions) {
    if (statusAt(poll, now) === "closed") throw new Refusal("poll_closed");
    if (await hasVotes(db, poll.id)) throw new Refusal("poll_has_votes");
  }
  if (body.questions && body.questions.length > questionsOf(poll).length) {
    const others = (await pollsOf(db, poll.classId, "ranking")).filter(({ id }) => id !== poll.id);
    requireRoomFor(body.questions.length, others);
  }
  const edited = { ...poll, title: body.title ?? poll.title, questions };
  return presentOne(call, await steerPoll(call, edited, body));
};

export const deletePoll: Controller<typeof api.deletePoll> = async (call) =>
  deleteInSteps(call, "poll", (await rankingPoll(call)).id);

export const getBallot: Controller<typeof api.getBallot> = async (call) => {
  const choices = await ownChoices(call, await rankingPoll(call));
  return {
    votes: choices.map(({ questionId, choiceId }) => ({ questionId, nomineeUserId: choiceId })),
  };
};

export const castBallot: SlowController<typeof api.castBallot> = ({ write }) =>
  write(async (call) => {
    const { db, classId, userId, body } = call;
    const poll = await rankingPoll(call);
    requireOpen(call, poll);
    const asked = new Set(questionsOf(poll).map(({ id }) => id));
    const choices = body.votes.map(({ questionId, nomineeUserId: choiceId }) => {
      if (!asked.has(questionId)) throw new Refusal("unknown_question");
      if (choiceId === userId) throw new Refusal("self_nomination");
      return { questionId, choiceId };
    });
    const nominees = [...new Set(choices.map(({ choiceId }) => choiceId))];
    if (nominees.length > 0 && (await countMembers(db, classId, nominees)) < nominees.length) {
      throw new Refusal("unknown_member");
    }
    await cast(call, poll, choices);
    return presentOne(call, poll);
  });

export const getPollResults: Controller<typeof api.getPollResults> = async (call) => {
  const poll = await rankingPoll(call);
  if (statusAt(poll, call.now) !== "closed") throw new Refusal("poll_not_closed");
  const questions = await rankingsOf(call.db, call.classId, poll);
  return {
    questions: questions.map(({ id, text, ranking }) => ({
      id,
      text,
      ranking: ranking.map(({ member, rank, count }) => ({
        userId: member.userId,
        displayName: member.distinctName,
        rank,
        count,
      })),
    })),
  };
};
