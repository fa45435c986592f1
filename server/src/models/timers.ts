import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export type Timer = Tables["timers"];

/** Sets a timer, or moves the one with the same class, kind and subject. */
export const setTimer = prepared((db, { classId, kind, subjectId, dueAt }: Timer) =>
  db
    .insertInto("timers")
    .values({ classId, kind, subjectId, dueAt })
    .onConflict((conflict) =>
      conflict.columns(["classId", "kind", "subjectId"]).doUpdateSet({ dueAt }),
    ),
);

/** With `dueAt`, only a timer that has not been moved since. Says whether there was one. */
export async function clearTimer(
  db: Db,
  { classId, kind, subjectId, dueAt }: Pick<Timer, "classId" | "kind"> & Partial<Timer>,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("timers")
    .where((row) => row.and({ classId, kind, subjectId, dueAt }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const dueTimers = (db: Db, now: string, limit: number) =>
  db
    .selectFrom("timers")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(limit)
    .execute();

/**
 * As `setTimer`, but leaves alone a timer that is due at `notBefore` or later. A burst of calls
 * then writes once, and does not queue for the timer's row on PostgreSQL.
 */
export const postponeTimer = prepared(
  (db, { classId, kind, subjectId, dueAt, notBefore }: Timer & { notBefore: string }) =>
    db
      .insertInto("timers")
      .columns(["classId", "kind", "subjectId", "dueAt"])
      .expression(
        db
          .selectNoFrom(({ val }) => [
            val(classId).as("classId"),
            val(kind).as("kind"),
            val(subjectId).as("subjectId"),
            val(dueAt).as("dueAt"),
          ])
          .where(({ not, exists }) =>
            not(
              exists(
                db
                  .selectFrom("timers")
                  .select("dueAt")
                  .where((row) => row.and({ classId, kind, subjectId }))
                  .where("dueAt", ">=", notBefore),
              ),
            ),
          ),
      )
      .onConflict((conflict) =>
        conflict.columns(["classId", "kind", "subjectId"]).doUpdateSet({ dueAt }),
      ),
);
