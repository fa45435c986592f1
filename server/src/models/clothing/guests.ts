import type { PersonName } from "@yearbook/common/rules/names";
import type { Db } from "../database/database";
import type { Tables } from "../tables";

export const guestsOf = (db: Db, classId: string) =>
  db.selectFrom("guests").selectAll().where("classId", "=", classId).orderBy("id").execute();

export const insertGuest = (db: Db, guest: Tables["guests"]) =>
  db.insertInto("guests").values(guest).execute();

export const saveGuestName = (db: Db, id: string, name: PersonName) =>
  db.updateTable("guests").set(name).where("id", "=", id).execute();

export const passOnGuestOrders = (db: Db, fromId: string, toId: string) =>
  db.updateTable("orders").set({ guestId: toId }).where("guestId", "=", fromId).execute();

export const deleteGuestWithoutOrders = (db: Db, id: string) =>
  db
    .deleteFrom("guests")
    .where("id", "=", id)
    .where(({ not, exists }) =>
      not(exists(db.selectFrom("orders").select("id").where("guestId", "=", id))),
    )
    .execute();
