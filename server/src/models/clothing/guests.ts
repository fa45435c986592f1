import type { Db } from "../database/database";
import type { Tables } from "../tables";

export const guestsOf = (db: Db, classId: string) =>
  db.selectFrom("guests").selectAll().where("classId", "=", classId).orderBy("id").execute();

export const insertGuest = (db: Db, guest: Tables["guests"]) =>
  db.insertInto("guests").values(guest).execute();
