import type { Db } from "../database/database";
import { addIndex, maybeOwnedBy, recordTable, required } from "./columns";

export async function createChanges(db: Db): Promise<void> {
  await recordTable(db, "changes")
    .addColumn("classId", "text", maybeOwnedBy("classes"))
    .addColumn("userId", "text", maybeOwnedBy("users"))
    .addColumn("audience", "text", required)
    .addColumn("mark", "integer", required)
    .execute();
  await addIndex(db, "changes", "classId");
  await addIndex(db, "changes", "userId");
}
