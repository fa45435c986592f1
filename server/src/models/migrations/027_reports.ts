import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, maybeOwnedBy, ownedBy, required } from "./columns";

const SUBJECTS = {
  threadId: "threads",
  postId: "posts",
  commentId: "comments",
  quoteId: "quotes",
  textId: "texts",
  photoId: "photos",
  profileId: "profiles",
  ideaId: "ideas",
  personId: "users",
};

export async function createReports(db: Db): Promise<void> {
  await db.schema.alterTable("users").addColumn("rulesAcceptedAt", "text").execute();

  let reports = classRecordTable(db, "reports")
    .addColumn("kind", "text", required)
    .addColumn("subjectId", "text", required)
    .addColumn("reporterId", "text", linkedTo("users"))
    .addColumn("reportedId", "text", linkedTo("users"))
    .addColumn("note", "text", required)
    .addColumn("desk", "text", required)
    .addColumn("isTold", "integer", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("reports_once", ["reporterId", "classId", "subjectId"]);
  for (const [column, table] of Object.entries(SUBJECTS)) {
    reports = reports.addColumn(column, "text", maybeOwnedBy(table));
  }
  await reports.execute();
  await addIndex(db, "reports", "classId", "desk", "id");
  await addIndex(db, "reports", "desk", "id");
  for (const column of ["subjectId", "reportedId", ...Object.keys(SUBJECTS)]) {
    await addIndex(db, "reports", column);
  }

  await db.schema
    .createTable("blocks")
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("classId", "text", ownedBy("classes"))
    .addColumn("blockedId", "text", ownedBy("users"))
    .addPrimaryKeyConstraint("blocks_once", ["userId", "classId", "blockedId"])
    .execute();
  await addIndex(db, "blocks", "classId");
  await addIndex(db, "blocks", "blockedId");
}
