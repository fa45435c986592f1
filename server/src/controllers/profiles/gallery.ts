import type * as api from "@yearbook/common/endpoints/profiles";
import { answersTo } from "@yearbook/common/rules/profileAnswers";
import { activeMembersOf, shownName } from "../../models/members";
import { photosIn } from "../../models/photos";
import { profileCardsOf, type ProfileRow } from "../../models/profiles";
import { templateOf } from "../../models/profileTemplates";
import { withOwners } from "../../views/profileOwners";
import { requireAuthorOrOrganiser, type Controller, type MemberContext } from "../call";
import { deleteInSteps } from "../deletions/inSteps";
import { visibleProfile } from "./visibility";

export async function shownProfile({ db, classId }: MemberContext, profile: ProfileRow) {
  const { fields } = await templateOf(db, classId);
  const photoIds = (await photosIn(db, { profileId: profile.id })).map(({ id }) => id);
  return { ...profile, answers: answersTo(fields, profile.answers), photoIds };
}

export const listProfiles: Controller<typeof api.listProfiles> = async (call) => {
  const { db, classId } = call;
  const members = await activeMembersOf(db, classId);
  const cards = withOwners(await profileCardsOf(db, classId, call), members);
  return {
    items: cards.map((card) => Object.assign(card, { name: card.owner.distinctName })),
    memberCount: members.length,
  };
};

export const getProfile: Controller<typeof api.getProfile> = async (call) => {
  const profile = await visibleProfile(call, call.params.id);
  const name = (await shownName(call.db, call.classId, profile.userId)) ?? "";
  return { ...(await shownProfile(call, profile)), name };
};

export const deleteProfile: Controller<typeof api.deleteProfile> = async (call) => {
  const { id, userId } = await visibleProfile(call, call.params.id);
  requireAuthorOrOrganiser(call, userId);
  await deleteInSteps(call, "profile", id);
};
