import { REPORT_LIMITS } from "@yearbook/common/limits/reports";
import type { Selectable } from "kysely";
import type { Db } from "./database/database";
import type { Tables } from "./tables";
import type { Desk } from "./tables/reports";

export type ReportRow = Selectable<Tables["reports"]>;
type Scope = Partial<Tables["reports"]>;

/** An organiser with their class, or an operator with none. */
export interface Handler {
  desk: Desk;
  userId: string;
  classId?: string;
}

/** Nobody gets a report about themselves, whatever role they have come into since. */
const openTo = (db: Db, { desk, userId, classId }: Handler, scope: Scope = {}) =>
  db
    .selectFrom("reports")
    .where((row) => row.and({ ...scope, classId, desk }))
    .where("reportedId", "is distinct from", userId);

export const reportFor = (db: Db, handler: Handler, scope: Scope) =>
  openTo(db, handler, scope).selectAll().executeTakeFirst();

/** All reports, oldest first, about the subjects that have waited longest. */
export function reportsFor(db: Db, handler: Handler) {
  const longestWaiting = openTo(db, handler)
    .select("subjectId")
    .groupBy("subjectId")
    .orderBy(({ fn }) => fn.min("id"))
    .limit(REPORT_LIMITS.listedAtOnce);
  return openTo(db, handler)
    .selectAll()
    .where("subjectId", "in", longestWaiting)
    .orderBy("id")
    .execute();
}

export async function countReportsBy(db: Db, reporterId: string): Promise<number> {
  const { count } = await db
    .selectFrom("reports")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("reporterId", "=", reporterId)
    .executeTakeFirstOrThrow();
  return count;
}

/** A person has one report about a subject. A repeat without a note keeps the earlier note. */
export const saveReport = (db: Db, row: Tables["reports"]) =>
  db
    .insertInto("reports")
    .values({ ...row, [`${row.kind}Id`]: row.subjectId })
    .onConflict((conflict) => {
      const repeat = conflict.columns(["reporterId", "classId", "subjectId"]);
      return row.note ? repeat.doUpdateSet({ id: row.id, note: row.note }) : repeat.doNothing();
    })
    .execute();

export const changeReports = (db: Db, scope: Scope, change: Scope) =>
  db
    .updateTable("reports")
    .set(change)
    .where((row) => row.and(scope))
    .returning(["desk", "reportedId"])
    .execute();

/** For a subject that is out of sight while its row stays. Any other takes its reports along. */
export const deleteReports = (db: Db, scope: Scope) =>
  db
    .deleteFrom("reports")
    .where((row) => row.and(scope))
    .execute();

export const deleteReportsUpTo = (db: Db, { id, classId, subjectId, desk }: ReportRow) =>
  db
    .deleteFrom("reports")
    .where((row) => row.and({ classId, subjectId, desk }))
    .where("id", "<=", id)
    .execute();
