import { sql, type RawBuilder } from "kysely";
import type { Db } from "./database/database";
import type { Tables } from "./tables";

type Table = keyof Tables;

/** The rows of `table` for which `where` holds. */
export interface Rows {
  table: Table;
  where: RawBuilder<unknown>;
}

const KEYS: Partial<Record<Table, string[]>> = {
  votes: ["pollId", "voterHash", "questionId"],
  voterReceipts: ["pollId", "userId"],
  quoteLikes: ["subjectId", "userId"],
  ideaLikes: ["subjectId", "userId"],
  listTexts: ["listId", "orderId"],
  handledRequests: ["userId", "keyHash"],
};

/** As many as take a few hundredths of a second, when each is as long as it may be. */
const ROWS_PER_STEP: Partial<Record<Table, number>> = {
  texts: 100,
  profiles: 100,
  votes: 5000,
  printerLists: 3,
};
export const rowsPerStep = (table: Table) => ROWS_PER_STEP[table] ?? 500;

export const rowsWith = (table: Table, column: string, value: string): Rows => ({
  table,
  where: sql`${sql.ref(column)} = ${value}`,
});

/** The rows whose `column` names one of `parents`. */
export const rowsUnder = (table: Table, column: string, parents: Rows): Rows => ({
  table,
  where: sql`${sql.ref(column)} in (select id from ${sql.table(parents.table)} where ${parents.where})`,
});

/** A photo must not go by cascade, which would leave its file behind. */
export const profilesWithoutPhotos = (classId: string): Rows => ({
  table: "profiles",
  where: sql`"classId" = ${classId}
    and not exists (select 1 from photos where "profileId" = profiles.id)`,
});

function oneStepOf({ table, where }: Rows, skip: number) {
  const key = sql.join((KEYS[table] ?? ["id"]).map((column) => sql.ref(column)));
  return sql`(${key}) in (select ${key} from ${sql.table(table)} where ${where}
    limit ${rowsPerStep(table)} offset ${skip})`;
}

// A surplus is what lies beyond one step. An ordinary deletion has none, and stays one transaction.
const surplusOf = (rows: Rows) => oneStepOf(rows, rowsPerStep(rows.table));

const changesAny = async (db: Db, statement: RawBuilder<unknown>) =>
  Boolean((await statement.execute(db)).numAffectedRows);

/** Deletes one step of the surplus. Says whether there was any. */
export const deleteSurplus = (db: Db, rows: Rows) =>
  changesAny(db, sql`delete from ${sql.table(rows.table)} where ${surplusOf(rows)}`);

/** As `deleteSurplus`, for rows that stay without their author. */
export const disownSurplus = (db: Db, rows: Rows) =>
  changesAny(
    db,
    sql`update ${sql.table(rows.table)} set "authorId" = null where ${surplusOf(rows)}`,
  );

export async function deleteSurplusUploads(db: Db, rows: Rows) {
  const statement = sql<{ storageKey: string }>`
    delete from ${sql.table(rows.table)} where ${surplusOf(rows)} returning "storageKey"`;
  return (await statement.execute(db)).rows;
}

/** Deletes one step of the rows whose `column` is no later than `instant`. Says whether any was. */
export function deleteExpired(db: Db, table: Table, column: string, instant: string) {
  const expired = oneStepOf({ table, where: sql`${sql.ref(column)} <= ${instant}` }, 0);
  return changesAny(db, sql`delete from ${sql.table(table)} where ${expired}`);
}
