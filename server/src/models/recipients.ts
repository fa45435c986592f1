import type { Db } from "./database/database";

/** Active members, with one row for each of their devices that takes push and at least one. */
export function recipientRows(db: Db, classId: string, userIds?: readonly string[]) {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .leftJoin("sessions", (join) =>
      join.onRef("sessions.userId", "=", "users.id").on("pushToken", "is not", null),
    )
    .select(["users.id as userId", "email", "language", "role", "pushToken", "pushPlatform"])
    .where("classId", "=", classId)
    .where("removed", "=", 0)
    .$if(userIds !== undefined, (query) => query.where("memberships.userId", "in", userIds ?? []))
    .execute();
}
