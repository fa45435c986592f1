import { MAIL_LIMITS } from "@yearbook/common/limits/mail";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { isBackupRunning } from "../backup/workFolder";
import type { Dependencies } from "../dependencies";
import { countFailedMail } from "../models/broadcasts";
import { noteChange } from "../models/changes";
import { lock, type Db } from "../models/database/database";
import {
  claimEntries,
  deleteEntry,
  dueInTurn,
  isCode,
  updateEntry,
  type OutboxKind,
  type OutboxRow,
} from "../models/outbox";
import { tryDelivery, type Outcome } from "./deliveries";
import { allowanceFor, countSent, sentInLastHour } from "./mailAllowance";

const BATCH = 10;
/** Short, so that a killed process holds up no sign-in code for long. A slow send renews it. */
const LEASE = 15_000;

const retryDelay = (kind: OutboxKind, failures: number) =>
  Math.min(500 * 2 ** failures, kind === "mail" ? 5 * MINUTE : MINUTE);

/** From ten seconds to some hours, which outlasts a quota that a bare 550 may stand for. */
const unclearDelay = (refusals: number) => 10_000 * 6 ** (refusals - 1);

async function finish(db: Db, { id, kind, classId, broadcastId }: OutboxRow, hasFailed: boolean) {
  const [deleted] = await deleteEntry(db, id);
  if (!deleted || kind !== "mail" || !broadcastId || !classId) return;
  if (hasFailed) await countFailedMail(db, broadcastId);
  await noteChange(db, "organisers", { classId });
}

/** Tries an entry once, and then deletes it or sets when it is next due. */
async function deliver(services: Dependencies, entry: OutboxRow, turn?: Promise<unknown>) {
  const { database, clock, log } = services;
  const { id, kind, attempts } = entry;
  const postpone = (delay: number, refusals = entry.refusals) =>
    database.write((db) => updateEntry(db, id, { dueAt: later(clock(), delay), refusals }));
  const renewal = setInterval(() => {
    postpone(LEASE).catch((err: unknown) => log.warn({ err }, "could not renew a lease"));
  }, LEASE / 3);
  const { outcome, err } = await Promise.resolve(turn)
    .then(() => tryDelivery(services, entry))
    .finally(() => clearInterval(renewal));

  const facts = { err, reply: err?.responseCode, kind, attempts, outcome };
  const refusals = entry.refusals + Number(outcome === "unclear");
  const givesUp =
    outcome === "final" || outcome === "expired" || refusals >= MAIL_LIMITS.triesWhenUnclear;
  if (givesUp) log.warn(facts, "gave up on a delivery");
  if (givesUp || outcome === "done") {
    await database.write((db) => finish(db, entry, givesUp));
  } else {
    log.warn(facts, "a delivery failed and will be tried again");
    const delay = outcome === "unclear" ? unclearDelay(refusals) : retryDelay(kind, attempts);
    await postpone(delay, refusals);
  }
  return outcome;
}

/** "Closed" and "reopened" must reach one person in that order; different people need not wait. */
function deliverAll(services: Dependencies, entries: OutboxRow[]): Promise<Outcome[]> {
  const lastTo = new Map<string, Promise<Outcome>>();
  return Promise.all(
    entries.map((entry) => {
      const delivery = deliver(services, entry, lastTo.get(entry.target));
      lastTo.set(entry.target, delivery);
      return delivery;
    }),
  );
}

/** One process's work on the entries of one kind. */
export class OutboxQueue {
  private lastClassId: string | null = null;
  /** The batches in a row that the mail server has turned away. */
  private failures = 0;
  private waitsUntil = "";

  constructor(
    private readonly services: Dependencies,
    private readonly kind: OutboxKind,
  ) {}

  /** Delivers one batch. Says whether any was due. */
  async step(): Promise<boolean> {
    const { services, kind } = this;
    const { database, settings, clock } = services;
    const now = clock();
    const allowance = allowanceFor(settings, kind);
    const ids = await this.nextBatch(now, allowance);
    if (ids.length === 0) return false;
    // Asked after the read: a backup that starts later no longer refers to these files.
    if (kind === "removeFile" && (await isBackupRunning(settings.dataDir))) return false;

    const claimed = await this.claim(ids, now, allowance);
    const outcomes = await deliverAll(services, claimed);
    const unsent = outcomes.filter((outcome) => outcome !== "done").length;
    if (allowance && unsent) await database.write((db) => countSent(db, now, -unsent));
    this.learnFrom(outcomes);
    return true;
  }

  private async nextBatch(now: string, allowance?: number): Promise<string[]> {
    const { kind, lastClassId } = this;
    const db = this.services.database.read;
    const isWaiting = now < this.waitsUntil;
    // A new code is always tried once, so that one refused address keeps nobody from signing in.
    if (isWaiting && !isCode(kind)) return [];
    if (allowance && (await sentInLastHour(db, now)) >= allowance) return [];
    // After a wait, a single message finds out whether the server takes mail again.
    const limit = this.failures > 0 && !isWaiting ? 1 : BATCH;
    const due = await dueInTurn(db, { kind, now, limit, lastClassId, onlyNew: isWaiting });
    return due.map(({ id }) => id);
  }

  private async claim(ids: string[], now: string, allowance?: number): Promise<OutboxRow[]> {
    const claimed = await this.services.database.write(async (db) => {
      const take = (count: number) => claimEntries(db, ids.slice(0, count), now, later(now, LEASE));
      if (!allowance) return take(ids.length);
      await lock(db, "mail allowance");
      const room = allowance - (await sentInLastHour(db, now));
      const taken = room > 0 ? await take(room) : [];
      await countSent(db, now, taken.length);
      return taken;
    });
    const last = claimed.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).at(-1);
    if (last) this.lastClassId = last.classId;
    return claimed;
  }

  private learnFrom(outcomes: Outcome[]): void {
    const { kind, services } = this;
    if (outcomes.includes("done")) {
      this.failures = 0;
      this.waitsUntil = "";
    } else if (outcomes.includes("server")) {
      const wait = retryDelay(kind, ++this.failures);
      this.waitsUntil = later(services.clock(), wait);
      services.log.warn({ kind, seconds: wait / 1000 }, "the mail server takes no mail; waiting");
    }
  }
}
