import type { Db } from "../database/database";
import { addIndex, classRecordTable, maybeOwnedBy, ownedBy, required } from "./columns";

export async function createProfiles(db: Db): Promise<void> {
  await db.schema
    .createTable("profileTemplates")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("fields", "text", required)
    .addColumn("retiredFields", "text", required)
    .addColumn("photoSlots", "integer", required)
    .execute();

  await classRecordTable(db, "profiles")
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("answers", "text", required)
    .addColumn("status", "text", required)
    .addColumn("updatedAt", "text", required)
    .addUniqueConstraint("profiles_once", ["userId", "classId"])
    .execute();
  await addIndex(db, "profiles", "classId");

  await db.schema
    .alterTable("photos")
    .addColumn("profileId", "text", maybeOwnedBy("profiles"))
    .execute();
  await addIndex(db, "photos", "profileId", "id");

  await classRecordTable(db, "comments")
    .addColumn("profileId", "text", ownedBy("profiles"))
    .addColumn("authorId", "text", ownedBy("users"))
    .addColumn("text", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .execute();
  await addIndex(db, "comments", "classId");
  await addIndex(db, "comments", "profileId");
  await addIndex(db, "comments", "authorId");
}
