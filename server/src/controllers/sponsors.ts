import type * as api from "@yearbook/common/endpoints/sponsors";
import { SPONSOR_LIMITS } from "@yearbook/common/limits/sponsors";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sponsorTotals } from "@yearbook/common/rules/sponsors";
import { SPONSOR_DEFAULTS } from "@yearbook/common/schemas/sponsors";
import { newId } from "../adapters/ids";
import { countRecords } from "../models/classes";
import {
  deleteSponsorRow,
  insertSponsor,
  saveSponsor,
  sponsorById,
  sponsorsOf,
} from "../models/sponsors";
import { found, type Controller } from "./call";

export const listSponsors: Controller<typeof api.listSponsors> = async ({ db, classId }) => {
  const items = await sponsorsOf(db, classId);
  return { items, totals: sponsorTotals(items) };
};

export const createSponsor: Controller<typeof api.createSponsor> = async (call) => {
  const { db, classId, body } = call;
  const limit = SPONSOR_LIMITS.perClass;
  if ((await countRecords(db, "sponsors", classId)) >= limit) {
    throw new Refusal("too_many_sponsors", { limit });
  }
  const sponsor = { id: newId(), classId, ...SPONSOR_DEFAULTS, ...body };
  await insertSponsor(db, sponsor);
  return sponsor;
};

export const getSponsor: Controller<typeof api.getSponsor> = async ({ db, params }) =>
  found(await sponsorById(db, params.id));

export const updateSponsor: Controller<typeof api.updateSponsor> = async ({ db, params, body }) => {
  const sponsor = { ...found(await sponsorById(db, params.id)), ...body };
  await saveSponsor(db, sponsor);
  return sponsor;
};

export const deleteSponsor: Controller<typeof api.deleteSponsor> = async (call) => {
  await deleteSponsorRow(call.db, call.params.id);
};
