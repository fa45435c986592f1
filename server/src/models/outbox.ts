import { DAY, later } from "@yearbook/common/rules/durations";
import { newId } from "../adapters/ids";
import { inSlices, type Db } from "./database/database";
import { insertMany } from "./database/insertMany";
import type { Tables } from "./tables";

export type OutboxRow = Tables["outbox"];
export type OutboxEntry = Pick<OutboxRow, "kind" | "target"> & Partial<OutboxRow>;

const KEEP_TRYING = 7 * DAY;

const BLANK = {
  userId: null,
  classId: null,
  topic: null,
  broadcastId: null,
  payload: "",
  attempts: 0,
  refusals: 0,
};

/** Queues work that leaves the database, in the transaction that calls for it. */
export function enqueue(db: Db, now: string, entries: readonly OutboxEntry[]): Promise<void> {
  const times = { dueAt: now, expiresAt: later(now, KEEP_TRYING) };
  return insertMany(
    db,
    "outbox",
    entries.map((entry) => ({ id: newId(), ...BLANK, ...times, ...entry })),
  );
}

export const deleteEntriesOnTopic = (db: Db, classId: string, topic: string, userIds: string[]) =>
  inSlices(userIds, (slice) =>
    db
      .deleteFrom("outbox")
      .where("classId", "=", classId)
      .where("topic", "=", topic)
      .where("userId", "in", slice)
      .execute(),
  );

export const dueEntries = (db: Db, kind: OutboxRow["kind"], now: string, limit: number) =>
  db
    .selectFrom("outbox")
    .select("id")
    .where("kind", "=", kind)
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .orderBy("id")
    .limit(limit)
    .execute();

/** Takes those of the entries that no other process has taken. They fall due again if we die. */
export const claimEntries = (db: Db, ids: string[], now: string, leaseEnd: string) =>
  db
    .updateTable("outbox")
    .set((row) => ({ dueAt: leaseEnd, attempts: row("attempts", "+", 1) }))
    .where("id", "in", ids)
    .where("dueAt", "<=", now)
    .returningAll()
    .execute();

export const postponeEntry = (db: Db, id: string, dueAt: string) =>
  db.updateTable("outbox").set({ dueAt }).where("id", "=", id).execute();

export const deleteEntry = (db: Db, id: string) =>
  db.deleteFrom("outbox").where("id", "=", id).execute();

export const deleteEntriesFor = (db: Db, target: string) =>
  db.deleteFrom("outbox").where("target", "=", target).execute();

/** Takes back those of the entries that nobody has begun to deliver. */
export const withdrawEntries = (db: Db, ids: string[]) =>
  db
    .deleteFrom("outbox")
    .where("id", "in", ids)
    .where("attempts", "=", 0)
    .returning("id")
    .execute();
