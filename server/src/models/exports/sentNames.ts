import { alteredAmong, type SentName } from "@yearbook/common/rules/backPrint/changes";
import { inSlices, type Db } from "../database/database";
import { insertMany } from "../database/insertMany";
import type { MemberKey } from "../members";

/** Looks up the names of a round's lists, from the one numbered `oldest` on. */
export async function sentNamesSince(db: Db, roundId: string, oldest: number) {
  const rows = await db
    .selectFrom("sentNames")
    .select(["nameId as id", "name", "firstList", "lastList"])
    .where("roundId", "=", roundId)
    .where((row) => row.or([row("lastList", "is", null), row("lastList", ">=", oldest)]))
    .orderBy("nameId")
    .execute();
  return (number: number): SentName[] =>
    rows.filter(({ firstList, lastList }) => firstList <= number && number <= (lastList ?? number));
}

/** Stores only what differs from the list before. */
export async function insertSentNames(
  db: Db,
  { roundId, number }: { roundId: string; number: number },
  names: readonly SentName[],
): Promise<void> {
  const before = (await sentNamesSince(db, roundId, number))(number - 1);
  await inSlices(
    alteredAmong(before, names).map(({ id }) => id),
    (ids) =>
      db
        .updateTable("sentNames")
        .set({ lastList: number - 1 })
        .where("nameId", "in", ids)
        .where("lastList", "is", null)
        .execute(),
  );
  const run = { roundId, firstList: number, lastList: null };
  const rows = alteredAmong(names, before).map(({ id, name }) => ({ ...run, nameId: id, name }));
  await insertMany(db, "sentNames", rows);
}

/** The rows stay, so that the next list can tell the printer that the names have changed. */
export const eraseSentNames = (db: Db, member: MemberKey) =>
  db
    .updateTable("sentNames")
    .set({ name: null })
    .where(
      "nameId",
      "in",
      db
        .selectFrom("backPrintNames")
        .select("id")
        .where("userId", "=", member.userId)
        .where("classId", "=", member.classId),
    )
    .execute();
