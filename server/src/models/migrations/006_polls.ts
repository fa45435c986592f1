import { sql } from "kysely";
import { isPostgres, type Db } from "../database/database";
import { addIndex, classRecordTable, ownedBy, required } from "./columns";

/** SQLite's hidden row numbers would pair the nth receipt with the nth ballot. */
function unnumberedTable(db: Db, name: string) {
  const table = db.schema.createTable(name).addColumn("pollId", "text", ownedBy("polls"));
  return isPostgres(db) ? table : table.modifyEnd(sql`without rowid`);
}

export async function createPolls(db: Db): Promise<void> {
  await classRecordTable(db, "polls")
    .addColumn("kind", "text", required)
    .addColumn("title", "text", required)
    .addColumn("questions", "text", required)
    .addColumn("status", "text", required)
    .addColumn("closesAt", "text")
    .addColumn("secretFingerprint", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "polls", "classId");

  await unnumberedTable(db, "votes")
    .addColumn("voterHash", "text", required)
    .addColumn("questionId", "text", required)
    .addColumn("choiceId", "text", required)
    .addPrimaryKeyConstraint("votes_key", ["pollId", "voterHash", "questionId"])
    .execute();

  await unnumberedTable(db, "voterReceipts")
    .addColumn("userId", "text", ownedBy("users"))
    .addPrimaryKeyConstraint("voterReceipts_key", ["pollId", "userId"])
    .execute();
  await addIndex(db, "voterReceipts", "userId");
}
