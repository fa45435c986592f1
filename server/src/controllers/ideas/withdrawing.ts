import { Refusal } from "@yearbook/common/refusals/refusal";
import { sameWords } from "@yearbook/common/rules/ideas";
import { classMotto } from "../../models/classMotto";
import { ideasMergedInto, type IdeaRow } from "../../models/ideas";
import { latestMottoVote, type MottoVoteRow } from "../../models/mottoVotes";
import type { MemberContext } from "../call";
import { unannounce } from "./announce";
import { removeMotto } from "./classMotto";
import { runningVote } from "./mottoVote";

const wordingsOf = async ({ db }: MemberContext, idea: IdeaRow) => [
  idea,
  ...(await ideasMergedInto(db, idea.id)),
];

const optionsAmong = (vote: MottoVoteRow | undefined, ideas: readonly IdeaRow[]) =>
  vote?.options.filter((option) => ideas.some(({ id }) => id === option.id)) ?? [];

export async function requireOutsideVote(call: MemberContext, idea: IdeaRow): Promise<void> {
  const onBallot = optionsAmong(await runningVote(call), await wordingsOf(call, idea));
  if (onBallot.length > 0) throw new Refusal("idea_in_vote");
}

/**
 * Takes an idea that is being hidden or deleted out of the places that hold a copy of its words: news
 * that still waits, and the class's motto. A vote leaves it out as it is read.
 */
export async function withdraw(call: MemberContext, idea: IdeaRow): Promise<void> {
  const { db, classId, role } = call;
  await requireOutsideVote(call, idea);
  const wordings = await wordingsOf(call, idea);
  const options = optionsAmong(await latestMottoVote(db, classId), wordings);
  if (!(await runningVote(call))) await unannounce(call, "mottoVote");

  const motto = await classMotto(db, classId);
  if (!motto || ![...wordings, ...options].some((words) => sameWords(words, motto))) return;
  if (role !== "organiser") throw new Refusal("idea_is_motto");
  // The vote that it came from stays, to choose from what is left.
  await removeMotto(call, { keepsVote: options.length > 0 });
}
