import type { Db } from "../database/database";
import { addIndex, maybeOwnedBy } from "./columns";

export async function addMailQueue(db: Db): Promise<void> {
  const outbox = db.schema.alterTable("outbox");
  await outbox.addColumn("topic", "text").execute();
  await outbox.addColumn("broadcastId", "text", maybeOwnedBy("broadcasts")).execute();
  await outbox
    .addColumn("refusals", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await addIndex(db, "outbox", "broadcastId", "kind");
  await addIndex(db, "outbox", "kind", "classId", "dueAt", "id");
  await db.schema.dropIndex("outbox_kind_dueAt").execute();

  const broadcasts = db.schema.alterTable("broadcasts");
  await broadcasts
    .addColumn("mailsFailed", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await broadcasts.addColumn("dayEndsAt", "text").execute();
}
