import type { Db } from "./database/database";
import type { Tables } from "./tables";

export type CodeRow = Tables["mailedCodes"];

export const insertCode = (db: Db, code: CodeRow) =>
  db.insertInto("mailedCodes").values(code).execute();

/** The newest first. */
export const liveCodes = (db: Db, email: string, now: string) =>
  db
    .selectFrom("mailedCodes")
    .selectAll()
    .where("email", "=", email)
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .orderBy("id", "desc")
    .execute();

export const countWrongTry = (db: Db, id: string, count: "wrongTries" | "wrongTriesElsewhere") =>
  db
    .updateTable("mailedCodes")
    .set((row) => ({ [count]: row(count, "+", 1) }))
    .where("id", "=", id)
    .execute();

export const deleteCodes = (db: Db, email: string) =>
  db.deleteFrom("mailedCodes").where("email", "=", email).execute();
