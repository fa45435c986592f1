import { sql } from "kysely";
import { prepared } from "../database/prepared";
import type { MemberKey } from "../members";

/** All that a member can read of orders: the pieces per item, and their own. */
export const ordersAsMemberSees = prepared((db, { classId, userId }: MemberKey) =>
  db
    .selectFrom("clothingItems")
    .select(({ selectFrom }) => [
      selectFrom("orderCounts")
        .select(sql<number>`coalesce(sum(quantity), 0)`.as("pieces"))
        .whereRef("itemId", "=", "clothingItems.id")
        .as("pieces"),
      selectFrom("orders")
        .select(sql<number>`count(*) + sum(version)`.as("own"))
        .where("userId", "=", userId)
        .where("classId", "=", classId)
        .as("own"),
    ])
    .where("classId", "=", classId)
    .orderBy("id"),
);
