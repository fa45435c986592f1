import { Refusal } from "@yearbook/common/refusals/refusal";
import { classMotto } from "../../models/classMotto";
import { ideasMergedInto, type IdeaRow } from "../../models/ideas";
import { latestMottoVote, type MottoVoteRow } from "../../models/mottoVotes";
import type { MemberContext } from "../call";
import { unannounce } from "../announce";
import { ideaBehind, removeMotto } from "./classMotto";
import { runningVote } from "./mottoVote";

/** Whether the idea, or one that was merged into it, is an option of this vote. */
async function isOn({ db }: MemberContext, vote: MottoVoteRow | undefined, idea: IdeaRow) {
  if (!vote) return false;
  const ids = [idea, ...(await ideasMergedInto(db, idea.id))].map(({ id }) => id);
  return vote.options.some(({ id }) => ids.includes(id));
}

export async function requireOutsideVote(call: MemberContext, idea: IdeaRow): Promise<void> {
  if (await isOn(call, await runningVote(call), idea)) throw new Refusal("idea_in_vote");
}

/**
 * Takes an idea that is being hidden or deleted out of the places that hold a copy of its words: news
 * that still waits, and the class's motto. A vote leaves it out as it is read, so no ballot is
 * touched, and the turnout tells nothing of who had chosen it.
 */
export async function withdraw(call: MemberContext, idea: IdeaRow): Promise<void> {
  const { db, classId, role } = call;
  if (role !== "organiser") await requireOutsideVote(call, idea);
  const running = await runningVote(call);
  if (!running || (await isOn(call, running, idea))) await unannounce(call, "mottoVote");

  const motto = await classMotto(db, classId);
  if (!motto || (await ideaBehind(call, motto)) !== idea.id) return;
  if (role !== "organiser") throw new Refusal("idea_is_motto");
  // The vote that it came from stays, to choose from what is left.
  await removeMotto(call, {
    keepsVote: await isOn(call, await latestMottoVote(db, classId), idea),
  });
}
