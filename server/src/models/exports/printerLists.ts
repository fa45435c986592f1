import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import type { ListContent, ListText } from "@yearbook/common/rules/printer/lists";
import { inSlices, type Db } from "../database/database";
import type { Tables } from "../tables";
import { insertSentNames, sentNamesSince } from "./sentNames";

export type StoredList = Omit<Tables["printerLists"], "counts" | "facts"> & ListContent;

/** Newest first. */
export async function newestLists(db: Db, roundId: string, limit: number): Promise<StoredList[]> {
  const rows = await db
    .selectFrom("printerLists")
    .selectAll()
    .where("roundId", "=", roundId)
    .orderBy("number", "desc")
    .limit(limit)
    .execute();
  if (rows.length === 0) return [];
  const texts = await db
    .selectFrom("listTexts")
    .selectAll()
    .where(
      "listId",
      "in",
      rows.map(({ id }) => id),
    )
    .orderBy("orderId")
    .execute();
  const namesOf = await sentNamesSince(db, roundId, rows.at(-1)!.number);
  return rows.map((row) => ({
    ...row,
    counts: JSON.parse(row.counts),
    facts: JSON.parse(row.facts),
    texts: texts.filter(({ listId }) => listId === row.id),
    names: namesOf(row.number),
  }));
}

export async function insertList(
  db: Db,
  {
    texts,
    counts,
    facts,
    names,
    ...list
  }: Omit<StoredList, "texts"> & { texts: (ListText & { orderId: string })[] },
): Promise<void> {
  await db
    .insertInto("printerLists")
    .values({ ...list, counts: JSON.stringify(counts), facts: JSON.stringify(facts) })
    .execute();
  const rows = texts.map((text) => ({ ...text, listId: list.id }));
  await inSlices(rows, (slice) => db.insertInto("listTexts").values(slice).execute());
  await insertSentNames(db, list, names);
  // The oldest list that is shown needs the one before it.
  await db
    .deleteFrom("printerLists")
    .where("roundId", "=", list.roundId)
    .where("number", "=", list.number - EXPORT_LIMITS.listsShown - 1)
    .execute();
}

/** The rows stay, so that the next list can tell the printer that a text has gone. */
export const eraseListedTexts = (db: Db, orders: { id: string } | { userId: string }) =>
  db
    .updateTable("listTexts")
    .set({ text: null })
    .where(
      "orderId",
      "in",
      db
        .selectFrom("orders")
        .select("id")
        .where((row) => row.and(orders)),
    )
    .execute();
