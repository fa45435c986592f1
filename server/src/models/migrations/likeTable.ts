import type { Db } from "../database/database";
import { addIndex, ownedBy } from "./columns";

/** One like per member for each record of `subjects`. Its row type is `LikeRow`. */
export async function createLikeTable(db: Db, name: string, subjects: string): Promise<void> {
  await db.schema
    .createTable(name)
    .addColumn("subjectId", "text", ownedBy(subjects))
    .addColumn("userId", "text", ownedBy("users"))
    .addPrimaryKeyConstraint(`${name}_key`, ["subjectId", "userId"])
    .execute();
  await addIndex(db, name, "userId");
}
