import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { MemberKey } from "../members";

/** All that a member can read of orders: the pieces per item, and their own with their ticks. */
export const ordersAsMemberSees = prepared((db, { classId, userId }: MemberKey) =>
  db
    .selectFrom("clothingItems")
    .select(({ selectFrom }) => [
      selectFrom("orders")
        .select(sql<number>`coalesce(sum(quantity), 0)`.as("pieces"))
        .whereRef("itemId", "=", "clothingItems.id")
        .where("status", "=", "active")
        .as("pieces"),
      selectFrom("orders")
        .leftJoin("handOuts", "handOuts.orderId", "orders.id")
        .select(
          sql<string>`string_agg(orders.version || ' ' || coalesce("tickId", ''), ',' order by orders.id)`.as(
            "own",
          ),
        )
        .where("userId", "=", userId)
        .where("classId", "=", classId)
        .as("own"),
    ])
    .where("classId", "=", classId)
    .orderBy("id"),
);
