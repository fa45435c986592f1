import { inSlices, type Db } from "../database/database";
import type { Tables } from "../tables";

/** Those of these orders that belong to the class, each with the tick that holds for it. */
export const ordersAmong = (db: Db, classId: string, ids: string[]) =>
  db
    .selectFrom("orders")
    .leftJoin("handOuts", (join) =>
      join.onRef("orderId", "=", "id").onRef("handOuts.version", "=", "orders.version"),
    )
    .select(["id", "orders.version", "tickId"])
    .where("id", "in", ids)
    .where("classId", "=", classId)
    .execute();

export const saveHandOuts = (db: Db, rows: Tables["handOuts"][]) =>
  inSlices(rows, (slice) =>
    db
      .insertInto("handOuts")
      .values(slice)
      .onConflict((conflict) =>
        conflict.column("orderId").doUpdateSet(({ ref }) => ({
          version: ref("excluded.version"),
          tickId: ref("excluded.tickId"),
        })),
      )
      .execute(),
  );

export const deleteHandOuts = (db: Db, orderIds: string[]) =>
  inSlices(orderIds, (slice) => db.deleteFrom("handOuts").where("orderId", "in", slice).execute());
