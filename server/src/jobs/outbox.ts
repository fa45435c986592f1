import { MINUTE, later } from "@yearbook/common/rules/durations";
import { unseal } from "../adapters/secrets";
import { isBackupRunning } from "../backup/workFolder";
import type { Dependencies } from "../dependencies";
import {
  claimEntries,
  deleteEntry,
  dueEntries,
  postponeEntry,
  type OutboxRow,
} from "../models/outbox";
import { forgetPushToken, pushTokenHolder } from "../models/sessions";

type Kind = OutboxRow["kind"];

const BATCH = 10;
/** Short, so that a killed process holds up no sign-in code for long. A slow send renews it. */
const LEASE = 15_000;
const retryDelay = (attempts: number) => Math.min(500 * 2 ** attempts, MINUTE);

const DELIVER: Record<Kind, (services: Dependencies, entry: OutboxRow) => Promise<unknown>> = {
  signIn: async ({ mailer, secret }, { target, payload }) =>
    mailer.send({ ...JSON.parse(await unseal(secret, payload)), to: target, isSignIn: true }),
  mail: ({ mailer }, { target, payload }) => mailer.send({ ...JSON.parse(payload), to: target }),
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

export const OUTBOX_KINDS = Object.keys(DELIVER) as Kind[];

/** Says whether the entry is done with. */
async function tryDelivery(services: Dependencies, entry: OutboxRow): Promise<boolean> {
  const { clock, log } = services;
  const { kind, attempts } = entry;
  try {
    // A file has to go however late; a message that is stale helps nobody.
    const stale = kind !== "removeFile" && entry.expiresAt <= clock();
    const outcome = stale ? "undeliverable" : await DELIVER[kind](services, entry);
    if (outcome === "undeliverable") log.warn({ kind, attempts }, "gave up on a delivery");
    return true;
  } catch (err) {
    log.warn({ err, kind, attempts }, "a delivery failed and will be tried again");
    return false;
  }
}

async function deliver(services: Dependencies, entry: OutboxRow, turn?: Promise<unknown>) {
  const { database, clock, log } = services;
  const postpone = (delay: number) =>
    database.write((db) => postponeEntry(db, entry.id, later(clock(), delay)));
  const renewal = setInterval(() => {
    postpone(LEASE).catch((err: unknown) => log.warn({ err }, "could not renew a lease"));
  }, LEASE / 3);
  const done = await Promise.resolve(turn)
    .then(() => tryDelivery(services, entry))
    .finally(() => clearInterval(renewal));
  if (done) await database.write((db) => deleteEntry(db, entry.id));
  else await postpone(retryDelay(entry.attempts));
}

/** Delivers one batch of a kind. Says whether any was due. */
export async function deliverDue(services: Dependencies, kind: Kind): Promise<boolean> {
  const { database, clock } = services;
  const now = clock();
  const ids = (await dueEntries(database.read, kind, now, BATCH)).map(({ id }) => id);
  if (ids.length === 0) return false;
  // Asked after the read: a backup that starts later no longer refers to these files.
  if (kind === "removeFile" && (await isBackupRunning(services.settings.dataDir))) return false;
  const claimed = await database.write((db) => claimEntries(db, ids, now, later(now, LEASE)));
  // "Closed" and "reopened" must reach one person in that order; different people need not wait.
  const lastTo = new Map<string, Promise<unknown>>();
  for (const entry of claimed.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))) {
    lastTo.set(entry.target, deliver(services, entry, lastTo.get(entry.target)));
  }
  await Promise.all(lastTo.values());
  return true;
}
