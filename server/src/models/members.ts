import { fullName, numberNamesakes, withNamesakeNumber } from "@yearbook/common/rules/names";
import { sql, type Insertable } from "kysely";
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
    .select(["role", "removed", "hasLeft"])
    .where("userId", "=", userId)
    .where("classId", "=", classId),
);

const inOrderOfJoining = (db: Db, classId: string) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(({ fn }) => [
      "userId",
      fn.coalesce("memberships.firstName", "users.firstName").as("firstName"),
      fn.coalesce("memberships.surname", "users.surname").as("surname"),
    ])
    .where("classId", "=", classId)
    // So that those who have gone do not push a namesake who stays to a higher number.
    .orderBy("removed")
    .orderBy("joinedAt")
    .orderBy("memberships.id");

const memberRows = prepared((db, { classId }: { classId: string }) =>
  inOrderOfJoining(db, classId).select(({ fn }) => [
    "role",
    "removed",
    "hasLeft",
    "joinedAt",
    fn.coalesce("memberships.firstName", "memberships.surname").as("correction"),
  ]),
);

/** Everyone who joined, in the order of joining, with removed members last. */
export async function membersOf(db: Db, classId: string) {
  return numberNamesakes(await memberRows(db, { classId })).map((row) => ({
    classId,
    userId: row.userId,
    role: row.role,
    removed: row.removed === 1,
    hasLeft: row.hasLeft === 1,
    nameCorrected: row.correction !== null,
    joinedAt: row.joinedAt,
    firstName: row.firstName,
    surname: row.surname,
    namesakeNumber: row.namesakeNumber,
    displayName: fullName(row),
    distinctName: withNamesakeNumber(fullName(row), row.namesakeNumber),
  }));
}

export type MemberRow = Awaited<ReturnType<typeof membersOf>>[number];

export const activeMembersOf = async (db: Db, classId: string) =>
  (await membersOf(db, classId)).filter((member) => !member.removed);

/** Everyone who joined, or just one of them. */
export const memberNamesOf = (db: Db, classId: string, userId?: string) =>
  inOrderOfJoining(db, classId)
    .select("removed")
    .$if(userId !== undefined, (query) => query.where("userId", "=", userId!))
    .execute();

const nameRows = prepared((db, { classId }: { classId: string }) => inOrderOfJoining(db, classId));

function lookupAmong(rows: Awaited<ReturnType<typeof nameRows>>) {
  const people = new Map(numberNamesakes(rows).map((row) => [row.userId, row]));
  return (userId: string | null): string | null => {
    const person = people.get(userId ?? "");
    return person ? withNamesakeNumber(fullName(person), person.namesakeNumber) : null;
  };
}

/** Looks up the name to show for an author; null for one whose account is gone. */
export const nameLookup = async (db: Db, classId: string) =>
  lookupAmong(await nameRows(db, { classId }));

const ownNameRow = prepared((db, { classId, userId }: MemberKey) =>
  inOrderOfJoining(db, classId).where("userId", "=", userId),
);

const BOTH_NAMES = sql<string>`coalesce(memberships."firstName", users."firstName") || coalesce(memberships.surname, users.surname)`;

const nameRowsLike = prepared((db, { classId, pattern }: { classId: string; pattern: string }) =>
  inOrderOfJoining(db, classId).where(sql<boolean>`lower(${BOTH_NAMES}) like ${pattern}`),
);

/** `nameLookup` for a single author. It fetches only the members who may be their namesakes. */
export async function shownName(db: Db, classId: string, userId: string | null) {
  const [own] = userId ? await ownNameRow(db, { classId, userId }) : [];
  if (!own) return null;
  // SQLite knows the letter case of ASCII alone.
  const pattern = ` ${fullName(own)} `.replace(/[^a-zA-Z]+/g, "%").toLowerCase();
  return lookupAmong(await nameRowsLike(db, { classId, pattern }))(userId);
}

/** The names that organisers have put in place of this person's own. */
export const nameCorrectionsOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("memberships")
    .select(["classId", "firstName", "surname"])
    .where("userId", "=", userId)
    .where("removed", "=", 0)
    .where((row) => row.or([row("firstName", "is not", null), row("surname", "is not", null)])),
);

/** The active members; with `namedAmong`, only those of these people who have a name. */
export async function countMembers(db: Db, classId: string, namedAmong?: string[]) {
  const { count } = await db
    .selectFrom("memberships")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("classId", "=", classId)
    .where("removed", "=", 0)
    .$if(namedAmong !== undefined, (query) =>
      query
        .innerJoin("users", "users.id", "memberships.userId")
        .where("userId", "in", namedAmong ?? [])
        .where(BOTH_NAMES, "!=", ""),
    )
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

const ACTIVE = { removed: 0, hasLeft: 0 } as const;

/** Someone who comes back keeps their old membership. */
export const saveMembership = (
  db: Db,
  row: Omit<Insertable<Tables["memberships"]>, keyof typeof ACTIVE>,
) =>
  db
    .insertInto("memberships")
    .values({ ...row, ...ACTIVE })
    .onConflict((conflict) => conflict.columns(["userId", "classId"]).doUpdateSet(ACTIVE))
    .execute();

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
