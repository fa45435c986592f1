import type * as api from "@yearbook/common/endpoints/ideas";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { addsSecondLine, mottoWords, sameWords } from "@yearbook/common/rules/ideas";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import { forClass } from "@yearbook/common/rules/mottos/year";
import type { Words } from "@yearbook/common/schemas/ideas";
import { newId } from "../../adapters/ids";
import { classById } from "../../models/classes";
import {
  ideaCounts,
  ideaLikes,
  ideaSavedFrom,
  insertIdea,
  saveIdea,
  type IdeaRow,
} from "../../models/ideas";
import { mottoById } from "../../models/mottos";
import { found, type Controller, type MemberContext } from "../call";
import { awaitsApproval } from "./approval";
import { presentIdea } from "./listing";
import { keptIdea, namesakes, repeatOrRefuse } from "./repeats";

const newRow = async (call: MemberContext, words: Words): Promise<IdeaRow> => ({
  id: newId(),
  classId: call.classId,
  authorId: call.userId,
  ...words,
  textKey: sameTextKey(words.text),
  mottoId: null,
  mergedIntoId: null,
  hidden: 0,
  awaitsApproval: await awaitsApproval(call),
  shortlisted: 0,
  createdAt: call.now,
});

async function add(call: MemberContext, row: IdeaRow) {
  const { all, own } = await ideaCounts(call.db, call);
  const { ideasPerClass, ideasPerMember } = IDEA_LIMITS;
  if (all >= ideasPerClass) throw new Refusal("too_many_ideas", { limit: ideasPerClass });
  if (own >= ideasPerMember) throw new Refusal("too_many_own_ideas", { limit: ideasPerMember });
  await insertIdea(call.db, row);
  return { ...(await presentIdea(call, row)), isNew: true };
}

/** A merged idea gets the like too, in case it returns. */
async function likeInstead(call: MemberContext, repeated: IdeaRow) {
  const kept = await keptIdea(call, repeated);
  for (const subjectId of new Set([kept.id, repeated.id])) {
    await ideaLikes.set(call.db, { subjectId, userId: call.userId }, true);
  }
  return { ...(await presentIdea(call, kept)), isNew: false };
}

async function addOwn(call: MemberContext, words: Words) {
  const repeated = await repeatOrRefuse(call, words);
  if (!repeated) return add(call, await newRow(call, words));
  const wasSavedAsLike = repeated.mottoId && !repeated.hidden;
  if (!wasSavedAsLike || !addsSecondLine(words, await keptIdea(call, repeated))) {
    return likeInstead(call, repeated);
  }
  // Saving it from the archive liked the bare title. Spelt out, its second line is wanted.
  const separate = { ...repeated, mergedIntoId: null };
  await saveIdea(call.db, separate);
  return { ...(await likeInstead(call, separate)), isNew: true };
}

async function saveFromArchive(call: MemberContext, mottoId: string) {
  const { db, classId } = call;
  const saved = await ideaSavedFrom(db, classId, mottoId);
  const motto = await mottoById(db, mottoId);
  const words = motto ? mottoWords(forClass(motto, await classById(db, classId))) : found(saved);
  if (saved && sameWords(saved, words)) return likeInstead(call, saved);
  // The entry or the class's year has changed since. The earlier idea stays, as words of its own.
  if (saved) await saveIdea(db, { ...saved, mottoId: null });

  const row = { ...(await newRow(call, words)), mottoId };
  const typedBefore =
    (await repeatOrRefuse(call, words)) ??
    (await namesakes(call, words)).find(({ subline }) => !subline);
  if (!typedBefore) return add(call, row);
  const merged = { ...row, mergedIntoId: typedBefore.mergedIntoId ?? typedBefore.id };
  await insertIdea(db, merged);
  return likeInstead(call, merged);
}

export const addIdea: Controller<typeof api.addIdea> = (call) => {
  const { mottoId, text, subline = "" } = call.body;
  return mottoId ? saveFromArchive(call, mottoId) : addOwn(call, { text: found(text), subline });
};
