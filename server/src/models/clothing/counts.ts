import { sql } from "kysely";
import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { RoundKey } from "./rounds";

const madeItemIds = (db: Db, roundId: string) =>
  db
    .selectFrom("clothingItems")
    .select("id")
    .where("roundId", "=", roundId)
    .where("notMade", "=", 0);

const countedOrders = (db: Db, roundId: string) =>
  db
    .selectFrom("orders")
    // Unlike a join, this reads the index in its order, so SQLite groups without sorting.
    .where("itemId", "in", madeItemIds(db, roundId))
    .where("status", "=", "active");

/** Pieces per item, size and colour, where there are any and they are being made. */
export const countsOf = prepared((db, { roundId }: { roundId: string }) =>
  countedOrders(db, roundId)
    .select(({ fn }) => [
      "itemId",
      "sizeId",
      "colourId",
      fn.sum<number>("quantity").as("quantity"),
      sql<number>`sum(case when "personalText" is null then 0 else quantity end)`.as(
        "personalised",
      ),
    ])
    .groupBy(["itemId", "sizeId", "colourId"]),
);

/** One row: the people who get something, and the names on the back. */
export const headcountsOf = prepared((db, { roundId }: RoundKey) => {
  const people = countedOrders(db, roundId).select(({ fn }) =>
    fn.count<number>(fn.coalesce("userId", "guestId")).distinct().as("count"),
  );
  const names = db
    .selectFrom("backPrintNames")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("roundId", "=", roundId)
    .where("admitted", "=", 1)
    .where("omitted", "is", null)
    .where(sql<boolean>`coalesce(spelling, "firstName" || surname) <> ''`);
  return db.selectNoFrom([people.$asScalar().as("people"), names.$asScalar().as("backPrintNames")]);
});

export async function countHandedOut(db: Db, roundId: string, itemId?: string): Promise<number> {
  const { pieces } = await countedOrders(db, roundId)
    .innerJoin("handOuts", "handOuts.orderId", "orders.id")
    .whereRef("handOuts.version", "=", "orders.version")
    .where((row) => row.and({ itemId }))
    .select(({ fn }) => fn.sum<number | null>("quantity").as("pieces"))
    .executeTakeFirstOrThrow();
  return pieces ?? 0;
}
