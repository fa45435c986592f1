import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import type { ListContent, ListText } from "@yearbook/common/rules/printer/lists";
import { giveWay, type Db } from "../database/database";
import { insertMany } from "../database/insertMany";
import type { Tables } from "../tables";
import { insertSentNames, sentNamesSince } from "./sentNames";

/** The oldest list that is shown needs the one before it. */
const LISTS_KEPT = EXPORT_LIMITS.listsShown + 1;

export type StoredList = Omit<Tables["printerLists"], "counts" | "facts"> & ListContent;

/** Newest first, and one at a time, as each can hold thousands of lines. */
export async function* storedLists(db: Db, roundId: string): AsyncGenerator<StoredList> {
  const numbers = await db
    .selectFrom("printerLists")
    .select(["id", "number"])
    .where("roundId", "=", roundId)
    .orderBy("number", "desc")
    .limit(LISTS_KEPT)
    .execute();
  if (numbers.length === 0) return;
  const namesOf = await sentNamesSince(db, roundId, numbers.at(-1)!.number);
  for (const { id, number } of numbers) {
    await giveWay(db);
    const texts = await db
      .selectFrom("listTexts")
      .select(["itemId", "sizeId", "colourId", "quantity", "text"])
      .where("listId", "=", id)
      .orderBy("orderId")
      .execute();
    await giveWay(db);
    const [row] = await db.selectFrom("printerLists").selectAll().where("id", "=", id).execute();
    // An export has pushed it out meanwhile.
    if (!row) return;
    const [counts, facts] = [JSON.parse(row.counts), JSON.parse(row.facts)];
    yield { ...row, counts, facts, texts, names: namesOf(number) };
  }
}

export async function newestList(db: Db, roundId: string): Promise<StoredList | undefined> {
  for await (const list of storedLists(db, roundId)) return list;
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
  await insertMany(db, "listTexts", rows);
  await insertSentNames(db, list, names);
}

export const deleteOldLists = (db: Db, roundId: string, newestNumber: number) =>
  db
    .deleteFrom("printerLists")
    .where("roundId", "=", roundId)
    .where("number", "<=", newestNumber - LISTS_KEPT)
    .execute();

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
