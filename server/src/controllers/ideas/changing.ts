import type * as api from "@yearbook/common/endpoints/ideas";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { inOneLine, repeatedIdea, sameWords } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { Words } from "@yearbook/common/schemas/ideas";
import {
  deleteIdeaRow,
  forgetMergedInto,
  ideaCounts,
  ideaLikes,
  ideasWithIds,
  ideasWithTextKey,
  markMerged,
  saveIdea,
  type IdeaRow,
} from "../../models/ideas";
import {
  requireAuthor,
  requireAuthorOrOrganiser,
  requireOrganiser,
  type Controller,
  type MemberContext,
} from "../call";
import { keptIdea } from "./adding";
import { isListed, presentIdea, visibleIdea } from "./listing";
import { runningVote } from "./mottoVote";

async function requireOutsideVote(call: MemberContext, idea: IdeaRow): Promise<void> {
  const vote = await runningVote(call);
  if (vote?.options.some(({ id }) => id === idea.id)) throw new Refusal("idea_in_vote");
}

/** New words make it a new idea: likes, merges and the shortlist were given to the old ones. */
async function reworded(call: MemberContext, idea: IdeaRow, words: Words): Promise<IdeaRow> {
  const { db, classId } = call;
  requireAuthor(call, idea.authorId);
  await requireOutsideVote(call, idea);
  if (sameWords(idea, words)) return { ...idea, ...words };

  await forgetMergedInto(db, idea.id);
  const textKey = sameTextKey(words.text);
  const others = (await ideasWithTextKey(db, classId, textKey)).filter(({ id }) => id !== idea.id);
  const repeated = repeatedIdea(others, words);
  if (repeated) {
    throw new Refusal("idea_exists", { text: inOneLine(await keptIdea(call, repeated)) });
  }
  await ideaLikes.clear(db, idea.id);
  return { ...idea, ...words, textKey, mottoId: null, shortlisted: 0 };
}

async function requireRoomOnShortlist(call: MemberContext, idea: IdeaRow): Promise<void> {
  if (idea.hidden) throw new Refusal("idea_hidden");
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
  if (hidden !== undefined) {
    requireOrganiser(call);
    if (hidden) await requireOutsideVote(call, idea);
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
  await requireOutsideVote(call, idea);
  await deleteIdeaRow(call.db, idea.id);
};

export const mergeIdea: Controller<typeof api.mergeIdea> = async (call) => {
  const { db, classId, body } = call;
  const idea = await visibleIdea(call);
  if (idea.id === body.intoId) throw new Refusal("merge_with_itself");
  const [target] = (await ideasWithIds(db, classId, [body.intoId])).filter(isListed);
  if (!target) throw new Refusal("unknown_idea");
  await requireOutsideVote(call, idea);
  await ideaLikes.move(db, idea.id, target.id);
  await markMerged(db, idea.id, target.id);
  const kept = { ...target, shortlisted: target.shortlisted || idea.shortlisted };
  await saveIdea(db, kept);
  return presentIdea(call, kept);
};
