import type * as api from "@yearbook/common/endpoints/profiles";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { answerProblem, answersTo } from "@yearbook/common/rules/profileAnswers";
import type { Answers } from "@yearbook/common/schemas/profiles";
import { newId } from "../../adapters/ids";
import { photosIn } from "../../models/photos";
import { profileWhere, saveProfile, type ProfileRow } from "../../models/profiles";
import { templateOf } from "../../models/profileTemplates";
import type { Controller, MemberContext, SlowController } from "../call";
import { receivePhoto } from "../media/receivePhoto";
import { shownProfile } from "./gallery";

const storedProfile = ({ db, classId, userId }: MemberContext) =>
  profileWhere(db, { classId, userId });

async function ownProfile(context: MemberContext): Promise<ProfileRow> {
  const { classId, userId, now } = context;
  const stored = await storedProfile(context);
  return stored ?? { id: newId(), classId, userId, answers: {}, status: "draft", updatedAt: now };
}

export const getMyProfile: Controller<typeof api.getMyProfile> = async (call) => {
  const profile = await storedProfile(call);
  if (profile) return shownProfile(call, profile);
  const { classId, userId } = call;
  return { id: null, classId, userId, answers: {}, photoIds: [], status: "draft", updatedAt: null };
};

const lengthOf = (answers: Answers) => Object.values(answers).join("").length;

/** A profile that is past the limit already can still be submitted and shortened. */
function requireRoomFor(answers: Answers, before: Answers): void {
  const limit = PROFILE_LIMITS.profileLength;
  if (lengthOf(answers) > Math.max(limit, lengthOf(before))) {
    throw new Refusal("profile_too_long", { limit });
  }
}

export const saveMyProfile: Controller<typeof api.saveMyProfile> = async (call) => {
  const { answers: changes = {}, status } = call.body;
  const { fields, retiredFields } = await templateOf(call.db, call.classId);
  if (status && fields.length === 0) throw new Refusal("no_template");
  // A draft written offline may answer a field that has been taken out since.
  const known = [...fields, ...retiredFields];
  const key = Object.keys(changes).find((given) => !known.some((field) => field.key === given));
  if (key) throw new Refusal("unknown_field", { key });

  const before = await ownProfile(call);
  const answers = answersTo(known, { ...before.answers, ...changes });
  for (const field of fields) {
    // Classmates already see a submitted profile, so each change to it must be fit to show.
    const isChecked = status || (before.status === "submitted" && field.key in changes);
    const problem = isChecked && answerProblem(field, answers[field.key]);
    if (problem) throw problem;
  }
  requireRoomFor(answers, before.answers);
  const profile = { ...before, answers, status: status ?? before.status, updatedAt: call.now };
  await saveProfile(call.db, profile);
  return shownProfile(call, profile);
};

async function requireFreeSlot(context: MemberContext): Promise<void> {
  const { photoSlots } = await templateOf(context.db, context.classId);
  const photos = await photosIn(context.db, { profileId: (await ownProfile(context)).id });
  if (photos.length >= photoSlots) throw new Refusal("photo_slots_full");
}

export const uploadProfilePhoto: SlowController<typeof api.uploadProfilePhoto> = (call) =>
  receivePhoto(call, {
    albumId: null,
    requireRoom: requireFreeSlot,
    async profileId(context) {
      const profile = await ownProfile(context);
      await saveProfile(context.db, { ...profile, updatedAt: context.now });
      return profile.id;
    },
  });
