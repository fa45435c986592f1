import type { Db } from "../database/database";
import { recordTable, required } from "./columns";

export async function createMottos(db: Db): Promise<void> {
  await recordTable(db, "mottos")
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("tags", "text", required)
    .addColumn("language", "text", required)
    .addColumn("trademark", "integer", required)
    .execute();

  await recordTable(db, "shippedMottos").execute();

  await recordTable(db, "mottoVersion").execute();
  await db.insertInto("mottoVersion").values({ id: "empty" }).execute();
}
