import type * as api from "@yearbook/common/endpoints/designVotes";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { DesignVote } from "@yearbook/common/schemas/designVotes";
import { newId } from "../../adapters/ids";
import { designVoteOpened } from "../../data/mail/votes";
import { classById } from "../../models/classes";
import { designOptionsOf, insertDesignOptions } from "../../models/designOptions";
import { pollById, pollsOf, type PollRow } from "../../models/polls";
import { found, type Controller, type MemberContext, type SlowController } from "../call";
import { announce, unannounce } from "../announce";
import { eraseSpareFiles, takeUpFile } from "../prints/files";
import { ballotStates } from "./ballot";
import { discardPoll, draftPoll, steerPoll } from "./lifeCycle";
import { chooseOption, countedOptions, ownOption } from "./oneChoice";

async function voteMeant({ db, params }: MemberContext & { params: { id: string } }) {
  const poll = await pollById(db, params.id);
  return found(poll?.kind === "design" ? poll : undefined);
}

async function presentAll(call: MemberContext, polls: PollRow[]): Promise<DesignVote[]> {
  if (polls.length === 0) return [];
  const stateOf = await ballotStates(call, polls);
  const all = await designOptionsOf(call.db, call.classId);
  const votes = [];
  for (const poll of polls) {
    const options = all.filter(({ pollId }) => pollId === poll.id);
    const result = await countedOptions(call, { poll, options }, (a, b) => a.place - b.place);
    votes.push({ ...stateOf(poll), title: poll.title, options, result });
  }
  return votes;
}

const present = async (call: MemberContext, poll: PollRow) =>
  found((await presentAll(call, [poll]))[0]);

export const listDesignVotes: Controller<typeof api.listDesignVotes> = async (call) => ({
  items: await presentAll(call, await pollsOf(call.db, call.classId, "design")),
});

export const openDesignVote: Controller<typeof api.openDesignVote> = async (call) => {
  const { db, classId, body } = call;
  const limit = POLL_LIMITS.designVotesPerClass;
  if ((await pollsOf(db, classId, "design")).length >= limit)
    throw new Refusal("too_many_design_votes", { limit });
  const draft = draftPoll(call, { kind: "design", title: body.title, questions: "[]" });
  const poll = await steerPoll(call, draft, { status: "open", closesAt: body.closesAt });
  const options = [];
  for (const [place, option] of body.options.entries()) {
    const pictureId = await takeUpFile(call, "picture", option.pictureId);
    options.push({ id: newId(), classId, pollId: poll.id, place, text: option.text, pictureId });
  }
  await insertDesignOptions(db, options);
  const { timeZone } = await classById(db, classId);
  const wordings = designVoteOpened({ ...poll, options }, timeZone);
  await announce(call, `designVote ${poll.id}`, wordings);
  return present(call, poll);
};

export const updateDesignVote: Controller<typeof api.updateDesignVote> = async (call) =>
  present(call, await steerPoll(call, await voteMeant(call), call.body));

export const deleteDesignVote: Controller<typeof api.deleteDesignVote> = async (call) => {
  await discardPoll(call, await voteMeant(call));
  await unannounce(call, `designVote ${call.params.id}`);
  await eraseSpareFiles(call, call.classId);
};

export const getDesignChoice: Controller<typeof api.getDesignChoice> = async (call) =>
  ownOption(call, await voteMeant(call));

export const chooseDesign: SlowController<typeof api.chooseDesign> = ({ write }) =>
  write(async (call) => {
    const poll = await voteMeant(call);
    const all = await designOptionsOf(call.db, call.classId);
    const options = all.filter(({ pollId }) => pollId === poll.id);
    await chooseOption(call, { poll, options }, "unknown_design_option");
    return present(call, poll);
  });
