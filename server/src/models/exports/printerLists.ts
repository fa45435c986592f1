import type { ListCount } from "@yearbook/common/rules/printer/lists";
import type { Db } from "../database/database";
import type { Tables } from "../tables";

export type StoredList = Omit<Tables["printerLists"], "counts"> & { counts: ListCount[] };

/** Newest first. */
export async function newestLists(db: Db, classId: string, limit: number): Promise<StoredList[]> {
  const rows = await db
    .selectFrom("printerLists")
    .selectAll()
    .where("classId", "=", classId)
    .orderBy("number", "desc")
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, counts: JSON.parse(row.counts) as ListCount[] }));
}

export const insertList = (db: Db, list: StoredList) =>
  db
    .insertInto("printerLists")
    .values({ ...list, counts: JSON.stringify(list.counts) })
    .execute();
