import { variantOf } from "@yearbook/common/rules/printer/grids";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import type { OrderTotal } from "@yearbook/common/schemas/orders";
import { sql } from "kysely";
import { isPostgres, type Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { Tables } from "../tables";

export type Count = Omit<Tables["orderCounts"], "stripe">;

// On PostgreSQL a row stays locked until its commit is on disk. Spreading each sum over a few rows
// keeps a rush on one hoodie from queueing behind a single one.
const STRIPES = 8;

const addToStripe = prepared(
  (db, { itemId, sizeId, colourId, stripe, quantity }: Tables["orderCounts"]) =>
    db
      .insertInto("orderCounts")
      .values({ itemId, sizeId, colourId, stripe, quantity })
      .onConflict((conflict) =>
        conflict
          .columns(["itemId", "sizeId", "colourId", "stripe"])
          .doUpdateSet((row) => ({ quantity: row("orderCounts.quantity", "+", quantity) })),
      ),
);

/** Takes its rows in one fixed order, so that two opposite edits cannot deadlock. */
export async function addToCounts(db: Db, changes: Count[]): Promise<void> {
  const stripe = isPostgres(db) ? Math.floor(Math.random() * STRIPES) : 0;
  const inOrder = changes.toSorted((a, b) => (variantOf(a) < variantOf(b) ? -1 : 1));
  for (const change of inOrder) await addToStripe(db, { ...change, stripe });
}

const itemIdsOf = (db: Db, classId: string) =>
  db.selectFrom("clothingItems").select("id").where("classId", "=", classId);

/** After changing many orders at once. Needs the class's exclusive lock. */
export async function recount(db: Db, classId: string): Promise<void> {
  await db.deleteFrom("orderCounts").where("itemId", "in", itemIdsOf(db, classId)).execute();
  const sums = db
    .selectFrom("orders")
    .select(({ fn, lit }) => [
      "itemId",
      "sizeId",
      "colourId",
      lit(0).as("stripe"),
      fn.sum<number>("quantity").as("quantity"),
    ])
    .where("classId", "=", classId)
    .where("status", "=", "active")
    .groupBy(["itemId", "sizeId", "colourId"]);
  await db
    .insertInto("orderCounts")
    .columns(["itemId", "sizeId", "colourId", "stripe", "quantity"])
    .expression(sums)
    .execute();
}

/** Pieces per item, size and colour, where there are any. Its cost does not grow with the orders. */
export const countsOf = prepared((db, { classId }: { classId: string }) =>
  db
    .selectFrom("orderCounts")
    .select(({ fn }) => ["itemId", "sizeId", "colourId", fn.sum<number>("quantity").as("quantity")])
    // Unlike a join, this reads the rows in key order, so SQLite groups them without sorting.
    .where("itemId", "in", itemIdsOf(db, classId))
    .groupBy(["itemId", "sizeId", "colourId"])
    .having(sql`sum(quantity)`, ">", 0),
);

const itemsWithCounts = prepared((db, { classId }: { classId: string }) =>
  db
    .selectFrom("clothingItems")
    .select(({ selectFrom }) => [
      "id",
      "sizeOptions",
      "colourOptions",
      // One text per item crosses from the database several times faster than a row per count.
      selectFrom("orderCounts")
        .select(
          sql<string>`string_agg("sizeId" || ' ' || "colourId" || ',' || quantity, ',')`.as("all"),
        )
        .whereRef("itemId", "=", "clothingItems.id")
        .as("counts"),
    ])
    .where("classId", "=", classId)
    .orderBy("position"),
);

/** In the collection's order: by item, then size, then colour. */
export async function totalsOf(db: Db, classId: string): Promise<OrderTotal[]> {
  const totals: OrderTotal[] = [];
  for (const item of await itemsWithCounts(db, { classId })) {
    const quantities = new Map<string, number>();
    const cells = item.counts?.split(",") ?? [];
    for (let at = 0; at < cells.length; at += 2) {
      const variant = cells[at]!;
      quantities.set(variant, (quantities.get(variant) ?? 0) + Number(cells[at + 1]));
    }
    const colours = JSON.parse(item.colourOptions) as ItemOption[];
    for (const size of JSON.parse(item.sizeOptions) as ItemOption[]) {
      for (const colour of colours) {
        const quantity = quantities.get(`${size.id} ${colour.id}`);
        if (quantity)
          totals.push({ itemId: item.id, size: size.name, colour: colour.name, quantity });
      }
    }
  }
  return totals;
}
