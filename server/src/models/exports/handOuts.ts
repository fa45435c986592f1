import { inSlices, type Db } from "../database/database";
import type { Tables } from "../tables";

/** The version that was handed out, by order id. */
export async function handedOutVersions(db: Db, classId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom("handOuts")
    .innerJoin("orders", "orders.id", "handOuts.orderId")
    .select(["orderId", "handOuts.version"])
    .where("classId", "=", classId)
    .execute();
  return new Map(rows.map(({ orderId, version }) => [orderId, version]));
}

/** Those of these orders that belong to the class. */
export const ordersAmong = (db: Db, classId: string, ids: string[]) =>
  db
    .selectFrom("orders")
    .select(["id", "version"])
    .where("id", "in", ids)
    .where("classId", "=", classId)
    .execute();

export const saveHandOuts = (db: Db, rows: Tables["handOuts"][]) =>
  inSlices(rows, (slice) =>
    db
      .insertInto("handOuts")
      .values(slice)
      .onConflict((conflict) =>
        conflict.column("orderId").doUpdateSet(({ ref }) => ({ version: ref("excluded.version") })),
      )
      .execute(),
  );

export const deleteHandOuts = (db: Db, orderIds: string[]) =>
  inSlices(orderIds, (slice) => db.deleteFrom("handOuts").where("orderId", "in", slice).execute());
