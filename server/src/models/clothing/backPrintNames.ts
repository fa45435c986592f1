import { inSlices, type Db } from "../database/database";
import { insertMany } from "../database/insertMany";
import { prepared } from "../database/prepared";
import type { Tables } from "../tables";

export type NameRow = Tables["backPrintNames"];

const inRound = (db: Db, roundId: string) =>
  db.selectFrom("backPrintNames").selectAll().where("roundId", "=", roundId);

export const nameRowsOf = prepared((db, { roundId }: { roundId: string }) =>
  inRound(db, roundId).orderBy("id"),
);

export const ownNameRow = prepared((db, key: { roundId: string; userId: string }) =>
  inRound(db, key.roundId).where("userId", "=", key.userId),
);

export const addedNameRows = (db: Db, roundId: string) =>
  inRound(db, roundId).where("userId", "is", null).execute();

export const nameRowById = (db: Db, id: string) =>
  db.selectFrom("backPrintNames").selectAll().where("id", "=", id).executeTakeFirst();

/** Writes whole rows, in place of any with the same ids. */
export async function saveNameRows(db: Db, rows: readonly NameRow[]): Promise<void> {
  await deleteNameRows(db, rows);
  await insertMany(db, "backPrintNames", rows);
}

export const deleteNameRows = (db: Db, rows: readonly NameRow[]) =>
  inSlices(
    rows.map(({ id }) => id),
    (ids) => db.deleteFrom("backPrintNames").where("id", "in", ids).execute(),
  );
