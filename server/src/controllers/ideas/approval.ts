import type * as api from "@yearbook/common/endpoints/ideas";
import { ideaRulesOf, saveIdeaRules } from "../../models/ideaRules";
import type { Controller, MemberContext } from "../call";

/** 1 if the caller's new words have to wait for an organiser. */
export const awaitsApproval = async ({ db, classId, role }: MemberContext): Promise<0 | 1> =>
  role !== "organiser" && (await ideaRulesOf(db, classId)).needsApproval ? 1 : 0;

export const getIdeaRules: Controller<typeof api.getIdeaRules> = ({ db, classId }) =>
  ideaRulesOf(db, classId);

export const setIdeaRules: Controller<typeof api.setIdeaRules> = async ({ db, classId, body }) => {
  await saveIdeaRules(db, classId, body);
  return body;
};
