import { sql } from "kysely";
import type { Db } from "../database/database";
import { addIndex } from "./columns";

/** Lets an index alone give each sum and count that a limit needs. */
async function widenIndex(db: Db, table: string, first: string, second: string): Promise<void> {
  await db.schema.dropIndex(`${table}_${first}`).ifExists().execute();
  await addIndex(db, table, first, second);
}

const DAY = 86_400_000;

/** Each document that no text has taken up gets the timer that deletes it. */
async function addDocumentTimers(db: Db): Promise<void> {
  const dueAt = sql.lit(new Date(Date.now() + DAY).toISOString());
  await sql`
    insert into timers ("classId", kind, "subjectId", "dueAt")
    select "classId", 'unusedDocument', id, ${dueAt} from files
    where not exists (select 1 from texts where texts."fileId" = files.id)`.execute(db);
}

export async function indexUsage(db: Db): Promise<void> {
  for (const table of ["photos", "files"]) {
    await widenIndex(db, table, "classId", "byteSize");
    await widenIndex(db, table, "uploaderId", "byteSize");
  }
  for (const table of ["threads", "posts", "comments"]) {
    await widenIndex(db, table, "authorId", "classId");
  }
  // These are read in pages.
  for (const table of ["texts", "profiles", "comments"])
    await widenIndex(db, table, "classId", "id");
  await addIndex(db, "rateCounts", "resetsAt");
  await addDocumentTimers(db);
}
