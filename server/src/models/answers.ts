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

/** Replies that classmates got about a person may carry that person's name. */
export const deleteAnswersAbout = (db: Db, { classId, userId }: MemberKey) =>
  db
    .deleteFrom("answers")
    .where("userId", "in", (query) =>
      query.selectFrom("memberships").select("userId").where("classId", "=", classId),
    )
    .where("reply", "like", `%${userId}%`)
    .execute();

export const deleteAnswersBefore = (db: Db, instant: string) =>
  db.deleteFrom("answers").where("createdAt", "<", instant).execute();
