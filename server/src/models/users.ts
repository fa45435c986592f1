import { Refusal } from "@yearbook/common/refusals/refusal";
import type { Insertable } from "kysely";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export type UserRow = Tables["users"];

const userRow = prepared((db, { id }: { id: string }) =>
  db.selectFrom("users").selectAll().where("id", "=", id),
);

/** A read holds no lock, so the account may have gone since access was checked. */
export async function userById(db: Db, id: string): Promise<UserRow> {
  const [user] = await userRow(db, { id });
  if (!user) throw new Refusal("not_signed_in");
  return user;
}

export const userByEmail = (db: Db, email: string) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const insertUser = (db: Db, user: Insertable<UserRow>) =>
  db.insertInto("users").values(user).returningAll().executeTakeFirstOrThrow();

export const updateUser = (db: Db, id: string, change: Partial<UserRow>) =>
  db.updateTable("users").set(change).where("id", "=", id).execute();

export const deleteUser = (db: Db, id: string) =>
  db.deleteFrom("users").where("id", "=", id).execute();
