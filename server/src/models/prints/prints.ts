import { POSITIONS, type Position } from "@yearbook/common/rules/prints/positions";
import type { Db } from "../database/database";
import type { Tables } from "../tables";

export type StoredPrint = Omit<Tables["prints"], "accent"> & { accent: boolean };

const toPrint = (row: Tables["prints"]): StoredPrint => ({ ...row, accent: row.accent === 1 });

/** Of these items, each from front to sleeves. */
export async function printsOn(db: Db, itemIds: readonly string[]): Promise<StoredPrint[]> {
  if (itemIds.length === 0) return [];
  const rows = await db.selectFrom("prints").selectAll().where("itemId", "in", itemIds).execute();
  const placeOf = ({ itemId, position }: Tables["prints"]) =>
    itemIds.indexOf(itemId) * POSITIONS.length + POSITIONS.indexOf(position);
  return rows.sort((a, b) => placeOf(a) - placeOf(b)).map(toPrint);
}

export const roundOfPrint = (db: Db, id: string) =>
  db
    .selectFrom("prints")
    .innerJoin("clothingItems", "clothingItems.id", "prints.itemId")
    .select(["roundId", "itemId"])
    .where("prints.id", "=", id)
    .executeTakeFirst();

/** A print that replaces another keeps its id. */
export async function savePrint(db: Db, { id, accent, ...print }: StoredPrint): Promise<string> {
  const row = { ...print, accent: accent ? 1 : 0 } as const;
  const saved = await db
    .insertInto("prints")
    .values({ id, ...row })
    .onConflict((conflict) => conflict.columns(["itemId", "position"]).doUpdateSet(row))
    .returning("id")
    .executeTakeFirstOrThrow();
  return saved.id;
}

export const deletePrint = (db: Db, itemId: string, position: Position) =>
  db.deleteFrom("prints").where("itemId", "=", itemId).where("position", "=", position).execute();
