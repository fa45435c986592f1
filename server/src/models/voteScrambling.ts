import { randomBytes } from "node:crypto";
import type { Db } from "./database/database";
import { insertMany } from "./database/insertMany";
import { rowsPerStep } from "./steps";
import type { Choice } from "./votes";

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
