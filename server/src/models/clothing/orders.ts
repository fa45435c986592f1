import { sql } from "kysely";
import { lock, type Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { MemberKey } from "../members";
import type { Tables } from "../tables";
import type { RoundKey } from "./rounds";

export type OrderRow = Tables["orders"];

export const insertOrder = prepared((db, order: OrderRow) =>
  db.insertInto("orders").values({
    id: order.id,
    classId: order.classId,
    userId: order.userId,
    guestId: order.guestId,
    enteredBy: order.enteredBy,
    itemId: order.itemId,
    sizeId: order.sizeId,
    colourId: order.colourId,
    quantity: order.quantity,
    personalText: order.personalText,
    status: order.status,
    cancellationUntold: order.cancellationUntold,
    orderedPriceCents: order.orderedPriceCents,
    version: order.version,
    updatedAt: order.updatedAt,
  }),
);

export const orderById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("orders").selectAll().where("id", "=", id),
);

/** Order writes share the class's lock, so an edit needs one on its own order. */
export async function lockedOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  await lock(db, `order ${id}`);
  return (await orderById(db, { id }))[0];
}

export const saveOrder = (db: Db, order: OrderRow) =>
  db.updateTable("orders").set(order).where("id", "=", order.id).execute();

const itemIdsOf = (db: Db, roundId: string) =>
  db.selectFrom("clothingItems").select("id").where("roundId", "=", roundId);

/** Changes every active order of the round that matches, and returns them. */
export const changeOrders = (
  db: Db,
  { roundId }: RoundKey,
  filter: Partial<Pick<OrderRow, "userId" | "itemId" | "sizeId" | "colourId">>,
  change: Partial<OrderRow> & Pick<OrderRow, "updatedAt">,
) =>
  db
    .updateTable("orders")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where("itemId", "in", itemIdsOf(db, roundId))
    .where((row) => row.and({ ...filter, status: "active" }))
    .returningAll()
    .execute();

/** Dates an item's orders anew, and leaves their versions, since none has changed. */
export const redateOrders = (db: Db, itemId: string, updatedAt: string) =>
  db
    .updateTable("orders")
    .set({ updatedAt })
    .where((row) => row.and({ itemId, status: "active" }))
    .execute();

const activeWithTicks = (db: Db) =>
  db
    .selectFrom("orders")
    .leftJoin("handOuts", (join) =>
      join.onRef("orderId", "=", "orders.id").onRef("handOuts.version", "=", "orders.version"),
    )
    .selectAll("orders")
    .select("tickId")
    .where("status", "=", "active")
    .orderBy("orders.id");

const rowsOfRound = prepared((db, { roundId }: RoundKey) =>
  activeWithTicks(db).where("itemId", "in", itemIdsOf(db, roundId)),
);

const rowsOfMember = prepared((db, { classId, roundId, userId }: RoundKey & MemberKey) =>
  activeWithTicks(db)
    .where("userId", "=", userId)
    .where("orders.classId", "=", classId)
    .where(({ exists }) =>
      exists(itemIdsOf(db, roundId).whereRef("id", "=", sql.ref("orders.itemId"))),
    ),
);

/** In the order placed, each with the hand-out tick that holds for it as it is now. */
export const activeOrderRows = (db: Db, round: RoundKey, userId?: string) =>
  userId ? rowsOfMember(db, { ...round, userId }) : rowsOfRound(db, round);

/** The round in which a member's orders last changed. */
export async function lastRoundIdOf(db: Db, { classId, userId }: MemberKey) {
  const last = await db
    .selectFrom("orders")
    .innerJoin("clothingItems", "clothingItems.id", "orders.itemId")
    .select("roundId")
    .where("userId", "=", userId)
    .where("orders.classId", "=", classId)
    .orderBy("updatedAt", "desc")
    .orderBy("orders.id", "desc")
    .limit(1)
    .executeTakeFirst();
  return last?.roundId;
}

/** Returns each only once. */
export const takeUntoldCancellations = (db: Db, { classId, userId }: MemberKey) =>
  db
    .updateTable("orders")
    .set({ cancellationUntold: 0 })
    .where((row) => row.and({ userId, classId, cancellationUntold: 1 }))
    .returningAll()
    .execute();
