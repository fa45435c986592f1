import { sumOf } from "@yearbook/common/rules/arrays";
import type { Db } from "./database/database";

/** Adds to a counter, starting a new window if the old one is over. */
export async function countUp(db: Db, id: string, now: string, resetsAt: string, by = 1) {
  await db.deleteFrom("rateCounts").where("id", "=", id).where("resetsAt", "<=", now).execute();
  return db
    .insertInto("rateCounts")
    .values({ id, count: by, resetsAt })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((row) => ({ count: row("rateCounts.count", "+", by) })),
    )
    .returning(["count", "resetsAt"])
    .executeTakeFirstOrThrow();
}

export const runningCount = (db: Db, id: string, now: string) =>
  db
    .selectFrom("rateCounts")
    .select(["count", "resetsAt"])
    .where("id", "=", id)
    .where("resetsAt", ">", now)
    .executeTakeFirst();

export async function sumOfCounts(db: Db, firstId: string, lastId: string): Promise<number> {
  const rows = await db
    .selectFrom("rateCounts")
    .select("count")
    .where("id", ">=", firstId)
    .where("id", "<=", lastId)
    .execute();
  return sumOf(rows, ({ count }) => count);
}

export const countDown = (db: Db, id: string) =>
  db
    .updateTable("rateCounts")
    .set((row) => ({ count: row("count", "-", 1) }))
    .where("id", "=", id)
    .where("count", ">", 0)
    .execute();
