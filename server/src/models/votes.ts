import { sql } from "kysely";
import { isPostgres, lock, type Db } from "./database/database";
import { insertMany } from "./database/insertMany";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

type VoteRow = Tables["votes"];
type Voter = Pick<VoteRow, "pollId" | "voterHash">;
type Receipt = Tables["voterReceipts"];
export type Choice = Pick<VoteRow, "questionId" | "choiceId">;

export const choicesOf = prepared((db, { pollId, voterHash }: Voter) =>
  db
    .selectFrom("votes")
    .select(["questionId", "choiceId"])
    .where("pollId", "=", pollId)
    .where("voterHash", "=", voterHash),
);

const deleteChoices = prepared((db, { pollId, voterHash }: Voter) =>
  db.deleteFrom("votes").where("pollId", "=", pollId).where("voterHash", "=", voterHash),
);

const addReceipt = prepared((db, { pollId, userId }: Receipt) =>
  db
    .insertInto("voterReceipts")
    .values({ pollId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId"),
);

const deleteReceipt = prepared((db, { pollId, userId }: Receipt) =>
  db.deleteFrom("voterReceipts").where("pollId", "=", pollId).where("userId", "=", userId),
);

/**
 * PostgreSQL keeps rows, and dumps them, in the order written, which would pair the nth receipt
 * with the nth ballot. This puts them in the order of their key, as SQLite has them anyway.
 */
const sortReceipts = (db: Db, pollId: string) =>
  sql`with old as (delete from "voterReceipts" where "pollId" = ${pollId} returning *)
      insert into "voterReceipts" select * from old order by "userId"`.execute(db);

export async function replaceBallot(db: Db, voter: Voter & Receipt, choices: readonly Choice[]) {
  const { pollId, voterHash } = voter;
  // Ballots only share the class's lock.
  await lock(db, `ballots ${pollId}`);
  await deleteChoices(db, voter);
  await insertMany(
    db,
    "votes",
    choices.map((choice) => ({ pollId, voterHash, ...choice, count: 1 })),
  );
  if (choices.length === 0) return void (await deleteReceipt(db, voter));
  const isFirst = (await addReceipt(db, voter)).length > 0;
  if (isFirst && isPostgres(db)) await sortReceipts(db, pollId);
}

export async function hasVotes(db: Db, pollId: string): Promise<boolean> {
  const query = db.selectFrom("votes").select("pollId").where("pollId", "=", pollId).limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

/** One statement, so that it is right even between two steps of scrambling. */
export const voteCounts = (db: Db, pollId: string, questionIds?: readonly string[]) =>
  db
    .selectFrom("votes")
    .select(({ fn }) => ["questionId", "choiceId", fn.sum<number>("count").as("count")])
    .where("pollId", "=", pollId)
    .$if(questionIds !== undefined, (query) => query.where("questionId", "in", questionIds ?? []))
    .groupBy(["questionId", "choiceId"])
    .execute();

/** For each poll with receipts of current members: how many, and whether one is this person's. */
export const turnouts = async (
  db: Db,
  pollIds: readonly string[],
  { classId, userId }: MemberKey,
) =>
  pollIds.length === 0
    ? []
    : db
        .selectFrom("voterReceipts")
        .select(({ fn }) => [
          "pollId",
          fn.countAll<number>().as("voterCount"),
          sql<number>`max(case when "userId" = ${userId} then 1 else 0 end)`.as("mine"),
        ])
        .where("pollId", "in", pollIds)
        .where(
          "userId",
          "in",
          db
            .selectFrom("memberships")
            .select("userId")
            .where("classId", "=", classId)
            .where("removed", "=", 0),
        )
        .groupBy("pollId")
        .execute();

export const openTurnouts = prepared((db, { classId }: { classId: string }) =>
  db
    .selectFrom("polls")
    .select(({ selectFrom }) =>
      selectFrom("voterReceipts")
        .select(({ fn }) => fn.countAll<number>().as("voters"))
        .whereRef("pollId", "=", "polls.id")
        .as("voters"),
    )
    .where("classId", "=", classId)
    .where("status", "=", "open")
    .orderBy("id"),
);
