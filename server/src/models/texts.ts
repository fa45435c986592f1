import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { inPages } from "./database/paging";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type TextRow = Tables["texts"];

const summaries = (db: Db) =>
  db
    .selectFrom("texts")
    .leftJoin("files", "files.id", "texts.fileId")
    .select(["texts.id", "texts.classId", "authorId", "title", "kind", "fileId", "updatedAt"])
    .select("files.name as fileName");

const summariesOf = (db: Db, classId: string) => summaries(db).where("texts.classId", "=", classId);

export const textSummariesOf = (db: Db, reader: MemberKey) =>
  summariesOf(db, reader.classId)
    .where(isUnblocked(reader, "texts.authorId"))
    .orderBy("texts.id", "desc")
    .execute();

export const wholeTextsOf = (db: Db, classId: string) =>
  inPages(100, "texts.id", summariesOf(db, classId).select(["body", "storageKey", "byteSize"]));

export const textById = (db: Db, id: string) =>
  summaries(db).select("body").where("texts.id", "=", id).executeTakeFirst();

export const insertText = (db: Db, row: TextRow) => db.insertInto("texts").values(row).execute();

export const changeText = (db: Db, id: string, change: Partial<TextRow>) =>
  db.updateTable("texts").set(change).where("id", "=", id).execute();

export const deleteTextRow = (db: Db, id: string) =>
  db.deleteFrom("texts").where("id", "=", id).execute();
