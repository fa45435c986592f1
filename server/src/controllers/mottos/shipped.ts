import { isDeepStrictEqual } from "node:util";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import { parseKeywords } from "@yearbook/common/rules/mottos/keywords";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { GERMAN_MOTTOS } from "../../data/mottos/de";
import { ENGLISH_MOTTOS } from "../../data/mottos/en";
import { lock, type Db } from "../../models/database/database";
import * as model from "../../models/mottos";

export const SHIPPED_MOTTOS: readonly Motto[] = [
  ...GERMAN_MOTTOS.map((motto) => ({ ...motto, language: "de" as const })),
  ...ENGLISH_MOTTOS.map((motto) => ({ ...motto, language: "en" as const })),
].map((motto) => ({ ...motto, keywords: parseKeywords(motto.keywords) }));

/** Adds, improves and retires entries as this release has them, except where the operator acted. */
export async function updateShippedMottos(db: Db, shipped = SHIPPED_MOTTOS): Promise<void> {
  await lock(db, "operators");
  const untouched = new Map((await model.mottosAsShipped(db)).map((motto) => [motto.id, motto]));
  const improved = shipped.filter(
    (motto) => untouched.has(motto.id) && !isDeepStrictEqual(motto, untouched.get(motto.id)),
  );
  const current = new Set(shipped.map(({ id }) => id));
  const retired = [...untouched.keys()].filter((id) => !current.has(id));
  await model.retireMottos(db, retired);
  await model.saveMottos(db, improved, { asShipped: true });
  await addFresh(db, shipped);
}

/** Each is offered once, so that one which the operator removed stays away. */
async function addFresh(db: Db, shipped: readonly Motto[]): Promise<void> {
  const offered = await model.shippedIds(db);
  const fresh = shipped.filter(({ id }) => !offered.has(id));
  if (fresh.length === 0) return;
  const present = await model.allMottos(db);
  const ids = new Set(present.map(({ id }) => id));
  const titles = new Set(present.map(({ title }) => sameTextKey(title)));
  const missing = fresh.filter(({ id, title }) => !ids.has(id) && !titles.has(sameTextKey(title)));
  await model.saveMottos(db, missing, { asShipped: true });
  await model.markShipped(
    db,
    fresh.map(({ id }) => id),
  );
}
