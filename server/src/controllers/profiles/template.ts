import type * as api from "@yearbook/common/endpoints/profiles";
import { fieldProblem, reviseFields } from "@yearbook/common/rules/profileTemplate";
import { newId } from "../../adapters/ids";
import { saveTemplate, templateOf } from "../../models/profileTemplates";
import type { Controller } from "../call";

export const getTemplate: Controller<typeof api.getTemplate> = async ({ db, classId }) => ({
  classId,
  ...(await templateOf(db, classId)),
});

export const setTemplate: Controller<typeof api.setTemplate> = async ({ db, classId, body }) => {
  const { fields, photoSlots } = body;
  fields.forEach((field, index) => {
    const problem = fieldProblem(field, fields.slice(0, index));
    if (problem) throw problem;
  });
  const template = { ...reviseFields(await templateOf(db, classId), fields, newId), photoSlots };
  await saveTemplate(db, classId, template);
  return { classId, ...template };
};
