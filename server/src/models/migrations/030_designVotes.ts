import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, ownedBy, required } from "./columns";

export async function createDesignVotes(db: Db): Promise<void> {
  await classRecordTable(db, "designOptions")
    .addColumn("pollId", "text", ownedBy("polls"))
    .addColumn("place", "integer", required)
    .addColumn("text", "text", required)
    .addColumn("pictureId", "text", linkedTo("printFiles"))
    .execute();
  for (const column of ["classId", "pollId", "pictureId"])
    await addIndex(db, "designOptions", column);
}
