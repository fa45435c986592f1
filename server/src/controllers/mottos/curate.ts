import { isDeepStrictEqual } from "node:util";
import type * as api from "@yearbook/common/endpoints/mottos";
import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { likelyLanguage } from "@yearbook/common/rules/mottos/language";
import type { Motto, MottoFields } from "@yearbook/common/schemas/mottos";
import { newId } from "../../adapters/ids";
import type { Db } from "../../models/database/database";
import * as model from "../../models/mottos";
import { found, type Context, type Controller } from "../call";

export function newMotto(fields: Partial<MottoFields> & { title: string }): Motto {
  const { title, description = "", tags = [], keywords = [] } = fields;
  const { trademark = false, classic = false } = fields;
  const language = fields.language ?? likelyLanguage(title, description);
  return { id: newId(), title, description, tags, keywords, language, trademark, classic };
}

/** The refusal rolls the transaction back. */
export async function saveWithinLimits(db: Db, mottos: readonly Motto[]): Promise<void> {
  await model.saveMottos(db, mottos);
  const { archiveEntries, archiveBytes } = MOTTO_LIMITS;
  const { entries, bytes } = await model.archiveSize(db);
  if (entries > archiveEntries || bytes > archiveBytes) {
    const megabytes = archiveBytes / 2 ** 20;
    throw new Refusal("archive_full", { entries: archiveEntries, megabytes });
  }
}

export const createMotto: Controller<typeof api.createMotto> = async ({ db, body }) => {
  const motto = newMotto(body);
  await saveWithinLimits(db, [motto]);
  return motto;
};

/** With its `{year}`, unlike the one that readers get. */
export const storedMotto = ({ db }: Context, id = "") => model.mottoById(db, id);

export const updateMotto: Controller<typeof api.updateMotto> = async ({ db, params, body }) => {
  const before = found(await model.mottoById(db, params.id));
  const motto = { ...before, ...body };
  // Saving it unchanged would make it the operator's, which upgrades leave alone.
  if (!isDeepStrictEqual(motto, before)) await saveWithinLimits(db, [motto]);
  return motto;
};

export const removeMotto: Controller<typeof api.removeMotto> = async ({ db, params }) => {
  await model.deleteMotto(db, found(await model.mottoById(db, params.id)).id);
};

export const listMottoSaves: Controller<typeof api.listMottoSaves> = async ({ db }) => ({
  items: await model.classesPerMotto(db),
});
