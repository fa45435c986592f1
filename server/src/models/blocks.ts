import { sql } from "kysely";
import type { Db } from "./database/database";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

type BlockRow = Tables["blocks"];

/**
 * The one rule of blocking: holds for a row unless the reader has blocked the person in `column`.
 * Exports and limits name no reader, and so take every row.
 */
export const isUnblocked = (reader: MemberKey | undefined, column: string) =>
  reader
    ? sql<boolean>`not exists (select 1 from blocks where blocks."userId" = ${reader.userId}
        and blocks."classId" = ${reader.classId} and blocks."blockedId" = ${sql.ref(column)})`
    : sql<boolean>`true`;

export const blocksOf = (db: Db, { classId, userId }: MemberKey) =>
  db
    .selectFrom("blocks")
    .select("blockedId")
    .where((row) => row.and({ userId, classId }))
    .execute();

export const insertBlock = (db: Db, row: BlockRow) =>
  db
    .insertInto("blocks")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteBlock = (db: Db, block: BlockRow) =>
  db
    .deleteFrom("blocks")
    .where((row) => row.and(block))
    .execute();
