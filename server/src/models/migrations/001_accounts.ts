import type { Db } from "../database/database";
import { addIndex, ownedBy, recordTable, required } from "./columns";

export async function createAccounts(db: Db): Promise<void> {
  await recordTable(db, "users")
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("firstName", "text", required)
    .addColumn("surname", "text", required)
    .addColumn("language", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await recordTable(db, "sessions")
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("pushToken", "text", (column) => column.unique())
    .addColumn("pushPlatform", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "sessions", "userId");

  await db.schema
    .createTable("signInCodes")
    .addColumn("email", "text", (column) => column.notNull().primaryKey())
    .addColumn("codeHash", "text", required)
    .addColumn("inviteCode", "text")
    .addColumn("wrongTries", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await recordTable(db, "classes")
    .addColumn("school", "text", required)
    .addColumn("year", "integer", required)
    .addColumn("label", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("inviteCode", "text", (column) => column.notNull().unique())
    .addColumn("createdAt", "text", required)
    .execute();

  await recordTable(db, "memberships")
    .addColumn("classId", "text", ownedBy("classes"))
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("role", "text", required)
    .addColumn("removed", "integer", required)
    .addColumn("firstName", "text")
    .addColumn("surname", "text")
    .addColumn("joinedAt", "text", required)
    .addUniqueConstraint("memberships_once", ["userId", "classId"])
    .execute();
  await addIndex(db, "memberships", "classId");
}
