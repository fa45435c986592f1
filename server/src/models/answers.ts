import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export const answerFor = prepared((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom("answers")
    .select(["requestHash", "reply"])
    .where("userId", "=", userId)
    .where("key", "=", key),
);

export const insertAnswer = prepared(
  (db, { userId, key, requestHash, reply, createdAt }: Tables["answers"]) =>
    db.insertInto("answers").values({ userId, key, requestHash, reply, createdAt }),
);

/** Deletes the stored replies of a class's members that hold this text. */
export const deleteAnswersHolding = (db: Db, classId: string, text: string) =>
  db
    .deleteFrom("answers")
    .where("userId", "in", (query) =>
      query.selectFrom("memberships").select("userId").where("classId", "=", classId),
    )
    .where("reply", "like", `%${text}%`)
    .execute();

/** Replies that classmates got about a person may carry that person's name. */
export const deleteAnswersAbout = (db: Db, { classId, userId }: MemberKey) =>
  deleteAnswersHolding(db, classId, userId);

/**
 * Overwrites the stored reply that created a record, so that words taken back are gone from there
 * too. Deleting it instead would let a late repeat create the record again.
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
