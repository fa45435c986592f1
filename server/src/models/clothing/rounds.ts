import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import type { PrinterDetails } from "@yearbook/common/schemas/printer";
import type { Db } from "../database/database";
import { prepared } from "../database/prepared";
import type { MemberKey } from "../members";
import type { Tables } from "../tables";

export type RoundRow = Tables["rounds"];

export interface RoundKey {
  classId: string;
  roundId: string;
}

export const keyOf = ({ classId, id }: RoundRow): RoundKey => ({ classId, roundId: id });

export const printerDetailsOf = (round: RoundRow): PrinterDetails => ({
  contact: round.contact,
  deliveryDate: round.deliveryDate,
  note: round.printerNote,
});

/** Newest first. A class has at least one. */
export const roundsOf = prepared((db, { classId }: { classId: string }) =>
  db.selectFrom("rounds").selectAll().where("classId", "=", classId).orderBy("number", "desc"),
);

export const insertRound = (
  db: Db,
  round: Pick<RoundRow, "id" | "classId" | "number" | "name" | "nameStyle">,
) =>
  db
    .insertInto("rounds")
    .values({ ...round, quiet: 0, note: "", contact: "", printerNote: "" })
    .returningAll()
    .executeTakeFirstOrThrow();

export const changeRound = (db: Db, id: string, change: Partial<RoundRow>) =>
  db
    .updateTable("rounds")
    .set({ ...change, id })
    .where("id", "=", id)
    .execute();

export const deleteRound = (db: Db, id: string) =>
  db.deleteFrom("rounds").where("id", "=", id).execute();

export const clearContactBy = (db: Db, { classId, userId }: MemberKey) =>
  db
    .updateTable("rounds")
    .set({ contact: "" })
    .where("classId", "=", classId)
    .where("contactBy", "=", userId)
    .execute();

export const insertRoundChange = (db: Db, change: Tables["roundChanges"]) =>
  db.insertInto("roundChanges").values(change).execute();

export const roundChangesOf = (db: Db, roundId: string) =>
  db
    .selectFrom("roundChanges")
    .selectAll()
    .where("roundId", "=", roundId)
    .orderBy("id", "desc")
    .limit(CLOTHING_LIMITS.deadlineChangesShown)
    .execute();

export async function countRoundChanges(db: Db, roundId: string): Promise<number> {
  const { count } = await db
    .selectFrom("roundChanges")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("roundId", "=", roundId)
    .executeTakeFirstOrThrow();
  return count;
}
