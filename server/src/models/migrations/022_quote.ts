import type { Db } from "../database/database";

export async function addQuote(db: Db): Promise<void> {
  await db.schema
    .alterTable("classes")
    .addColumn("currency", "text", (column) => column.notNull().defaultTo("EUR"))
    .execute();
  await db.schema.alterTable("classes").addColumn("schoolYears", "integer").execute();
}
