import { Refusal } from "@yearbook/common/refusals/refusal";
import { noteChange, type Audience } from "./changes";
import { lock, type Db, type LockMode } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export type ClassRow = Tables["classes"];

export const classKey = (id: string) => `class ${id}`;

/** Every write to a class holds this, so its checks stay true until it commits. */
export const holdClass = (db: Db, id: string, mode?: LockMode) => lock(db, classKey(id), mode);

/** For a write from outside the class's own routes: holds the class, and tells its open screens. */
export async function lockClass(db: Db, classId: string, tells: Audience = "class") {
  await holdClass(db, classId);
  const exists = await db.selectFrom("classes").select("id").where("id", "=", classId).execute();
  if (exists.length > 0) await noteChange(db, tells, { classId });
}

export const classById = (db: Db, id: string) =>
  db
    .selectFrom("classes")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("not_a_member"));

export const classByInviteCode = (db: Db, inviteCode: string) =>
  db.selectFrom("classes").selectAll().where("inviteCode", "=", inviteCode).executeTakeFirst();

const classRows = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("classes", "classes.id", "memberships.classId")
    .selectAll("classes")
    .select("role")
    .where("userId", "=", userId)
    .where("removed", "=", 0)
    .orderBy("memberships.id"),
);

/** The classes that a person is an active member of, in the order joined. */
export const classesOf = (db: Db, userId: string) => classRows(db, { userId });

export const insertClass = (db: Db, row: ClassRow) =>
  db.insertInto("classes").values(row).execute();

export const saveClass = (db: Db, row: ClassRow) =>
  db.updateTable("classes").set(row).where("id", "=", row.id).execute();

export const deleteClass = (db: Db, id: string) =>
  db.deleteFrom("classes").where("id", "=", id).execute();

/** A table whose rows have an id and belong to a class. */
export type ClassRecordTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; classId: string } ? Name : never;
}[keyof Tables];

export async function classIdOfRecord(db: Db, table: ClassRecordTable, id: string) {
  const row = await db
    // All of these tables have the two columns that the query names.
    .selectFrom(table as "memberships")
    .select("classId")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.classId;
}

export async function countRecords(db: Db, table: ClassRecordTable, classId: string) {
  const { count } = await db
    .selectFrom(table as "memberships")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("classId", "=", classId)
    .executeTakeFirstOrThrow();
  return count;
}
