import type * as api from "@yearbook/common/endpoints/classMotto";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { inOneLine, sameWords } from "@yearbook/common/rules/ideas";
import { compareText } from "@yearbook/common/rules/names";
import { runOffEntries, statusAt } from "@yearbook/common/rules/polls";
import type { MottoOption, MottoVote } from "@yearbook/common/schemas/ideas";
import { voteOpened } from "../../data/mail/motto";
import { classById } from "../../models/classes";
import { ideasWithIds, unhiddenIdeas } from "../../models/ideas";
import {
  insertMottoVote,
  latestMottoVote,
  markPast,
  mottoVoteById,
  type MottoVoteRow,
} from "../../models/mottoVotes";
import { found, type Controller, type MemberContext, type SlowController } from "../call";
import { ballotStates } from "../polls/ballot";
import { discardPoll, draftPoll, steerPoll } from "../polls/lifeCycle";
import { chooseOption, countedOptions, ownOption } from "../polls/oneChoice";
import { announce, unannounce } from "../announce";
import { isListed } from "./listing";

const alphabetically = (a: MottoOption, b: MottoOption) => compareText(inOneLine(a), inOneLine(b));

const voteMeant = async ({ db, params }: MemberContext & { params: { id: string } }) =>
  found(await mottoVoteById(db, params.id));

export async function runningVote({ db, classId, now }: MemberContext) {
  const vote = await latestMottoVote(db, classId);
  return vote && statusAt(vote.poll, now) === "open" ? vote : undefined;
}

export async function requireNoRunningVote(call: MemberContext): Promise<void> {
  if (await runningVote(call)) throw new Refusal("motto_vote_open");
}

/** The options whose idea the class may still see. They follow a correction of its capitals. */
async function standingOptions({ db, classId }: MemberContext, { options }: MottoVoteRow) {
  const ideas = await unhiddenIdeas(
    db,
    classId,
    options.map(({ id }) => id),
  );
  return options.flatMap((option) => {
    const idea = ideas.find(({ id }) => id === option.id);
    if (!idea) return [];
    return sameWords(idea, option) ? { ...option, text: idea.text, subline: idea.subline } : option;
  });
}

async function presentVote(call: MemberContext, vote: MottoVoteRow): Promise<MottoVote> {
  const { poll, isRunOff } = vote;
  const stateOf = await ballotStates(call, [poll]);
  const options = await standingOptions(call, vote);
  const withdrawnCount = vote.options.length - options.length;
  const result = await countedOptions(call, { poll, options }, alphabetically);
  return { ...stateOf(poll), options, withdrawnCount, isRunOff, result };
}

export async function currentVote(call: MemberContext): Promise<MottoVote | null> {
  const vote = await latestMottoVote(call.db, call.classId);
  return vote ? presentVote(call, vote) : null;
}

async function open(
  call: MemberContext,
  ideas: readonly MottoOption[],
  { closesAt, isRunOff }: { closesAt?: string | null; isRunOff: boolean },
) {
  const { db, classId } = call;
  await requireNoRunningVote(call);
  const draft = draftPoll(call, { kind: "motto", title: "", questions: "[]" });
  const poll = await steerPoll(call, draft, { status: "open", closesAt });
  const options = ideas
    .map(({ id, text, subline }) => ({ id, text, subline }))
    .sort(alphabetically);
  const vote = { poll, options, isRunOff };
  await insertMottoVote(db, vote);
  const { timeZone } = await classById(db, classId);
  const wordings = voteOpened({ options, isRunOff, closesAt: poll.closesAt }, timeZone);
  await announce(call, "mottoVote", wordings);
  return presentVote(call, vote);
}

export const openMottoVote: Controller<typeof api.openMottoVote> = async (call) => {
  const { ideaIds, closesAt } = call.body;
  const ideas = (await ideasWithIds(call.db, call.classId, ideaIds)).filter(isListed);
  if (ideas.length < ideaIds.length) throw new Refusal("unknown_idea");
  return open(call, ideas, { closesAt, isRunOff: false });
};

export const openRunOff: Controller<typeof api.openRunOff> = async (call) => {
  const vote = await currentVote(call);
  if (vote?.id !== call.params.id) {
    throw new Refusal(vote?.status === "open" ? "motto_vote_open" : "motto_vote_past");
  }
  if (!vote.result) throw new Refusal("poll_not_closed");
  const best = runOffEntries(vote.result);
  if (best.length === 0) throw new Refusal("no_tie");
  return open(call, best, { closesAt: call.body?.closesAt, isRunOff: true });
};

export const updateMottoVote: Controller<typeof api.updateMottoVote> = async (call) => {
  const vote = await voteMeant(call);
  return presentVote(call, { ...vote, poll: await steerPoll(call, vote.poll, call.body) });
};

export const deleteMottoVote: Controller<typeof api.deleteMottoVote> = async (call) => {
  const { poll } = await voteMeant(call);
  const latest = await latestMottoVote(call.db, call.classId);
  if (latest?.poll.id === poll.id) await unannounce(call, "mottoVote");
  await markPast(call.db, poll);
  await discardPoll(call, poll);
};

export const getMottoChoice: Controller<typeof api.getMottoChoice> = async (call) => {
  const vote = await voteMeant(call);
  const { optionId } = await ownOption(call, vote.poll);
  const options = await standingOptions(call, vote);
  return { optionId: options.some(({ id }) => id === optionId) ? optionId : null };
};

export const chooseMotto: SlowController<typeof api.chooseMotto> = ({ write }) =>
  write(async (call) => {
    const vote = await voteMeant(call);
    const options = await standingOptions(call, vote);
    await chooseOption(call, { poll: vote.poll, options }, "unknown_motto_option");
    return presentVote(call, vote);
  });
