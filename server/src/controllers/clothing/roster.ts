import type * as api from "@yearbook/common/endpoints/orders";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { HOUR, later } from "@yearbook/common/rules/durations";
import { reminderMail } from "../../data/mail/round";
import { participationOf, rosterOf, saveParticipation } from "../../models/clothing/roster";
import { changeRound, keyOf, type RoundRow } from "../../models/clothing/rounds";
import type { Timer } from "../../models/timers";
import { ownNamesOf } from "../../views/backPrints";
import { roundOf } from "../../views/rounds";
import { chooseOwnName } from "../backPrint/spelling";
import { found, type Context, type Controller, type MemberContext } from "../call";
import { notify, type Notice } from "../notify";
import { waitDetails } from "../rates";
import { DEADLINE_NEWS, tellOfChange } from "./notices";
import { openDeadline, roundMeant } from "./roundMeant";

const participationIn = async ({ db, userId }: MemberContext, round: RoundRow) => ({
  ...found(await participationOf(db, { ...keyOf(round), userId })),
  ...(await ownNamesOf(db, round, userId))(userId),
});

export const getParticipation: Controller<typeof api.getParticipation> = async (call) =>
  participationIn(call, await roundMeant(call));

export const updateParticipation: Controller<typeof api.updateParticipation> = async (call) => {
  const { db, userId, body, now } = call;
  const round = await roundMeant(call);
  requireOpen(round.deadline, now);
  const key = { ...keyOf(round), userId };
  const { notOrdering, backPrintName } = body;
  if (notOrdering && found(await participationOf(db, key)).state === "ordered") {
    throw new Refusal("still_has_orders");
  }
  if (notOrdering !== undefined)
    await saveParticipation(db, key, { notOrdering: notOrdering ? 1 : 0 });
  if (backPrintName !== undefined || body.backPrintChosen) {
    await chooseOwnName(db, round, userId, backPrintName);
  }
  return participationIn(call, round);
};

function nextReminderAt(remindedAt: string | null, now: string): string | null {
  const next = remindedAt && later(remindedAt, CLOTHING_LIMITS.reminderGapHours * HOUR);
  return next && next > now ? next : null;
}

export const getRoster: Controller<typeof api.getRoster> = async (call) => {
  const round = await roundMeant(call);
  const roster = await rosterOf(call.db, keyOf(round));
  const nameOf = await ownNamesOf(call.db, round);
  return {
    items: roster.map((entry) => ({ ...entry, ...nameOf(entry.userId), name: entry.distinctName })),
    nextReminderAt: nextReminderAt(round.remindedAt, call.now),
  };
};

/** After a long outage the round may be closed: then there is none. */
async function reminderFor(context: Context, round: RoundRow): Promise<Notice | null> {
  const open = await openDeadline(context, round);
  if (!open) return null;
  const roster = await rosterOf(context.db, keyOf(round));
  const to = roster.filter(({ state }) => state === "noAnswer").map(({ userId }) => userId);
  return { classId: round.classId, ...DEADLINE_NEWS, to, wordings: reminderMail(open) };
}

export async function remindOnTime(context: Context, { classId }: Timer): Promise<void> {
  const reminder = await reminderFor(context, await roundOf(context.db, classId));
  if (reminder) await tellOfChange(context, reminder);
}

export const sendReminder: Controller<typeof api.sendReminder> = async (call) => {
  const { db, now } = call;
  const round = await roundMeant(call);
  requireOpen(round.deadline, now);
  const next = nextReminderAt(round.remindedAt, now);
  if (next) {
    const wait = waitDetails(now, next);
    throw new Refusal("reminded_recently", { ...wait, hours: Math.ceil(wait.minutes / 60) });
  }
  const reminded = await notify(call, found(await reminderFor(call, round)));
  if (reminded > 0) await changeRound(db, round.id, { remindedAt: now });
  return { reminded };
};
