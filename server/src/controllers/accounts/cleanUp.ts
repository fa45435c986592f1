import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { DAY, later } from "@yearbook/common/rules/durations";
import { deleteRequestsBefore } from "../../models/handledRequests";
import { deleteExpiredCounts } from "../../models/rateCounts";
import { deleteExpiredCodes } from "../../models/mailedCodes";
import type { Context } from "../call";

export async function forgetExpired({ db, now }: Context): Promise<void> {
  await deleteExpiredCodes(db, now);
  await deleteExpiredCounts(db, now);
  await deleteRequestsBefore(db, later(now, -GENERAL_LIMITS.idempotencyKeyDays * DAY));
}
