import type { Db } from "../database/database";
import { addIndex, classRecordTable, required } from "./columns";

export async function createSponsors(db: Db): Promise<void> {
  await classRecordTable(db, "sponsors")
    .addColumn("name", "text", required)
    .addColumn("contact", "text", required)
    .addColumn("amountCents", "integer", required)
    .addColumn("paid", "integer", required)
    .addColumn("adSize", "text", required)
    .addColumn("wantsCopy", "integer", required)
    .addColumn("note", "text", required)
    .execute();
  await addIndex(db, "sponsors", "classId");
}
