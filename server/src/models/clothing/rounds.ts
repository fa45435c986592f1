import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { Tables } from "../tables";

const roundRow = prepared((db, { classId }: { classId: string }) =>
  db.selectFrom("clothingRounds").select(["deadline", "remindedAt"]).where("classId", "=", classId),
);

/** The deadline is null until ordering is first opened. */
export async function roundOf(db: Db, classId: string) {
  const [row] = await roundRow(db, { classId });
  return { deadline: row?.deadline ?? null, remindedAt: row?.remindedAt ?? null };
}

/** Moves the deadline and records who did. */
export async function saveRoundChange(db: Db, change: Tables["roundChanges"]): Promise<void> {
  const { classId, deadline } = change;
  await db
    .insertInto("clothingRounds")
    .values({ classId, deadline, remindedAt: null })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet({ deadline }))
    .execute();
  await db.insertInto("roundChanges").values(change).execute();
}

export const saveRemindedAt = (db: Db, classId: string, remindedAt: string) =>
  db.updateTable("clothingRounds").set({ remindedAt }).where("classId", "=", classId).execute();

export const roundChangesOf = (db: Db, classId: string) =>
  db
    .selectFrom("roundChanges")
    .selectAll()
    .where("classId", "=", classId)
    .orderBy("id", "desc")
    .limit(CLOTHING_LIMITS.deadlineChangesShown)
    .execute();
