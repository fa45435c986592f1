import type { Db } from "./database/database";
import type { Tables } from "./tables";

/** Of all the class's votes, each in the order in which they were entered. */
export const designOptionsOf = (db: Db, classId: string) =>
  db
    .selectFrom("designOptions")
    .selectAll()
    .where("classId", "=", classId)
    .orderBy("place")
    .execute();

export const insertDesignOptions = (db: Db, rows: Tables["designOptions"][]) =>
  db.insertInto("designOptions").values(rows).execute();
