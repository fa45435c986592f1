import type { Db } from "../database/database";
import { addIndex } from "./columns";

export async function addOrderOrdinals(db: Db): Promise<void> {
  await db.schema
    .alterTable("orders")
    .addColumn("ordinal", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.dropIndex("orders_userId_classId").execute();
  await addIndex(db, "orders", "userId", "classId", "ordinal");
}
