import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import type { ListContent, ListText } from "@yearbook/common/rules/printer/lists";
import { sql } from "kysely";
import { giveWay, inSlices, type Db, type Held } from "../database/database";
import { insertMany } from "../database/insertMany";
import { deleteSome, rowsUnder } from "../steps";
import type { Tables } from "../tables";
import { insertSentNames, sentNamesSince } from "./sentNames";

/** The oldest list that is shown needs the one before it. */
const LISTS_KEPT = EXPORT_LIMITS.listsShown + 1;

/** The number of a list that is being written, or waits for the next export to delete it. */
const HIDDEN = 0;

export type StoredList = Omit<Tables["printerLists"], "counts" | "facts"> & ListContent;

/** Newest first, and one at a time, as each can hold thousands of lines. */
export async function* storedLists(db: Db, roundId: string): AsyncGenerator<StoredList> {
  const numbers = await db
    .selectFrom("printerLists")
    .select(["id", "number"])
    .where("roundId", "=", roundId)
    .where("number", "!=", HIDDEN)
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

type NewList = Omit<StoredList, "texts"> & { texts: (ListText & { orderId: string })[] };

/** Runs its work as one transaction. */
type Step = Held["write"];

async function deleteHiddenList(step: Step, roundId: string): Promise<void> {
  const where = sql`"roundId" = ${roundId} and number = ${HIDDEN}`;
  const texts = rowsUnder("listTexts", "listId", { table: "printerLists", where });
  while (await step((db) => deleteSome(db, texts)));
  await step((db) => sql`delete from "printerLists" where ${where}`.execute(db));
}

/** Needs the class to be held. The list shows only with its last step, which also runs `finish`. */
export async function insertList(step: Step, list: NewList, finish?: (db: Db) => Promise<unknown>) {
  const { texts, counts, facts, names, ...row } = list;
  await deleteHiddenList(step, row.roundId);
  const json = { counts: JSON.stringify(counts), facts: JSON.stringify(facts) };
  await step((db) =>
    db
      .insertInto("printerLists")
      .values({ ...row, ...json, number: HIDDEN })
      .execute(),
  );
  const textRows = texts.map((text) => ({ ...text, listId: row.id }));
  await inSlices(textRows, (slice) => step((db) => insertMany(db, "listTexts", slice)));
  const renumber = (db: Db, from: number, to: number) =>
    db
      .updateTable("printerLists")
      .set({ number: to })
      .where("roundId", "=", row.roundId)
      .where("number", "=", from)
      .execute();
  await step(async (db) => {
    await renumber(db, HIDDEN, row.number);
    await renumber(db, row.number - LISTS_KEPT, HIDDEN);
    await insertSentNames(db, row, names);
    await finish?.(db);
  });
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
