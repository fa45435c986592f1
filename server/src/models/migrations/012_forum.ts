import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, ownedBy, required } from "./columns";

export async function createForum(db: Db): Promise<void> {
  await classRecordTable(db, "threads")
    .addColumn("authorId", "text", linkedTo("users"))
    .addColumn("title", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("activeAt", "text", required)
    .addColumn("activityId", "text", required)
    .execute();
  await addIndex(db, "threads", "classId", "activityId");
  await addIndex(db, "threads", "authorId");

  await classRecordTable(db, "posts")
    .addColumn("threadId", "text", ownedBy("threads"))
    .addColumn("authorId", "text", linkedTo("users"))
    .addColumn("body", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("editedAt", "text")
    .addColumn("deleted", "integer", required)
    .execute();
  await addIndex(db, "posts", "threadId", "id", "deleted");
  await addIndex(db, "posts", "classId");
  await addIndex(db, "posts", "authorId");
}
