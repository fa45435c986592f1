import type { Db } from "../database/database";

export async function addLeaving(db: Db): Promise<void> {
  await db.schema
    .alterTable("memberships")
    .addColumn("hasLeft", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
}
