import { MAIL_LIMITS } from "@yearbook/common/limits/mail";
import { HOUR, MINUTE, later } from "@yearbook/common/rules/durations";
import type { Settings } from "../config/settings";
import type { Db } from "../models/database/database";
import type { OutboxKind } from "../models/outbox";
import { countUp, sumOfCounts } from "../models/rateCounts";

// Mail is counted by the minute, so that the allowance holds for any hour, whenever it begins.
const counterId = (instant: string) => `mail ${instant.slice(0, "2027-01-01T00:00".length)}`;

const PERCENT_LEFT_TO_OTHERS: Partial<Record<OutboxKind, number>> = {
  signIn: 0,
  signUp: MAIL_LIMITS.percentKeptForAccounts,
  mail: MAIL_LIMITS.percentKeptForCodes,
};

/** How many entries of this kind may be sent in an hour. */
export function allowanceFor({ mailPerHour }: Settings, kind: OutboxKind): number | undefined {
  const left = PERCENT_LEFT_TO_OTHERS[kind];
  if (!mailPerHour || left === undefined) return undefined;
  return Math.floor((mailPerHour * (100 - left)) / 100);
}

export const sentInLastHour = (db: Db, now: string) =>
  sumOfCounts(db, counterId(later(now, -HOUR)), counterId(later(now, MINUTE)));

export const countSent = (db: Db, now: string, count: number) =>
  countUp(db, counterId(now), now, later(now, HOUR + MINUTE), count);
