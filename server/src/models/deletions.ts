import type { Db } from "./database/database";
import type { Tables } from "./tables";

export type Deletion = Omit<Tables["deletions"], "dueAt">;

export const saveDeletion = (db: Db, { id, kind, classId }: Deletion, dueAt: string) =>
  db
    .insertInto("deletions")
    .values({ id, kind, classId, dueAt })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ dueAt }))
    .execute();

export const postponeDeletion = (db: Db, id: string, dueAt: string) =>
  db.updateTable("deletions").set({ dueAt }).where("id", "=", id).execute();

export const endDeletion = (db: Db, id: string) =>
  db.deleteFrom("deletions").where("id", "=", id).execute();

export const dueDeletion = (db: Db, now: string) =>
  db
    .selectFrom("deletions")
    .selectAll()
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
