import { unseal } from "../adapters/secrets";
import { judgeFailure, type SmtpError, type SmtpFailure } from "../adapters/smtpFailure";
import { byline } from "../data/mail/broadcast";
import type { Dependencies } from "../dependencies";
import { partiesOfMail } from "../models/broadcasts";
import type { Db } from "../models/database/database";
import { shownName } from "../models/members";
import { isMail, type OutboxKind, type OutboxRow } from "../models/outbox";
import { forgetPushToken, pushTokenHolder } from "../models/sessions";

/** `later` holds back this entry alone. */
export type Outcome = "done" | "later" | "expired" | Exclude<SmtpFailure, "mailbox">;

type Delivery = (services: Dependencies, entry: OutboxRow) => Promise<unknown>;

/** Looked up only now, so that no waiting mail keeps the name of a deleted account. */
async function bylineOf(db: Db, entryId: string): Promise<string> {
  const parties = await partiesOfMail(db, entryId);
  const name = parties && (await shownName(db, parties.classId, parties.senderId));
  return name ? byline(name, parties.language) : "";
}

const sendCode: Delivery = async ({ mailer, secret }, { target, payload }) =>
  mailer.send({ ...JSON.parse(await unseal(secret, payload)), to: target, isSignIn: true });

/** Sign-in codes come first. */
const DELIVER: Record<OutboxKind, Delivery> = {
  signIn: sendCode,
  signUp: sendCode,
  async mail({ mailer, database }, { id, broadcastId, target, payload }) {
    const { subject, text } = JSON.parse(payload);
    const opening = broadcastId ? await bylineOf(database.read, id) : "";
    await mailer.send({ subject, text: opening + text, to: target });
  },
  async push({ pusher, database }, { userId, target, payload }) {
    // The phone may have signed out, or passed to another account, while this waited.
    const [holder] = await pushTokenHolder(database.read, { token: target });
    if (holder?.userId !== userId) return;
    const outcome = await pusher.send({ ...JSON.parse(payload), token: target });
    if (outcome === "dead") await database.write((db) => forgetPushToken(db, target));
    return outcome;
  },
  removeFile: ({ files }, { target }) => files.remove(target),
};

export const OUTBOX_KINDS = Object.keys(DELIVER) as OutboxKind[];

export async function tryDelivery(
  services: Dependencies,
  entry: OutboxRow,
): Promise<{ outcome: Outcome; err?: SmtpError }> {
  const { kind } = entry;
  // A file has to go however late; a message that is stale helps nobody.
  if (kind !== "removeFile" && entry.expiresAt <= services.clock()) return { outcome: "expired" };
  try {
    const result = await DELIVER[kind](services, entry);
    return { outcome: result === "undeliverable" ? "final" : "done" };
  } catch (error) {
    const err = error as SmtpError;
    const failure = isMail(kind) ? judgeFailure(err) : "mailbox";
    return { outcome: failure === "mailbox" ? "later" : failure, err };
  }
}
