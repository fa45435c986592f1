import { lock, type Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { MemberKey } from "../members";
import type { Tables } from "../tables";
import { addToCounts, recount } from "./counts";

export type OrderRow = Tables["orders"];

// Every write to orders lives here, because each must keep the counts in step.

const insertRow = prepared((db, order: OrderRow) =>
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
    status: order.status,
    orderedPriceCents: order.orderedPriceCents,
    version: order.version,
    updatedAt: order.updatedAt,
  }),
);

export async function insertOrder(db: Db, order: OrderRow): Promise<void> {
  await insertRow(db, order);
  await addToCounts(db, [order]);
}

export const orderById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("orders").selectAll().where("id", "=", id),
);

/** Order writes share the class's lock, so an edit needs one on its own order. */
export async function lockedOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  await lock(db, `order ${id}`);
  return (await orderById(db, { id }))[0];
}

/** `before` is the active order as `lockedOrder` gave it. */
export async function replaceOrder(db: Db, before: OrderRow, after: OrderRow): Promise<void> {
  await db.updateTable("orders").set(after).where("id", "=", before.id).execute();
  const taken = { ...before, quantity: -before.quantity };
  await addToCounts(db, after.status === "active" ? [taken, after] : [taken]);
}

type OrderFilter = { classId: string } & Partial<
  Pick<OrderRow, "userId" | "itemId" | "sizeId" | "colourId">
>;

/** Changes every active order that matches, and returns whose they are. */
export async function changeOrders(
  db: Db,
  filter: OrderFilter,
  change: Partial<OrderRow> & Pick<OrderRow, "updatedAt">,
) {
  const changed = await db
    .updateTable("orders")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where((row) => row.and({ ...filter, status: "active" }))
    .returning("userId")
    .execute();
  if (changed.length) await recount(db, filter.classId);
  return changed;
}

export async function deleteOrdersOf(db: Db, { classId, userId }: MemberKey): Promise<void> {
  await db
    .deleteFrom("orders")
    .where("userId", "=", userId)
    .where("classId", "=", classId)
    .execute();
  await recount(db, classId);
}

/** In the order placed. */
export const activeOrderRows = (db: Db, classId: string, userId?: string) =>
  db
    .selectFrom("orders")
    .selectAll()
    .where((row) => row.and({ classId, userId, status: "active" }))
    .orderBy("id")
    .execute();

/** How many active orders of an item each person has per size and colour. */
export const usesOfItem = (db: Db, itemId: string) =>
  db
    .selectFrom("orders")
    .select(({ fn }) => ["userId", "sizeId", "colourId", fn.countAll<number>().as("orders")])
    .where("itemId", "=", itemId)
    .where("status", "=", "active")
    .groupBy(["userId", "sizeId", "colourId"])
    .execute();

/** Cancelled orders count here. */
export const wasEverOrdered = async (db: Db, itemId: string) =>
  (await db.selectFrom("orders").select("id").where("itemId", "=", itemId).limit(1).execute())
    .length > 0;
