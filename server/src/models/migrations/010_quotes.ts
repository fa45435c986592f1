import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, required } from "./columns";
import { createLikeTable } from "./likeTable";

export async function createQuotes(db: Db): Promise<void> {
  await classRecordTable(db, "quotes")
    .addColumn("authorId", "text", linkedTo("users"))
    .addColumn("text", "text", required)
    .addColumn("speaker", "text", required)
    .addColumn("subject", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "quotes", "classId");
  await addIndex(db, "quotes", "authorId");
  await createLikeTable(db, "quoteLikes", "quotes");
}
