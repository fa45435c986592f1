import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { Tables } from "../tables";

type ItemRow = Tables["clothingItems"];

export type Item = Omit<ClothingItem, "sizes" | "colours" | "orderedQuantity"> & {
  position: number;
};

const toItem = <Row extends ItemRow>(row: Row) => ({
  ...row,
  sizeOptions: JSON.parse(row.sizeOptions) as ItemOption[],
  colourOptions: JSON.parse(row.colourOptions) as ItemOption[],
  withdrawn: row.withdrawn === 1,
});

const toRow = (item: Item): ItemRow => ({
  ...item,
  sizeOptions: JSON.stringify(item.sizeOptions),
  colourOptions: JSON.stringify(item.colourOptions),
  withdrawn: item.withdrawn ? 1 : 0,
});

const itemRows = prepared((db, { classId }: { classId: string }) =>
  db.selectFrom("clothingItems").selectAll().where("classId", "=", classId).orderBy("position"),
);

/** The collection in the organisers' order, withdrawn items included. */
export const itemsOf = async (db: Db, classId: string): Promise<Item[]> =>
  (await itemRows(db, { classId })).map(toItem);

const offerRow = prepared((db, { classId, itemId }: { classId: string; itemId: string }) =>
  db
    .selectFrom("clothingItems")
    .leftJoin("clothingRounds", "clothingRounds.classId", "clothingItems.classId")
    .selectAll("clothingItems")
    .select("deadline")
    .where("id", "=", itemId)
    .where("clothingItems.classId", "=", classId),
);

/** An item of this class with the class's deadline: all that an order is checked against. */
export async function offerOf(db: Db, classId: string, itemId: string) {
  const [found] = await offerRow(db, { classId, itemId });
  if (!found) return undefined;
  const { deadline, ...row } = found;
  const item: Item = toItem(row);
  return { item, deadline };
}

export const insertItem = (db: Db, item: Item) =>
  db.insertInto("clothingItems").values(toRow(item)).execute();

export const saveItem = (db: Db, item: Item) =>
  db.updateTable("clothingItems").set(toRow(item)).where("id", "=", item.id).execute();

export const deleteItemRow = (db: Db, id: string) =>
  db.deleteFrom("clothingItems").where("id", "=", id).execute();

export const setPosition = prepared((db, { id, position }: { id: string; position: number }) =>
  db.updateTable("clothingItems").set({ position }).where("id", "=", id),
);
