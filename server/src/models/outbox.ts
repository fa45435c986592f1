import { MAIL_LIMITS } from "@yearbook/common/limits/mail";
import { DAY, later } from "@yearbook/common/rules/durations";
import { newId } from "../adapters/ids";
import { inSlices, type Db } from "./database/database";
import { insertMany } from "./database/insertMany";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type OutboxRow = Tables["outbox"];
export type OutboxEntry = Pick<OutboxRow, "kind" | "target"> & Partial<OutboxRow>;

export type OutboxKind = OutboxRow["kind"];

export const isCode = (kind: OutboxKind): boolean => kind === "signIn" || kind === "signUp";

export const isMail = (kind: OutboxKind): boolean => isCode(kind) || kind === "mail";

const KEEP_TRYING = MAIL_LIMITS.daysTried * DAY;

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

export const deleteTopic = (db: Db, classId: string, topic: string) =>
  db.deleteFrom("outbox").where("classId", "=", classId).where("topic", "=", topic).execute();

export const deleteNoticesTo = (db: Db, { classId, userId }: MemberKey) =>
  db.deleteFrom("outbox").where("classId", "=", classId).where("userId", "=", userId).execute();

interface Turn {
  kind: OutboxKind;
  now: string;
  limit: number;
  /** The class that was served last; null stands for the entries of no class. */
  lastClassId: string | null;
  /** Leaves out what has been tried before. */
  onlyNew: boolean;
}

/** Goes round the classes in the order of their ids, and then to the entries of no class. */
export async function dueInTurn(db: Db, { kind, now, limit, lastClassId, onlyNew }: Turn) {
  const due = db
    .selectFrom("outbox")
    .select("id")
    .where("kind", "=", kind)
    .where("dueAt", "<=", now)
    .$if(onlyNew, (query) => query.where("attempts", "=", 0))
    .orderBy("classId")
    .orderBy("dueAt")
    .orderBy("id")
    .limit(limit);
  const classesAfter = (classId: string) => due.where("classId", ">", classId);
  const turns = [classesAfter(lastClassId ?? ""), due.where("classId", "is", null)];
  if (lastClassId !== null) turns.push(classesAfter(""));
  for (const turn of turns) {
    const entries = await turn.execute();
    if (entries.length > 0) return entries;
  }
  return [];
}

/** Takes those of the entries that no other process has taken. They fall due again if we die. */
export const claimEntries = (db: Db, ids: string[], now: string, leaseEnd: string) =>
  db
    .updateTable("outbox")
    .set((row) => ({ dueAt: leaseEnd, attempts: row("attempts", "+", 1) }))
    .where("id", "in", ids)
    .where("dueAt", "<=", now)
    .returningAll()
    .execute();

export const updateEntry = (db: Db, id: string, change: Partial<OutboxRow>) =>
  db.updateTable("outbox").set(change).where("id", "=", id).execute();

export const deleteEntry = (db: Db, id: string) =>
  db.deleteFrom("outbox").where("id", "=", id).returning("id").execute();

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

export const deleteEntriesOfBroadcast = (db: Db, broadcastId: string) =>
  db.deleteFrom("outbox").where("broadcastId", "=", broadcastId).execute();

/** Sends the class notices that wait for a person to their new address. */
export const readdressMail = (db: Db, userId: string, target: string) =>
  db
    .updateTable("outbox")
    .set({ target })
    .where("userId", "=", userId)
    .where("kind", "=", "mail")
    .where("classId", "is not", null)
    .execute();
