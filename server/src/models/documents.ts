import type { ExpressionBuilder } from "kysely";
import type { Db } from "./database/database";
import type { Tables } from "./tables";

const isUsed = ({ exists, selectFrom }: ExpressionBuilder<Tables, "files">) =>
  exists(selectFrom("texts").select("texts.id").whereRef("texts.fileId", "=", "files.id"));

export const documentById = (db: Db, id: string) =>
  db
    .selectFrom("files")
    .leftJoin("texts", "texts.fileId", "files.id")
    .selectAll("files")
    .select("texts.id as textId")
    .where("files.id", "=", id)
    .executeTakeFirst();

export const unusedDocumentsOf = (db: Db, uploaderId: string) =>
  db
    .selectFrom("files")
    .select("id")
    .where("uploaderId", "=", uploaderId)
    .where((file) => file.not(isUsed(file)))
    .execute();

export const insertDocument = (db: Db, row: Tables["files"]) =>
  db.insertInto("files").values(row).execute();

export const deleteDocumentRow = (db: Db, id: string) =>
  db.deleteFrom("files").where("id", "=", id).returning("storageKey").execute();
