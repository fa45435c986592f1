import type { Db } from "../database/database";

export async function addVoteCounts(db: Db): Promise<void> {
  await db.schema
    .alterTable("votes")
    .addColumn("count", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
}
