import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, maybeOwnedBy, ownedBy, required } from "./columns";

export async function createClothing(db: Db): Promise<void> {
  await classRecordTable(db, "clothingItems")
    .addColumn("name", "text", required)
    .addColumn("garment", "text", required)
    .addColumn("priceCents", "integer", required)
    .addColumn("sizeOptions", "text", required)
    .addColumn("colourOptions", "text", required)
    .addColumn("fitNote", "text", required)
    .addColumn("articleNumber", "text", required)
    .addColumn("printNote", "text", required)
    .addColumn("minimum", "integer")
    .addColumn("withdrawn", "integer", required)
    .addColumn("position", "integer", required)
    .addColumn("version", "integer", required)
    .execute();
  await addIndex(db, "clothingItems", "classId", "position");

  await db.schema
    .createTable("clothingRounds")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("deadline", "text", required)
    .addColumn("remindedAt", "text")
    .execute();

  await classRecordTable(db, "roundChanges")
    .addColumn("userId", "text", linkedTo("users"))
    .addColumn("kind", "text", required)
    .addColumn("deadline", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "roundChanges", "classId");
  await addIndex(db, "roundChanges", "userId");

  await classRecordTable(db, "guests")
    .addColumn("firstName", "text", required)
    .addColumn("surname", "text", required)
    .execute();
  await addIndex(db, "guests", "classId");

  await classRecordTable(db, "orders")
    .addColumn("userId", "text", maybeOwnedBy("users"))
    .addColumn("guestId", "text", maybeOwnedBy("guests"))
    .addColumn("enteredBy", "text", linkedTo("users"))
    .addColumn("itemId", "text", ownedBy("clothingItems"))
    .addColumn("sizeId", "text", required)
    .addColumn("colourId", "text", required)
    .addColumn("quantity", "integer", required)
    .addColumn("status", "text", required)
    .addColumn("orderedPriceCents", "integer", required)
    .addColumn("version", "integer", required)
    .addColumn("updatedAt", "text", required)
    .execute();
  await addIndex(db, "orders", "classId");
  await addIndex(db, "orders", "userId", "classId");
  await addIndex(db, "orders", "itemId");
  // Most orders have neither, so placing one skips these two indexes.
  for (const column of ["guestId", "enteredBy"]) {
    await db.schema
      .createIndex(`orders_${column}`)
      .on("orders")
      .column(column)
      .where(column, "is not", null)
      .execute();
  }

  await db.schema
    .createTable("orderCounts")
    .addColumn("itemId", "text", ownedBy("clothingItems"))
    .addColumn("sizeId", "text", required)
    .addColumn("colourId", "text", required)
    .addColumn("stripe", "integer", required)
    .addColumn("quantity", "integer", required)
    .addPrimaryKeyConstraint("orderCounts_key", ["itemId", "sizeId", "colourId", "stripe"])
    .execute();

  await db.schema
    .createTable("clothingAnswers")
    .addColumn("classId", "text", ownedBy("classes"))
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("notOrdering", "integer", required)
    .addColumn("backPrintChosen", "integer", required)
    .addColumn("backPrintName", "text")
    .addPrimaryKeyConstraint("clothingAnswers_key", ["classId", "userId"])
    .execute();
  await addIndex(db, "clothingAnswers", "userId");
}
