import { Refusal } from "@yearbook/common/refusals/refusal";
import type { Insertable } from "kysely";
import type { Db } from "./database/database";
import type { Tables } from "./tables";

export type UserRow = Tables["users"];

/** A read holds no lock, so the account may have gone since access was checked. */
export const userById = (db: Db, id: string) =>
  db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("not_signed_in"));

export const userByEmail = (db: Db, email: string) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const insertUser = (db: Db, user: Insertable<UserRow>) =>
  db.insertInto("users").values(user).returningAll().executeTakeFirstOrThrow();

export const updateUser = (db: Db, id: string, change: Partial<UserRow>) =>
  db.updateTable("users").set(change).where("id", "=", id).execute();

export const deleteUser = (db: Db, id: string) =>
  db.deleteFrom("users").where("id", "=", id).execute();
