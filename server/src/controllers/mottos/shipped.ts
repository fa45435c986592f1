import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { Motto } from "@yearbook/common/schemas/mottos";
import german from "../../data/mottos/de.json" with { type: "json" };
import english from "../../data/mottos/en.json" with { type: "json" };
import { lock, type Db } from "../../models/database/database";
import { allMottos, markShipped, saveMottos, shippedIds } from "../../models/mottos";

export const SHIPPED_MOTTOS: readonly Motto[] = [
  ...german.map((motto) => ({ ...motto, language: "de" as const })),
  ...english.map((motto) => ({ ...motto, language: "en" as const })),
];

/** Offers each shipped motto to a database once; from then on it is the operator's. */
export async function addShippedMottos(db: Db, shipped = SHIPPED_MOTTOS): Promise<void> {
  await lock(db, "operators");
  const offered = await shippedIds(db);
  const fresh = shipped.filter(({ id }) => !offered.has(id));
  if (fresh.length === 0) return;
  const present = await allMottos(db);
  const ids = new Set(present.map(({ id }) => id));
  const titles = new Set(present.map(({ title }) => sameTextKey(title)));
  const missing = fresh.filter(({ id, title }) => !ids.has(id) && !titles.has(sameTextKey(title)));
  await saveMottos(db, missing);
  await markShipped(
    db,
    fresh.map(({ id }) => id),
  );
}
