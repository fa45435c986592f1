import type * as api from "@yearbook/common/endpoints/ideas";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { inOneLine, sameWords } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { Words } from "@yearbook/common/schemas/ideas";
import {
  deleteIdeaRow,
  ideaCounts,
  ideaLikes,
  ideasMergedInto,
  ideasWithIds,
  markMerged,
  saveIdea,
  unmergeIdeas,
  type IdeaRow,
} from "../../models/ideas";
import { deleteReports } from "../../models/reports";
import {
  requireAuthor,
  requireAuthorOrOrganiser,
  requireOrganiser,
  type Controller,
  type MemberContext,
} from "../call";
import { awaitsApproval } from "./approval";
import { isListed, presentIdea, visibleIdea } from "./listing";
import { keptIdea, repeatOrRefuse } from "./repeats";
import { requireOutsideVote, withdraw } from "./withdrawing";

/** New words make it a new idea: likes, merges and the shortlist were given to the old ones. */
async function reworded(call: MemberContext, idea: IdeaRow, words: Words): Promise<IdeaRow> {
  const { db } = call;
  requireAuthor(call, idea.authorId);
  await requireOutsideVote(call, idea);
  if (sameWords(idea, words)) return { ...idea, ...words };

  const isOther = ({ id, mergedIntoId }: IdeaRow) => ![id, mergedIntoId].includes(idea.id);
  const repeated = await repeatOrRefuse(call, words, isOther);
  if (repeated) {
    throw new Refusal("idea_exists", { text: inOneLine(await keptIdea(call, repeated)) });
  }
  await ideaLikes.clear(db, idea.id);
  const [same] = await returnMerged(call, idea, (merged) => sameWords(merged, words));
  if (same) await ideaLikes.copy(db, same.id, idea.id);
  return {
    ...idea,
    ...words,
    textKey: sameTextKey(words.text),
    mottoId: null,
    shortlisted: 0,
    awaitsApproval: await awaitsApproval(call),
  };
}

/** Lists the ideas that were merged into this one again. Gives those that stay merged. */
async function returnMerged(
  { db }: MemberContext,
  idea: IdeaRow,
  stays: (merged: IdeaRow) => boolean,
) {
  const merged = await ideasMergedInto(db, idea.id);
  const ids = merged.filter((each) => !stays(each)).map(({ id }) => id);
  await unmergeIdeas(db, ids, idea);
  return merged.filter(stays);
}

async function requireRoomOnShortlist(call: MemberContext, idea: IdeaRow): Promise<void> {
  if (idea.hidden) throw new Refusal("idea_hidden");
  if (idea.awaitsApproval) throw new Refusal("idea_awaits_approval");
  const limit = IDEA_LIMITS.shortlistMax;
  const { shortlisted } = await ideaCounts(call.db, call);
  if (!idea.shortlisted && shortlisted >= limit) throw new Refusal("shortlist_full", { limit });
}

export const updateIdea: Controller<typeof api.updateIdea> = async (call) => {
  const { text, subline, hidden, shortlisted } = call.body;
  let idea = await visibleIdea(call);
  if ((text ?? subline) !== undefined) {
    const words = { text: text ?? idea.text, subline: subline ?? idea.subline };
    idea = await reworded(call, idea, words);
  }
  if (call.body.awaitsApproval === false) {
    requireOrganiser(call);
    idea = { ...idea, awaitsApproval: 0 };
  }
  if (hidden !== undefined) {
    requireOrganiser(call);
    if (hidden) await withdraw(call, idea);
    idea = hidden ? { ...idea, hidden: 1, shortlisted: 0 } : { ...idea, hidden: 0 };
  }
  if (shortlisted !== undefined) {
    requireOrganiser(call);
    if (shortlisted) await requireRoomOnShortlist(call, idea);
    idea = { ...idea, shortlisted: shortlisted ? 1 : 0 };
  }
  await saveIdea(call.db, idea);
  return presentIdea(call, idea);
};

export const deleteIdea: Controller<typeof api.deleteIdea> = async (call) => {
  const idea = await visibleIdea(call);
  requireAuthorOrOrganiser(call, idea.authorId);
  // An organiser's deletion is a verdict on the idea in all its wordings; an author's is not.
  if (idea.authorId === call.userId) {
    await returnMerged(call, idea, ({ authorId }) => authorId === call.userId);
  }
  await withdraw(call, idea);
  await deleteIdeaRow(call.db, idea.id);
};

export const mergeIdea: Controller<typeof api.mergeIdea> = async (call) => {
  const { db, classId, body } = call;
  const idea = await visibleIdea(call);
  if (idea.id === body.intoId) throw new Refusal("merge_with_itself");
  const [target] = (await ideasWithIds(db, classId, [body.intoId])).filter(isListed);
  if (!target) throw new Refusal("unknown_idea");
  await requireOutsideVote(call, idea);
  await ideaLikes.copy(db, idea.id, target.id);
  await markMerged(db, idea.id, target.id);
  await deleteReports(db, { ideaId: idea.id });
  const kept = { ...target, shortlisted: target.shortlisted || idea.shortlisted };
  await saveIdea(db, kept);
  return presentIdea(call, kept);
};
