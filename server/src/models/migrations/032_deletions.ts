import type { Db } from "../database/database";
import { addIndex, recordTable, required } from "./columns";

export async function createDeletions(db: Db): Promise<void> {
  await recordTable(db, "deletions")
    .addColumn("kind", "text", required)
    // No foreign key: a deletion's last step may take the class with it.
    .addColumn("classId", "text")
    .addColumn("dueAt", "text", required)
    .execute();
  await addIndex(db, "deletions", "dueAt");
}
