import type { Db } from "../database/database";

export async function addPrintedWith(db: Db): Promise<void> {
  await db.schema.alterTable("rounds").addColumn("printedWith", "text").execute();
}
