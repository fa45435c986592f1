import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { DAY, later } from "@yearbook/common/rules/durations";
import { deleteExpired } from "../../models/steps";
import type { Context } from "../call";

export async function forgetExpired({ db, now }: Context): Promise<boolean> {
  const oldestKept = later(now, -GENERAL_LIMITS.idempotencyKeyDays * DAY);
  return (
    (await deleteExpired(db, "mailedCodes", "expiresAt", now)) ||
    (await deleteExpired(db, "rateCounts", "resetsAt", now)) ||
    deleteExpired(db, "handledRequests", "createdAt", oldestKept)
  );
}
