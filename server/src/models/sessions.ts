import type { PushPlatform } from "@yearbook/common/schemas/broadcasts";
import type { Insertable } from "kysely";
import { lock, type Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export const sessionById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("sessions").select("userId").where("id", "=", id),
);

export const insertSession = (db: Db, session: Insertable<Tables["sessions"]>) =>
  db.insertInto("sessions").values(session).execute();

export const deleteSession = (db: Db, id: string) =>
  db.deleteFrom("sessions").where("id", "=", id).execute();

export const deleteSessionsOf = (db: Db, userId: string) =>
  db.deleteFrom("sessions").where("userId", "=", userId).execute();

export const keepNewestSessions = (db: Db, userId: string, count: number) =>
  db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "not in", ({ selectFrom }) =>
      selectFrom("sessions")
        .select("id")
        .where("userId", "=", userId)
        .orderBy("createdAt", "desc")
        .limit(count),
    )
    .execute();

export const forgetPushToken = (db: Db, token: string) =>
  db
    .updateTable("sessions")
    .set({ pushToken: null, pushPlatform: null })
    .where("pushToken", "=", token)
    .execute();

/** Takes the token from whichever session had it, as a phone shows one account's notices. */
export async function givePushToken(db: Db, id: string, token: string, platform: PushPlatform) {
  await lock(db, `push token ${token}`);
  await forgetPushToken(db, token);
  await db
    .updateTable("sessions")
    .set({ pushToken: token, pushPlatform: platform })
    .where("id", "=", id)
    .execute();
}

export const pushTokenHolder = prepared((db, { token }: { token: string }) =>
  db.selectFrom("sessions").select("userId").where("pushToken", "=", token),
);
