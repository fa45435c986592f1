import { Refusal } from "@yearbook/common/refusals/refusal";
import { bringsBack, repeatedIdea, sameWords } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { Words } from "@yearbook/common/schemas/ideas";
import {
  hiddenIdeasOf,
  ideaById,
  ideasWithIds,
  ideasWithTextKey,
  type IdeaRow,
} from "../../models/ideas";
import { found, type MemberContext } from "../call";

/** The idea that stands for this one: itself, unless it was merged. Refuses a hidden one. */
export async function keptIdea({ db }: MemberContext, idea: IdeaRow): Promise<IdeaRow> {
  const kept = idea.mergedIntoId ? found(await ideaById(db, idea.mergedIntoId)) : idea;
  if (kept.hidden) throw new Refusal("idea_hidden");
  return kept;
}

/**
 * The ideas with this first line that the words could repeat. One that awaits approval counts only if
 * they are its very words, which gives nothing away.
 */
export async function namesakes({ db, classId }: MemberContext, words: Words) {
  const ideas = await ideasWithTextKey(db, classId, sameTextKey(words.text));
  const keptIds = ideas.flatMap(({ mergedIntoId }) => mergedIntoId ?? []);
  const kept = keptIds.length > 0 ? await ideasWithIds(db, classId, keptIds) : [];
  return ideas.filter((idea) => {
    const standing = kept.find(({ id }) => id === idea.mergedIntoId) ?? idea;
    return !standing.hidden && (!standing.awaitsApproval || sameWords(standing, words));
  });
}

/** The idea that these words repeat. If none, refuses them where they bring a hidden one back. */
export async function repeatOrRefuse(
  call: MemberContext,
  words: Words,
  counts: (idea: IdeaRow) => boolean = () => true,
) {
  const repeated = repeatedIdea((await namesakes(call, words)).filter(counts), words);
  if (repeated) return repeated;
  const hidden = (await hiddenIdeasOf(call.db, call.classId)).filter(counts);
  if (hidden.some((idea) => bringsBack(idea, words))) throw new Refusal("idea_hidden");
  return undefined;
}
