import type * as api from "@yearbook/common/endpoints/prints";
import { letteringOf, saveLettering } from "../../models/prints/lettering";
import { classAsItIs } from "../../views/printedWith";
import { materialFor, printsOfItems } from "../../views/printMaterial";
import { planOf } from "../../views/prints";
import { drawFor } from "../../workers/drawings";
import { found, type Controller, type SlowController } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { designOf } from "./design";
import { roundOfPrintWith } from "./prints";

export const getDrawing: SlowController<typeof api.getDrawing> = async (call) => {
  const { round, itemId } = await roundOfPrintWith(call, call.params.id);
  const prints = await printsOfItems(call.db, round, [{ id: itemId }]);
  return drawFor(call.classId, found(prints.find(({ id }) => id === call.params.id)));
};

export const previewPrint: SlowController<typeof api.previewPrint> = async (call) => {
  const design = await designOf(call, call.query);
  const material = await materialFor(call.db, await roundMeant(call), [design]);
  return drawFor(call.classId, planOf(design, material));
};

/** As a front print of the usual width, so that the poster and that print are drawn only once. */
export const letterWords: SlowController<typeof api.letterWords> = async (call) => {
  const { db, classId, query } = call;
  const design = await designOf(call, {
    ...query,
    source: "motto",
    position: "front",
    layout: "year",
    heading: "",
  });
  const { motto } = await classAsItIs(db, classId);
  return drawFor(classId, planOf(design, { motto, names: [] }));
};

export const getLettering: Controller<typeof api.getLettering> = ({ db, classId }) =>
  letteringOf(db, classId);

export const setLettering: Controller<typeof api.setLettering> = async ({ db, classId, body }) => {
  const lettering = { ...(await letteringOf(db, classId)), ...body };
  await saveLettering(db, classId, lettering);
  return lettering;
};
