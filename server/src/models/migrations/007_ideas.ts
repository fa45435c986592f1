import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, maybeOwnedBy, ownedBy, required } from "./columns";
import { createLikeTable } from "./likeTable";

export async function createIdeas(db: Db): Promise<void> {
  await classRecordTable(db, "ideas")
    .addColumn("authorId", "text", linkedTo("users"))
    .addColumn("text", "text", required)
    .addColumn("subline", "text", required)
    .addColumn("textKey", "text", required)
    .addColumn("mottoId", "text")
    .addColumn("mergedIntoId", "text", maybeOwnedBy("ideas"))
    .addColumn("hidden", "integer", required)
    .addColumn("shortlisted", "integer", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("ideas_saved_once", ["mottoId", "classId"])
    .execute();
  await addIndex(db, "ideas", "classId", "textKey");
  await addIndex(db, "ideas", "authorId");
  await addIndex(db, "ideas", "mergedIntoId");
  await createLikeTable(db, "ideaLikes", "ideas");

  await db.schema
    .createTable("mottoVotes")
    .addColumn("id", "text", (column) => ownedBy("polls")(column).primaryKey())
    .addColumn("classId", "text", ownedBy("classes"))
    .addColumn("options", "text", required)
    .addColumn("isRunOff", "integer", required)
    .execute();
  await addIndex(db, "mottoVotes", "classId");

  await db.schema
    .createTable("classMottos")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("text", "text", required)
    .addColumn("subline", "text", required)
    .addColumn("decidedAt", "text", required)
    .execute();
}
