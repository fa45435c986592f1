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
  participations: ["roundId", "userId"],
  sentNames: ["roundId", "nameId", "firstList"],
  blocks: ["userId", "classId", "blockedId"],
  timers: ["classId", "kind", "subjectId"],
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

function someOf({ table, where }: Rows, limit: number) {
  const key = sql.join((KEYS[table] ?? ["id"]).map((column) => sql.ref(column)));
  return sql`(${key}) in (select ${key} from ${sql.table(table)} where ${where} limit ${limit})`;
}

const countChanged = async (db: Db, statement: RawBuilder<unknown>) =>
  Number((await statement.execute(db)).numAffectedRows);

/** Says how many it deleted. */
export const deleteSome = (db: Db, rows: Rows, limit = rowsPerStep(rows.table)) =>
  countChanged(db, sql`delete from ${sql.table(rows.table)} where ${someOf(rows, limit)}`);

/** As `deleteSome`, for rows that stay without their author. */
export const disownSome = (db: Db, rows: Rows, limit: number) =>
  countChanged(
    db,
    sql`update ${sql.table(rows.table)} set "authorId" = null where ${someOf(rows, limit)}`,
  );

export async function deleteSomeUploads(db: Db, rows: Rows, limit: number) {
  const statement = sql<{ storageKey: string }>`
    delete from ${sql.table(rows.table)} where ${someOf(rows, limit)} returning "storageKey"`;
  return (await statement.execute(db)).rows;
}

/** Deletes one step of the rows whose `column` is no later than `instant`. Says whether any was. */
export const deleteExpired = async (db: Db, table: Table, column: string, instant: string) =>
  (await deleteSome(db, { table, where: sql`${sql.ref(column)} <= ${instant}` })) > 0;
