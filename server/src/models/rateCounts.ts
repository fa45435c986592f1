import type { Db } from "./database/database";

/** Adds one to a counter, starting a new window if the old one is over. */
export async function countUp(db: Db, id: string, now: string, resetsAt: string) {
  await db.deleteFrom("rateCounts").where("id", "=", id).where("resetsAt", "<=", now).execute();
  return db
    .insertInto("rateCounts")
    .values({ id, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((row) => ({ count: row("rateCounts.count", "+", 1) })),
    )
    .returning(["count", "resetsAt"])
    .executeTakeFirstOrThrow();
}

export const countDown = (db: Db, id: string) =>
  db
    .updateTable("rateCounts")
    .set((row) => ({ count: row("count", "-", 1) }))
    .where("id", "=", id)
    .where("count", ">", 0)
    .execute();

export const deleteExpiredCounts = (db: Db, now: string) =>
  db.deleteFrom("rateCounts").where("resetsAt", "<=", now).execute();
