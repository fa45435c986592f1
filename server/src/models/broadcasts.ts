import { BROADCAST_LIMITS } from "@yearbook/common/limits/broadcasts";
import type { Db } from "./database/database";
import { asPage } from "./database/paging";
import type { Tables } from "./tables";

const newestOf = (db: Db, classId: string) =>
  db.selectFrom("broadcasts").where("classId", "=", classId).orderBy("id", "desc");

export async function broadcastPage(db: Db, classId: string, before?: string) {
  const { perPage } = BROADCAST_LIMITS;
  const rows = await newestOf(db, classId)
    .selectAll()
    .where("deleted", "=", 0)
    .$if(before !== undefined, (query) => query.where("id", "<", before ?? ""))
    .limit(perPage + 1)
    .execute();
  return asPage(rows, perPage, (row) => row.id);
}

export const broadcastById = (db: Db, id: string) =>
  db
    .selectFrom("broadcasts")
    .selectAll()
    .where("id", "=", id)
    .where("deleted", "=", 0)
    .executeTakeFirst();

/** Includes deleted broadcasts. */
export const latestSendTimes = (db: Db, classId: string, count: number) =>
  newestOf(db, classId).select("sentAt").limit(count).execute();

export const insertBroadcast = (db: Db, row: Tables["broadcasts"]) =>
  db.insertInto("broadcasts").values(row).execute();

export const emptyBroadcast = (db: Db, id: string) =>
  db
    .updateTable("broadcasts")
    .set({ subject: "", body: "", deleted: 1 })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
