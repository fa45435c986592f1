import { compareNames, fullName } from "@yearbook/common/rules/names";
import type { AnswerState } from "@yearbook/common/schemas/orders";
import type { Db } from "../database/database";
import type { Tables } from "../tables";
import { membersOf, type MemberKey } from "../members";

type AnswerRow = Tables["clothingAnswers"];

function answerRows(db: Db, classId: string, userId?: string) {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .leftJoin("clothingAnswers", (join) =>
      join
        .onRef("clothingAnswers.classId", "=", "memberships.classId")
        .onRef("clothingAnswers.userId", "=", "memberships.userId"),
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
        .limit(1)
        .as("someOrderId"),
    ])
    .where((row) => row.and({ "memberships.classId": classId, "memberships.userId": userId }))
    .execute();
}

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

export const answerOf = async (db: Db, { classId, userId }: MemberKey) =>
  (await answerRows(db, classId, userId)).map(toAnswer)[0];

/** Every active member by surname, with their answer and their name for the back print. */
export async function rosterOf(db: Db, classId: string) {
  const answers = new Map(
    (await answerRows(db, classId)).map((row) => [row.userId, toAnswer(row)]),
  );
  return (await membersOf(db, classId)).sort(compareNames).flatMap((member) => {
    const answer = answers.get(member.userId);
    return answer && !member.removed ? [Object.assign(member, answer)] : [];
  });
}

export const saveAnswer = (db: Db, { classId, userId }: MemberKey, change: Partial<AnswerRow>) =>
  db
    .insertInto("clothingAnswers")
    .values({ classId, userId, notOrdering: 0, backPrintChosen: 0, backPrintName: null, ...change })
    .onConflict((conflict) =>
      conflict.columns(["classId", "userId"]).doUpdateSet({ userId, ...change }),
    )
    .execute();
