import { BROADCAST_LIMITS } from "@yearbook/common/limits/broadcasts";
import type { Db } from "./database/database";
import { asPage } from "./database/paging";
import type { Tables } from "./tables";

const shown = (db: Db) =>
  db
    .selectFrom("broadcasts")
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom("outbox")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .whereRef("broadcastId", "=", "broadcasts.id")
        .where("kind", "=", "mail")
        .as("mailsWaiting"),
    )
    .where("deleted", "=", 0);

export async function broadcastPage(db: Db, classId: string, before?: string) {
  const { perPage } = BROADCAST_LIMITS;
  const rows = await shown(db)
    .where("classId", "=", classId)
    .$if(before !== undefined, (query) => query.where("id", "<", before ?? ""))
    .orderBy("id", "desc")
    .limit(perPage + 1)
    .execute();
  return asPage(rows, perPage, (row) => row.id);
}

export const broadcastById = (db: Db, id: string) =>
  shown(db).where("id", "=", id).executeTakeFirst();

export type ShownBroadcast = NonNullable<Awaited<ReturnType<typeof broadcastById>>>;

/** Includes deleted broadcasts. */
export const latestSendTimes = (db: Db, classId: string, count: number) =>
  db
    .selectFrom("broadcasts")
    .select(["sentAt", "dayEndsAt"])
    .where("classId", "=", classId)
    .orderBy("id", "desc")
    .limit(count)
    .execute();

export const setRecipients = (db: Db, id: string, recipients: number) =>
  db.updateTable("broadcasts").set({ recipients }).where("id", "=", id).execute();

export const countFailedMail = (db: Db, id: string) =>
  db
    .updateTable("broadcasts")
    .set((row) => ({ mailsFailed: row("mailsFailed", "+", 1) }))
    .where("id", "=", id)
    .execute();

export const insertBroadcast = (db: Db, row: Tables["broadcasts"]) =>
  db.insertInto("broadcasts").values(row).execute();

export const emptyBroadcast = (db: Db, id: string) =>
  db
    .updateTable("broadcasts")
    .set({ subject: "", body: "", deleted: 1 })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();

/** Who sent the broadcast that this waiting mail belongs to, and the language of its recipient. */
export const partiesOfMail = (db: Db, entryId: string) =>
  db
    .selectFrom("outbox")
    .innerJoin("broadcasts", "broadcasts.id", "outbox.broadcastId")
    .innerJoin("users", "users.id", "outbox.userId")
    .select(["broadcasts.classId", "senderId", "language"])
    .where("outbox.id", "=", entryId)
    .executeTakeFirst();
