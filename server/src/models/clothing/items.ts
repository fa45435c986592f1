import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { Tables } from "../tables";

type ItemRow = Tables["clothingItems"];

type Derived =
  | "sizes"
  | "colours"
  | "orderedQuantity"
  | "piecesTowardsMinimum"
  | "everOrdered"
  | "sharesMinimumWith";

export type Item = Omit<ClothingItem, Derived> & Pick<ItemRow, "position" | "minimumGroup">;

const toItem = (row: ItemRow): Item => ({
  ...row,
  sizeOptions: JSON.parse(row.sizeOptions),
  colourOptions: JSON.parse(row.colourOptions),
  personalText: row.personalText && JSON.parse(row.personalText),
  sizeTable: row.sizeTable && JSON.parse(row.sizeTable),
  withdrawn: row.withdrawn === 1,
  notMade: row.notMade === 1,
});

const toRow = (item: Item): ItemRow => ({
  ...item,
  sizeOptions: JSON.stringify(item.sizeOptions),
  colourOptions: JSON.stringify(item.colourOptions),
  personalText: item.personalText && JSON.stringify(item.personalText),
  sizeTable: item.sizeTable && JSON.stringify(item.sizeTable),
  withdrawn: item.withdrawn ? 1 : 0,
  notMade: item.notMade ? 1 : 0,
});

const inRound = (db: Db, roundId: string) =>
  db.selectFrom("clothingItems").selectAll().where("roundId", "=", roundId).orderBy("position");

const itemRows = prepared((db, { roundId }: { roundId: string }) => inRound(db, roundId));

/** A round's collection in the organisers' order, withdrawn and dropped items included. */
export const itemsOf = async (db: Db, roundId: string): Promise<Item[]> =>
  (await itemRows(db, { roundId })).map(toItem);

const countedRows = prepared((db, { roundId }: { roundId: string }) =>
  inRound(db, roundId).select(({ selectFrom }) => {
    const orders = selectFrom("orders").whereRef("itemId", "=", "clothingItems.id");
    const active = orders.where("status", "=", "active");
    return [
      active.select(({ fn }) => fn.sum<number>("quantity").as("pieces")).as("pieces"),
      orders.select("status").limit(1).as("someStatus"),
    ];
  }),
);

/** As `itemsOf`, with what was ordered of each. */
export const countedItemsOf = async (db: Db, roundId: string) =>
  (await countedRows(db, { roundId })).map((row) =>
    Object.assign(toItem(row), {
      orderedQuantity: row.pieces ?? 0,
      everOrdered: row.someStatus !== null,
    }),
  );

/** Those of these items that belong to the class, by round and then in the organisers' order. */
export const itemsAmong = async (db: Db, classId: string, ids: string[]): Promise<Item[]> =>
  (
    await db
      .selectFrom("clothingItems")
      .selectAll()
      .where("classId", "=", classId)
      .where("id", "in", ids)
      .orderBy("roundId")
      .orderBy("position")
      .execute()
  ).map(toItem);

const offerRow = prepared((db, { classId, itemId }: { classId: string; itemId: string }) =>
  db
    .selectFrom("clothingItems")
    .innerJoin("rounds", "rounds.id", "clothingItems.roundId")
    .selectAll("clothingItems")
    .select("deadline")
    .where("clothingItems.id", "=", itemId)
    .where("clothingItems.classId", "=", classId),
);

/** An item of this class with its round's deadline: all that an order is checked against. */
export async function offerOf(db: Db, classId: string, itemId: string) {
  const [found] = await offerRow(db, { classId, itemId });
  if (!found) return undefined;
  const { deadline, ...row } = found;
  return { item: toItem(row), deadline };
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
