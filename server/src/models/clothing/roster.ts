import { compareNames, fullName } from "@yearbook/common/rules/names";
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
    .innerJoin("users", "users.id", "memberships.userId")
    .leftJoin("roundAnswers", (join) =>
      join
        .on("roundAnswers.roundId", "=", roundId)
        .onRef("roundAnswers.userId", "=", "memberships.userId"),
    )
    .select(({ fn, selectFrom }) => [
      "memberships.userId",
      "notOrdering",
      "backPrintChosen",
      "backPrintName",
      fn.coalesce("memberships.firstName", "users.firstName").as("firstName"),
      fn.coalesce("memberships.surname", "users.surname").as("surname"),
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
  const backPrintChosen = row.backPrintChosen === 1;
  return {
    state,
    backPrintChosen,
    backPrintName: backPrintChosen ? row.backPrintName : fullName(row),
  };
}

export const answerOf = async (db: Db, key: RoundKey & AnswerKey) =>
  (await answerRows(db, key)).map(toAnswer)[0];

/** Every active member by surname, with their answer and their name for the back print. */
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
    .values({ roundId, userId, notOrdering: 0, backPrintChosen: 0, backPrintName: null, ...change })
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

/** Nobody has to spell their name again for the next round. */
export const copyBackPrintNames = (db: Db, fromRoundId: string, toRoundId: string) =>
  db
    .insertInto("roundAnswers")
    .columns(["roundId", "userId", "notOrdering", "backPrintChosen", "backPrintName"])
    .expression(
      db
        .selectFrom("roundAnswers")
        .select(({ val, lit }) => [
          val(toRoundId).as("roundId"),
          "userId",
          lit(0).as("notOrdering"),
          "backPrintChosen",
          "backPrintName",
        ])
        .where("roundId", "=", fromRoundId)
        .where("backPrintChosen", "=", 1),
    )
    .execute();
