import { fullName, numberNamesakes, withNamesakeNumber } from "@yearbook/common/rules/names";
import type { Insertable } from "kysely";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export interface MemberKey {
  classId: string;
  userId: string;
}

export const membershipOf = prepared((db, { classId, userId }: MemberKey) =>
  db
    .selectFrom("memberships")
    .select(["role", "removed"])
    .where("userId", "=", userId)
    .where("classId", "=", classId),
);

const memberRows = prepared((db, { classId }: { classId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(({ fn }) => [
      "userId",
      "classId",
      "role",
      "removed",
      "joinedAt",
      fn.coalesce("memberships.firstName", "users.firstName").as("firstName"),
      fn.coalesce("memberships.surname", "users.surname").as("surname"),
    ])
    .where("classId", "=", classId)
    .orderBy("joinedAt")
    .orderBy("memberships.id"),
);

/** Everyone who joined, removed members included, in the order of joining. */
export async function membersOf(db: Db, classId: string) {
  return numberNamesakes(await memberRows(db, { classId })).map((row) => ({
    ...row,
    removed: row.removed === 1,
    displayName: fullName(row),
    distinctName: withNamesakeNumber(fullName(row), row.namesakeNumber),
  }));
}

export type MemberRow = Awaited<ReturnType<typeof membersOf>>[number];

export const activeMembersOf = async (db: Db, classId: string) =>
  (await membersOf(db, classId)).filter((member) => !member.removed);

/** Looks up the name to show for an author; null for one whose account is gone. */
export async function nameLookup(db: Db, classId: string) {
  const members = await membersOf(db, classId);
  const names = new Map(members.map((member) => [member.userId, member.distinctName]));
  return (userId: string | null): string | null => (userId ? (names.get(userId) ?? null) : null);
}

/** The active members; with `among`, only those of these people. */
export async function countMembers(db: Db, classId: string, among?: string[]): Promise<number> {
  const { count } = await db
    .selectFrom("memberships")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("classId", "=", classId)
    .where("removed", "=", 0)
    .$if(among !== undefined, (query) => query.where("userId", "in", among ?? []))
    .executeTakeFirstOrThrow();
  return count;
}

/** Includes the classes that the person was removed from. */
export async function classIdsEverJoined(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("memberships")
    .select("classId")
    .where("userId", "=", userId)
    .orderBy("classId")
    .execute();
  return rows.map(({ classId }) => classId);
}

export const insertMembership = (db: Db, row: Insertable<Tables["memberships"]>) =>
  db.insertInto("memberships").values(row).execute();

export const updateMembership = (
  db: Db,
  { classId, userId }: MemberKey,
  change: Partial<Tables["memberships"]>,
) =>
  db
    .updateTable("memberships")
    .set(change)
    .where("userId", "=", userId)
    .where("classId", "=", classId)
    .execute();
