import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import { isPostgres, lock, type Db } from "./database/database";
import { insertMany } from "./database/insertMany";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";
import { rowsPerStep } from "./steps";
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

const HASH_BYTES = 32;

/** Sorting by a fresh random key is a fair shuffle. */
function shuffled<Row>(rows: readonly Row[]) {
  const random = randomBytes(rows.length * HASH_BYTES);
  const keyAt = (at: number) =>
    random.toString("base64url", at * HASH_BYTES, (at + 1) * HASH_BYTES);
  return rows.map((row, at) => ({ row, key: keyAt(at) })).sort((a, b) => (a.key < b.key ? -1 : 1));
}

function addedUp(votes: readonly (Choice & { count: number })[]) {
  const sums = new Map<string, Choice & { count: number }>();
  for (const vote of votes) {
    const key = `${vote.questionId} ${vote.choiceId}`;
    sums.set(key, { ...vote, count: vote.count + (sums.get(key)?.count ?? 0) });
  }
  return [...sums.values()];
}

const MANY_VOTERS = 1000;

async function questionsPerStep(db: Db, pollId: string): Promise<number> {
  const { voters } = await db
    .selectFrom("voterReceipts")
    .select(({ fn }) => fn.countAll<number>().as("voters"))
    .where("pollId", "=", pollId)
    .executeTakeFirstOrThrow();
  const fitting = Math.ceil(rowsPerStep("votes") / (voters || 1));
  // Votes are stored by voter, so in a large poll each question alone rewrites most of its pages.
  return voters > MANY_VOTERS ? 1 : fitting;
}

async function scrambleVotes(db: Db, pollId: string, questionIds?: string[]): Promise<void> {
  const cast = await db
    .deleteFrom("votes")
    .where("pollId", "=", pollId)
    .$if(questionIds !== undefined, (query) => query.where("questionId", "in", questionIds ?? []))
    .returning(["questionId", "choiceId", "count"])
    .execute();
  const votes = shuffled(addedUp(cast));
  await insertMany(
    db,
    "votes",
    votes.map(({ row, key }) => ({ pollId, voterHash: key, ...row })),
  );
}

async function scrambleReceipts(db: Db, pollId: string): Promise<void> {
  const receipts = await db
    .deleteFrom("voterReceipts")
    .where("pollId", "=", pollId)
    .returningAll()
    .execute();
  await insertMany(
    db,
    "voterReceipts",
    shuffled(receipts).map(({ row }) => row),
  );
}

/**
 * Writes a poll's votes and receipts anew, so that neither row order nor transaction ids pair them.
 * Equal votes become one row with its own random hash: a whole ballot could give its voter away.
 * Does one step from the question at `from`, and gives where to go on, unless all is done. Needs the
 * class's exclusive lock.
 */
export async function scrambleSome(db: Db, pollId: string, questionIds: string[], from: number) {
  const to = from + (await questionsPerStep(db, pollId));
  if (from === 0 && to >= questionIds.length) {
    await scrambleVotes(db, pollId);
  } else if (from < questionIds.length) {
    await scrambleVotes(db, pollId, questionIds.slice(from, to));
    return to;
  }
  await scrambleReceipts(db, pollId);
  return undefined;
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
