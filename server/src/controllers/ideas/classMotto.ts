import type * as api from "@yearbook/common/endpoints/classMotto";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sameWords } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { Words } from "@yearbook/common/schemas/ideas";
import { mottoDecided } from "../../data/mail/motto";
import { classMotto, deleteClassMotto, saveClassMotto } from "../../models/classMotto";
import { ideaById, ideaCounts, ideasWithTextKey, unhiddenIdeas } from "../../models/ideas";
import { latestMottoVote, markPast } from "../../models/mottoVotes";
import type { Controller, MemberContext } from "../call";
import { announce, unannounce } from "../announce";
import { currentVote, requireNoRunningVote, runningVote } from "./mottoVote";
import { repeatOrRefuse } from "./repeats";

/** The idea that stands for these words: it has them, had them in the vote, or was merged with that. */
export async function ideaBehind({ db, classId }: MemberContext, words: Words) {
  const isSame = (other: Words) => sameWords(other, words);
  let idea = (await ideasWithTextKey(db, classId, sameTextKey(words.text))).find(isSame);
  if (!idea) {
    const option = (await latestMottoVote(db, classId))?.options.find(isSame);
    idea = option && (await ideaById(db, option.id));
  }
  return idea ? (idea.mergedIntoId ?? idea.id) : null;
}

export const getMottoState: Controller<typeof api.getMottoState> = async (call) => {
  const { db, classId, role } = call;
  const motto = (await classMotto(db, classId)) ?? null;
  return {
    motto,
    mottoIdeaId: motto && (await ideaBehind(call, motto)),
    vote: await currentVote(call),
    awaitingCount: role === "organiser" ? (await ideaCounts(db, call)).awaiting : 0,
  };
};

export const decideMotto: Controller<typeof api.decideMotto> = async (call) => {
  const { db, classId, now } = call;
  const { text, subline = "", ideaId } = call.body;
  await requireNoRunningVote(call);
  const motto = { text, subline, decidedAt: now };
  await repeatOrRefuse(call, motto);
  if (ideaId && (await unhiddenIdeas(db, classId, [ideaId])).length === 0) {
    throw new Refusal("unknown_idea");
  }
  const before = await classMotto(db, classId);
  await saveClassMotto(db, classId, motto);
  if (!before || !sameWords(before, motto)) await announce(call, "motto", mottoDecided(motto));
  return motto;
};

/** A vote from before the decision would otherwise seem to await one again. */
export async function removeMotto(call: MemberContext, { keepsVote }: { keepsVote: boolean }) {
  const { db, classId } = call;
  const motto = await classMotto(db, classId);
  if (!motto) return;
  await deleteClassMotto(db, classId);
  await unannounce(call, "motto");
  if (keepsVote || (await runningVote(call))) return;
  const vote = await latestMottoVote(db, classId);
  if (vote && vote.poll.createdAt <= motto.decidedAt) await markPast(db, vote.poll);
}

export const clearMotto: Controller<typeof api.clearMotto> = (call) =>
  removeMotto(call, { keepsVote: false });
