import type { Quote } from "@yearbook/common/schemas/quotes";
import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { likesOn } from "./likes";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export const quoteLikes = likesOn("quoteLikes", "quotes");

/** In no order. `liked` is about the reader, and false without one. */
export async function quotesOf(db: Db, classId: string, reader?: MemberKey): Promise<Quote[]> {
  const rows = await db
    .selectFrom("quotes")
    .selectAll()
    .where("classId", "=", classId)
    .where(isUnblocked(reader, "quotes.authorId"))
    .execute();
  const likesOf = await quoteLikes.lookup(db, { classId, userId: reader?.userId ?? "" });
  return rows.map((row) => Object.assign(row, likesOf(row.id)));
}

export const quoteById = (db: Db, id: string) =>
  db.selectFrom("quotes").selectAll().where("id", "=", id).executeTakeFirst();

export const insertQuote = (db: Db, row: Tables["quotes"]) =>
  db.insertInto("quotes").values(row).execute();

export const deleteQuoteRow = (db: Db, id: string) =>
  db.deleteFrom("quotes").where("id", "=", id).execute();
