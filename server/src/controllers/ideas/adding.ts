import type * as api from "@yearbook/common/endpoints/ideas";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { mottoWords, repeatedIdea } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import { forClass } from "@yearbook/common/rules/mottos/year";
import type { Words } from "@yearbook/common/schemas/ideas";
import { newId } from "../../adapters/ids";
import { classById } from "../../models/classes";
import {
  ideaById,
  ideaCounts,
  ideaLikes,
  ideaSavedFrom,
  ideasWithTextKey,
  insertIdea,
  type IdeaRow,
} from "../../models/ideas";
import { mottoById } from "../../models/mottos";
import { found, type Controller, type MemberContext } from "../call";
import { presentIdea } from "./listing";

const newRow = ({ classId, userId, now }: MemberContext, words: Words): IdeaRow => ({
  id: newId(),
  classId,
  authorId: userId,
  ...words,
  textKey: sameTextKey(words.text),
  mottoId: null,
  mergedIntoId: null,
  hidden: 0,
  shortlisted: 0,
  createdAt: now,
});

/** The idea that stands for this one: itself, unless it was merged. Refuses a hidden one. */
export async function keptIdea({ db }: MemberContext, idea: IdeaRow): Promise<IdeaRow> {
  const kept = idea.mergedIntoId ? found(await ideaById(db, idea.mergedIntoId)) : idea;
  if (kept.hidden) throw new Refusal("idea_hidden");
  return kept;
}

async function add(call: MemberContext, row: IdeaRow) {
  const { all, own } = await ideaCounts(call.db, call);
  const { ideasPerClass, ideasPerMember } = IDEA_LIMITS;
  if (all >= ideasPerClass) throw new Refusal("too_many_ideas", { limit: ideasPerClass });
  if (own >= ideasPerMember) throw new Refusal("too_many_own_ideas", { limit: ideasPerMember });
  await insertIdea(call.db, row);
  return { ...(await presentIdea(call, row)), isNew: true };
}

async function likeInstead(call: MemberContext, repeated: IdeaRow) {
  const kept = await keptIdea(call, repeated);
  await ideaLikes.set(call.db, { subjectId: kept.id, userId: call.userId }, true);
  return { ...(await presentIdea(call, kept)), isNew: false };
}

async function addOwn(call: MemberContext, words: Words) {
  const row = newRow(call, words);
  const repeated = repeatedIdea(await ideasWithTextKey(call.db, call.classId, row.textKey), words);
  return repeated ? likeInstead(call, repeated) : add(call, row);
}

async function saveFromArchive(call: MemberContext, mottoId: string) {
  const { db, classId } = call;
  const saved = await ideaSavedFrom(db, classId, mottoId);
  if (saved) return likeInstead(call, saved);

  const motto = forClass(found(await mottoById(db, mottoId)), await classById(db, classId));
  const row = { ...newRow(call, mottoWords(motto)), mottoId };
  const sameText = await ideasWithTextKey(db, classId, row.textKey);
  const typedBefore = repeatedIdea(sameText, row) ?? sameText.find(({ subline }) => !subline);
  if (!typedBefore) return add(call, row);
  await insertIdea(db, { ...row, mergedIntoId: typedBefore.mergedIntoId ?? typedBefore.id });
  return likeInstead(call, typedBefore);
}

export const addIdea: Controller<typeof api.addIdea> = (call) => {
  const { mottoId, text, subline = "" } = call.body;
  return mottoId ? saveFromArchive(call, mottoId) : addOwn(call, { text: found(text), subline });
};
