import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { HOUR } from "@yearbook/common/rules/durations";
import { furtherChangesMail } from "../../data/mail/round";
import { setTimer, type Timer } from "../../models/timers";
import type { Context } from "../call";
import { notify, type Notice } from "../notify";
import { spentUntil } from "../rates";
import { openDeadline } from "./openDeadline";

export const FURTHER_CHANGES_TIMER = "furtherClothingChanges";

/** Like `notify`, but changing a deadline or price back and forth cannot flood the class. */
export async function tellOfChange(context: Context, notice: Notice): Promise<void> {
  const { classId, to } = notice;
  if (to.length === 0) return;
  const limit = CLOTHING_LIMITS.noticesPerHour;
  const dueAt = await spentUntil(context, {
    key: `clothing news ${classId}`,
    limit,
    windowMs: HOUR,
  });
  if (dueAt)
    await setTimer(context.db, { classId, kind: FURTHER_CHANGES_TIMER, subjectId: "", dueAt });
  else await notify(context, notice);
}

export async function tellOfFurtherChanges(context: Context, { classId }: Timer): Promise<void> {
  const wordings = furtherChangesMail(await openDeadline(context, classId));
  await notify(context, { classId, to: "everyone", page: "clothing", wordings });
}
