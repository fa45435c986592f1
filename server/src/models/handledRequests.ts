import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

type HandledRequest = Tables["handledRequests"];
export type RequestKey = Pick<HandledRequest, "userId" | "keyHash">;

/** Gives no row if the key is taken. On PostgreSQL it first waits for a request still using it. */
export const takeKey = prepared(
  (db, { userId, keyHash, requestHash, createdAt }: Omit<HandledRequest, "outcome">) =>
    db
      .insertInto("handledRequests")
      .values({ userId, keyHash, requestHash, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning("keyHash"),
);

export const saveOutcome = prepared(
  (db, { userId, keyHash, outcome }: RequestKey & { outcome: string }) =>
    db
      .updateTable("handledRequests")
      .set({ outcome })
      .where("userId", "=", userId)
      .where("keyHash", "=", keyHash),
);

export const handledRequest = (db: Db, { userId, keyHash }: RequestKey) =>
  db
    .selectFrom("handledRequests")
    .select(["requestHash", "outcome"])
    .where("userId", "=", userId)
    .where("keyHash", "=", keyHash)
    .executeTakeFirst();

export const keepNewestRequests = (db: Db, userId: string, count: number) =>
  db
    .deleteFrom("handledRequests")
    .where("userId", "=", userId)
    .where("createdAt", "<", ({ selectFrom }) =>
      selectFrom("handledRequests")
        .select("createdAt")
        .where("userId", "=", userId)
        .orderBy("createdAt", "desc")
        .limit(1)
        .offset(count - 1),
    )
    .execute();
