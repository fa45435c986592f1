import type * as api from "@yearbook/common/endpoints/orders";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { HOUR, later } from "@yearbook/common/rules/durations";
import { reminderMail } from "../../data/mail/round";
import { answerOf, rosterOf, saveAnswer } from "../../models/clothing/roster";
import { roundOf, saveRemindedAt } from "../../models/clothing/rounds";
import type { Timer } from "../../models/timers";
import { found, type Context, type Controller } from "../call";
import { notify, type Notice } from "../notify";
import { waitDetails } from "../rates";
import { tellOfChange } from "./notices";
import { openDeadline } from "./openDeadline";

export const getAnswer: Controller<typeof api.getAnswer> = async (call) =>
  found(await answerOf(call.db, call));

export const updateAnswer: Controller<typeof api.updateAnswer> = async (call) => {
  const { db, classId, body, now } = call;
  requireOpen((await roundOf(db, classId)).deadline, now);
  const { notOrdering, backPrintName } = body;
  if (notOrdering && found(await answerOf(db, call)).state === "ordered") {
    throw new Refusal("still_has_orders");
  }
  await saveAnswer(db, call, {
    ...(notOrdering !== undefined && { notOrdering: notOrdering ? 1 : 0 }),
    ...(backPrintName !== undefined && { backPrintChosen: 1, backPrintName }),
  });
  return found(await answerOf(db, call));
};

function nextReminderAt(remindedAt: string | null, now: string): string | null {
  const next = remindedAt && later(remindedAt, CLOTHING_LIMITS.reminderGapHours * HOUR);
  return next && next > now ? next : null;
}

export const getRoster: Controller<typeof api.getRoster> = async ({ db, classId, now }) => ({
  items: (await rosterOf(db, classId)).map((entry) => ({ ...entry, name: entry.distinctName })),
  nextReminderAt: nextReminderAt((await roundOf(db, classId)).remindedAt, now),
});

/** After a long outage the round may be closed: then there is none. */
async function reminderFor(context: Context, classId: string): Promise<Notice | null> {
  const open = await openDeadline(context, classId);
  if (!open) return null;
  const roster = await rosterOf(context.db, classId);
  const to = roster.filter(({ state }) => state === "noAnswer").map(({ userId }) => userId);
  return { classId, to, page: "clothing", wordings: reminderMail(open) };
}

export async function remindOnTime(context: Context, { classId }: Timer): Promise<void> {
  const reminder = await reminderFor(context, classId);
  if (reminder) await tellOfChange(context, reminder);
}

export const sendReminder: Controller<typeof api.sendReminder> = async (call) => {
  const { db, classId, now } = call;
  const { deadline, remindedAt } = await roundOf(db, classId);
  requireOpen(deadline, now);
  const next = nextReminderAt(remindedAt, now);
  if (next) {
    const wait = waitDetails(now, next);
    throw new Refusal("reminded_recently", { ...wait, hours: Math.ceil(wait.minutes / 60) });
  }
  const reminded = await notify(call, found(await reminderFor(call, classId)));
  if (reminded > 0) await saveRemindedAt(db, classId, now);
  return { reminded };
};
