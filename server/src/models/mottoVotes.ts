import type { MottoOption } from "@yearbook/common/schemas/ideas";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { PollRow } from "./polls";

export interface MottoVoteRow {
  poll: PollRow;
  options: MottoOption[];
  isRunOff: boolean;
}

const newestBy = (column: "id" | "classId") =>
  prepared((db, { value }: { value: string }) =>
    db
      .selectFrom("mottoVotes")
      .innerJoin("polls", "polls.id", "mottoVotes.id")
      .selectAll("polls")
      .select(["options", "isRunOff"])
      .where(`mottoVotes.${column}`, "=", value)
      .$if(column === "classId", (query) => query.where("isPast", "=", 0))
      .orderBy("mottoVotes.id", "desc")
      .limit(1),
  );

const NEWEST = { id: newestBy("id"), classId: newestBy("classId") };

async function newestWhere(db: Db, column: keyof typeof NEWEST, value: string) {
  const [row] = await NEWEST[column](db, { value });
  if (!row) return undefined;
  const { options, isRunOff, ...poll } = row;
  return { poll, options: JSON.parse(options) as MottoOption[], isRunOff: isRunOff === 1 };
}

export const mottoVoteById = (db: Db, id: string) => newestWhere(db, "id", id);

/** Only this one can be open. */
export const latestMottoVote = (db: Db, classId: string) => newestWhere(db, "classId", classId);

export const insertMottoVote = (db: Db, { poll, options, isRunOff }: MottoVoteRow) =>
  db
    .insertInto("mottoVotes")
    .values({
      id: poll.id,
      classId: poll.classId,
      options: JSON.stringify(options),
      isRunOff: isRunOff ? 1 : 0,
      isPast: 0,
    })
    .execute();

/** Neither this vote nor an earlier one of its class counts as the latest any more. */
export const markPast = (db: Db, { id, classId }: PollRow) =>
  db
    .updateTable("mottoVotes")
    .set({ isPast: 1 })
    .where("classId", "=", classId)
    .where("id", "<=", id)
    .execute();
