import type { Db } from "../database/database";
import { addIndex, maybeOwnedBy, ownedBy, recordTable, required } from "./columns";

export async function createWork(db: Db): Promise<void> {
  await recordTable(db, "outbox")
    .addColumn("kind", "text", required)
    .addColumn("userId", "text", maybeOwnedBy("users"))
    .addColumn("classId", "text", maybeOwnedBy("classes"))
    .addColumn("target", "text", required)
    .addColumn("payload", "text", required)
    .addColumn("attempts", "integer", required)
    .addColumn("dueAt", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await addIndex(db, "outbox", "kind", "dueAt");
  await addIndex(db, "outbox", "userId");
  await addIndex(db, "outbox", "classId");
  await addIndex(db, "outbox", "target");

  await db.schema
    .createTable("timers")
    .addColumn("classId", "text", ownedBy("classes"))
    .addColumn("kind", "text", required)
    .addColumn("subjectId", "text", required)
    .addColumn("dueAt", "text", required)
    .addPrimaryKeyConstraint("timers_key", ["classId", "kind", "subjectId"])
    .execute();
  await addIndex(db, "timers", "dueAt");

  await recordTable(db, "rateCounts")
    .addColumn("count", "integer", required)
    .addColumn("resetsAt", "text", required)
    .execute();

  await db.schema
    .createTable("answers")
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("key", "text", required)
    // No foreign key, whose index every order would pay for. Rows are found through their users.
    .addColumn("classId", "text", required)
    .addColumn("requestHash", "text", required)
    .addColumn("reply", "text")
    .addColumn("createdAt", "text", required)
    .addPrimaryKeyConstraint("answers_key", ["userId", "key"])
    .execute();
}
