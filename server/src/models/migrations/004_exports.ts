import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, ownedBy, required } from "./columns";

export async function createExports(db: Db): Promise<void> {
  await classRecordTable(db, "printerLists")
    .addColumn("number", "integer", required)
    .addColumn("fingerprint", "text", required)
    .addColumn("counts", "text", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("printerLists_number", ["classId", "number"])
    .execute();

  await db.schema
    .createTable("printerDetails")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("contact", "text", required)
    .addColumn("contactBy", "text", linkedTo("users"))
    .addColumn("deliveryDate", "text")
    .addColumn("note", "text", required)
    .execute();
  await addIndex(db, "printerDetails", "contactBy");

  await db.schema
    .createTable("handOuts")
    .addColumn("orderId", "text", (column) => ownedBy("orders")(column).primaryKey())
    .addColumn("version", "integer", required)
    .execute();

  await classRecordTable(db, "downloadLinks")
    .addColumn("sessionId", "text", ownedBy("sessions"))
    .addColumn("kinds", "text", required)
    .addColumn("language", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await addIndex(db, "downloadLinks", "classId");
  await addIndex(db, "downloadLinks", "sessionId");
}
