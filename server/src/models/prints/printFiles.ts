import type { ExpressionBuilder } from "kysely";
import type { Db } from "../database/database";
import type { Tables } from "../tables";

export type PrintFileRow = Tables["printFiles"];

export const printFileById = (db: Db, id: string) =>
  db.selectFrom("printFiles").selectAll().where("id", "=", id).executeTakeFirst();

export const printFilesOf = (db: Db, classId: string) =>
  db.selectFrom("printFiles").selectAll().where("classId", "=", classId).execute();

export const insertPrintFile = (db: Db, row: PrintFileRow) =>
  db.insertInto("printFiles").values(row).execute();

export const endWaiting = (
  db: Db,
  scope: Partial<Pick<PrintFileRow, "id" | "classId" | "uploaderId">>,
) =>
  db
    .updateTable("printFiles")
    .set({ waitsUntil: null })
    .where((file) => file.and(scope))
    .execute();

const isSpare = (now: string) => (file: ExpressionBuilder<Tables, "printFiles">) =>
  file.and([
    file.or([file("waitsUntil", "is", null), file("waitsUntil", "<=", now)]),
    ...(["pictureId", "originalId"] as const).map((column) =>
      file.not(
        file.exists(
          file.selectFrom("prints").select("prints.id").whereRef(column, "=", "printFiles.id"),
        ),
      ),
    ),
    file.not(
      file.exists(
        file
          .selectFrom("designOptions")
          .select("designOptions.id")
          .whereRef("pictureId", "=", "printFiles.id"),
      ),
    ),
  ]);

/** Those that no print or vote has, or waits to get. */
export const deleteSpareFiles = (db: Db, classId: string, now: string) =>
  db
    .deleteFrom("printFiles")
    .where("classId", "=", classId)
    .where(isSpare(now))
    .returningAll()
    .execute();
