import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, required } from "./columns";

export async function createBroadcasts(db: Db): Promise<void> {
  await classRecordTable(db, "broadcasts")
    .addColumn("senderId", "text", linkedTo("users"))
    .addColumn("subject", "text", required)
    .addColumn("body", "text", required)
    .addColumn("sentAt", "text", required)
    .addColumn("recipients", "integer", required)
    .addColumn("deleted", "integer", required)
    .execute();
  await addIndex(db, "broadcasts", "classId", "id");
  await addIndex(db, "broadcasts", "senderId");
}
