import type { Db } from "../database/database";
import { addIndex, classRecordTable, ownedBy, required } from "./columns";

export async function createSamples(db: Db): Promise<void> {
  await classRecordTable(db, "sampleRequests")
    // A request holds a home address, so it goes with its requester's account.
    .addColumn("requesterId", "text", ownedBy("users"))
    .addColumn("line", "text", required)
    .addColumn("address", "text", required)
    .addColumn("status", "text", required)
    .addColumn("note", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "sampleRequests", "classId");
  await addIndex(db, "sampleRequests", "requesterId");
}
