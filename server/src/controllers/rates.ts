import { Refusal } from "@yearbook/common/refusals/refusal";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { keyedDigest } from "../adapters/secrets";
import { countDown, countUp, runningCount } from "../models/rateCounts";
import type { Context } from "./call";

export interface Rate {
  /** What is counted. Only its hash is stored, so it may name an address. */
  key: string;
  limit: number;
  windowMs: number;
}

const counterId = ({ services }: Context, { key }: Rate) => keyedDigest(services.secret, key);

/** The details of a 429 that ends at `until`; they also set the Retry-After header. */
export function waitDetails(now: string, until: string) {
  const wait = Date.parse(until) - Date.parse(now);
  return { minutes: Math.ceil(wait / MINUTE), retryAfterSeconds: Math.ceil(wait / 1000) };
}

/**
 * Counts uses in the database, so that the limit holds across processes and restarts. Past the
 * limit, returns when it lifts.
 */
export async function spentUntil(context: Context, rate: Rate, uses = 1): Promise<string | null> {
  const { db, now } = context;
  const used = await countUp(db, counterId(context, rate), now, later(now, rate.windowMs), uses);
  return used.count > rate.limit ? used.resetsAt : null;
}

export async function spend(context: Context, rate: Rate, uses = 1): Promise<void> {
  const until = await spentUntil(context, rate, uses);
  if (until) throw new Refusal("too_often", waitDetails(context.now, until));
}

export async function leftOf(context: Context, rate: Rate) {
  const { db, now } = context;
  const used = await runningCount(db, counterId(context, rate), now);
  return { left: rate.limit - (used?.count ?? 0), resetsAt: used?.resetsAt ?? now };
}

export const refund = (context: Context, rate: Rate) =>
  countDown(context.db, counterId(context, rate));
