import type { Db } from "../database/database";

export async function addTickIds(db: Db): Promise<void> {
  await db.schema
    .alterTable("handOuts")
    .addColumn("tickId", "text", (column) => column.notNull().defaultTo("unnamed"))
    .execute();
}
