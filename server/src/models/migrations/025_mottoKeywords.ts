import { createHash } from "node:crypto";
import { inSlices, type Db } from "../database/database";
import shippedBefore from "./025_shippedBefore.json" with { type: "json" };

/** Releases up to 1.1.0 did not record edits. The list holds this for each motto that they shipped. */
const fingerprint = (columns: unknown[]) =>
  createHash("sha256").update(JSON.stringify(columns)).digest("hex").slice(0, 12);

export async function addMottoKeywords(db: Db): Promise<void> {
  const mottos = db.schema.alterTable("mottos");
  await mottos
    .addColumn("keywords", "text", (column) => column.notNull().defaultTo("[]"))
    .execute();
  for (const flag of ["classic", "asShipped"]) {
    await mottos.addColumn(flag, "integer", (column) => column.notNull().defaultTo(0)).execute();
  }

  const columns = ["id", "title", "description", "tags", "language", "trademark"] as const;
  const known = new Set(shippedBefore.flatMap((line) => line.split(" ")));
  const untouched = (await db.selectFrom("mottos").select(columns).execute())
    .filter((row) => known.has(fingerprint(columns.map((column) => row[column]))))
    .map(({ id }) => id);
  await inSlices(untouched, (ids) =>
    db.updateTable("mottos").set({ asShipped: 1 }).where("id", "in", ids).execute(),
  );
}
