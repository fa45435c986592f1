import type { Db } from "../database/database";
import { addIndex } from "./columns";

/** Lets an index alone give each sum and count that a limit needs. */
async function widenIndex(db: Db, table: string, first: string, second: string): Promise<void> {
  await db.schema.dropIndex(`${table}_${first}`).ifExists().execute();
  await addIndex(db, table, first, second);
}

export async function indexUsage(db: Db): Promise<void> {
  for (const table of ["photos", "files"]) {
    await widenIndex(db, table, "classId", "byteSize");
    await widenIndex(db, table, "uploaderId", "byteSize");
  }
  for (const table of ["threads", "posts", "comments"]) {
    await widenIndex(db, table, "authorId", "classId");
  }
  await addIndex(db, "rateCounts", "resetsAt");
}
