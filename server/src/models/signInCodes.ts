import type { Db } from "./database/database";
import type { Tables } from "./tables";

/** An address has one code at a time. */
export const saveCode = (db: Db, code: Tables["signInCodes"]) =>
  db
    .insertInto("signInCodes")
    .values(code)
    .onConflict((conflict) => conflict.column("email").doUpdateSet(code))
    .execute();

export const codeFor = (db: Db, email: string) =>
  db.selectFrom("signInCodes").selectAll().where("email", "=", email).executeTakeFirst();

export const deleteCode = (db: Db, email: string) =>
  db.deleteFrom("signInCodes").where("email", "=", email).execute();

export const deleteExpiredCodes = (db: Db, now: string) =>
  db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
