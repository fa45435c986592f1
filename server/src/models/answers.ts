import type { ExpressionBuilder } from "kysely";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export const answerFor = prepared((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom("answers")
    .select(["requestHash", "reply"])
    .where("userId", "=", userId)
    .where("key", "=", key),
);

export const insertAnswer = prepared(
  (db, { userId, key, classId, requestHash, reply, createdAt }: Tables["answers"]) =>
    db.insertInto("answers").values({ userId, key, classId, requestHash, reply, createdAt }),
);

const inClass =
  (classId: string) =>
  ({ eb, selectFrom }: ExpressionBuilder<Tables, "answers">) =>
    eb(
      "userId",
      "in",
      selectFrom("memberships").select("userId").where("classId", "=", classId),
    ).and("classId", "=", classId);

/**
 * Erases a class's stored replies that hold this text, as a rule the id of something deleted. Their
 * keys stay, so that a late repeat does not create it again.
 */
export const eraseAnswersHolding = (db: Db, classId: string, text: string) =>
  db
    .updateTable("answers")
    .set({ reply: null })
    .where(inClass(classId))
    .where("reply", "like", `%${text}%`)
    .execute();

export const deleteAnswersOf = (db: Db, classId: string) =>
  db.deleteFrom("answers").where(inClass(classId)).execute();

/**
 * Overwrites the stored reply that created a record, so that words taken back are gone from there
 * too. Unlike erasing it, this lets a late repeat from the offline queue succeed.
 */
export async function reviseAnswer(db: Db, creatorId: string | null, record: { id: string }) {
  if (!creatorId) return;
  await db
    .updateTable("answers")
    .set({ reply: JSON.stringify(record) })
    .where("userId", "=", creatorId)
    .where("reply", "like", `{"id":"${record.id}"%`)
    .execute();
}

export const deleteAnswersBefore = (db: Db, instant: string) =>
  db.deleteFrom("answers").where("createdAt", "<", instant).execute();
