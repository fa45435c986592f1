import type { Db } from "../database/database";
import { ownedBy, required } from "./columns";

const addFlag = (db: Db, table: string, name: string) =>
  db.schema
    .alterTable(table)
    .addColumn(name, "integer", (column) => column.notNull().defaultTo(0))
    .execute();

export async function addIdeaApproval(db: Db): Promise<void> {
  await addFlag(db, "ideas", "awaitsApproval");
  await addFlag(db, "mottoVotes", "isPast");
  await db.schema
    .createTable("ideaRules")
    .addColumn("classId", "text", (column) => ownedBy("classes")(column).primaryKey())
    .addColumn("needsApproval", "integer", required)
    .execute();
}
