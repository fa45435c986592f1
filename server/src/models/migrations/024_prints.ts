import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, ownedBy, required } from "./columns";

export async function createPrints(db: Db): Promise<void> {
  await db.schema
    .createTable("letterings")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("style", "text", required)
    .addColumn("accent", "integer", required)
    .execute();

  await classRecordTable(db, "printFiles")
    .addColumn("uploaderId", "text", linkedTo("users"))
    .addColumn("kind", "text", required)
    .addColumn("name", "text", required)
    .addColumn("format", "text", required)
    .addColumn("storageKey", "text", required)
    .addColumn("byteSize", "integer", required)
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addColumn("waitsUntil", "text")
    .execute();
  await addIndex(db, "printFiles", "classId");
  await addIndex(db, "printFiles", "uploaderId");

  await classRecordTable(db, "prints")
    .addColumn("itemId", "text", ownedBy("clothingItems"))
    .addColumn("position", "text", required)
    .addColumn("source", "text", required)
    .addColumn("widthMm", "integer", required)
    .addColumn("ink", "text", required)
    .addColumn("inkOnLight", "text")
    .addColumn("style", "text", required)
    .addColumn("accent", "integer", required)
    .addColumn("text", "text", required)
    .addColumn("subline", "text", required)
    .addColumn("layout", "text", required)
    .addColumn("heading", "text", required)
    .addColumn("pictureId", "text", linkedTo("printFiles"))
    .addColumn("originalId", "text", linkedTo("printFiles"))
    .addUniqueConstraint("prints_place", ["itemId", "position"])
    .execute();
  for (const column of ["classId", "pictureId", "originalId"]) await addIndex(db, "prints", column);
}
