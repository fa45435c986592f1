import { compareNames } from "@yearbook/common/rules/names";
import type { AnswerState } from "@yearbook/common/schemas/orders";
import type { Db } from "../database/database";
import type { Tables } from "../tables";
import { prepared } from "../database/prepared";
import { membersOf } from "../members";
import type { RoundKey } from "./rounds";

type AnswerRow = Tables["roundAnswers"];
type AnswerKey = Pick<AnswerRow, "roundId" | "userId">;

function answersIn(db: Db, { classId, roundId }: RoundKey) {
  return db
    .selectFrom("memberships")
    .leftJoin("roundAnswers", (join) =>
      join
        .on("roundAnswers.roundId", "=", roundId)
        .onRef("roundAnswers.userId", "=", "memberships.userId"),
    )
    .select(({ selectFrom }) => [
      "memberships.userId",
      "notOrdering",
      selectFrom("orders")
        .select("orders.id")
        .whereRef("orders.userId", "=", "memberships.userId")
        .whereRef("orders.classId", "=", "memberships.classId")
        .where("status", "=", "active")
        .where((order) =>
          order.exists(
            order
              .selectFrom("clothingItems")
              .select("id")
              .whereRef("clothingItems.id", "=", "orders.itemId")
              .where("clothingItems.roundId", "=", roundId),
          ),
        )
        .limit(1)
        .as("someOrderId"),
    ])
    .where("memberships.classId", "=", classId);
}

const answerRows = prepared((db, key: RoundKey & AnswerKey) =>
  answersIn(db, key).where("memberships.userId", "=", key.userId),
);

function toAnswer(row: Awaited<ReturnType<typeof answerRows>>[number]) {
  const unordered = row.notOrdering ? "notOrdering" : "noAnswer";
  const state: AnswerState = row.someOrderId ? "ordered" : unordered;
  return { state };
}

export const answerOf = async (db: Db, key: RoundKey & AnswerKey) =>
  (await answerRows(db, key)).map(toAnswer)[0];

/** Every active member by surname, with their answer. */
export async function rosterOf(db: Db, round: RoundKey) {
  const answers = new Map(
    (await answersIn(db, round).execute()).map((row) => [row.userId, toAnswer(row)]),
  );
  return (await membersOf(db, round.classId)).sort(compareNames).flatMap((member) => {
    const answer = answers.get(member.userId);
    return answer && !member.removed ? [Object.assign(member, answer)] : [];
  });
}

export const saveAnswer = (db: Db, { roundId, userId }: AnswerKey, change: Partial<AnswerRow>) =>
  db
    .insertInto("roundAnswers")
    .values({ roundId, userId, notOrdering: 0, ...change })
    .onConflict((conflict) =>
      conflict.columns(["roundId", "userId"]).doUpdateSet({ userId, ...change }),
    )
    .execute();

export const takeBackNotOrdering = prepared((db, { roundId, userId }: AnswerKey) =>
  db
    .updateTable("roundAnswers")
    .set({ notOrdering: 0 })
    .where("roundId", "=", roundId)
    .where("userId", "=", userId)
    .where("notOrdering", "=", 1),
);
