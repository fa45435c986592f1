import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { confirmationMail, withUnavailable } from "../../data/mail/orders";
import { itemsOf } from "../../models/clothing/items";
import { lastRoundIdOf, takeUntoldCancellations } from "../../models/clothing/orders";
import { nameLookup, type MemberKey } from "../../models/members";
import { postponeTimer, type Timer } from "../../models/timers";
import { priced, pricedOrdersOf } from "../../views/activeOrders";
import { roundOf } from "../../views/rounds";
import type { Context, MemberContext } from "../call";
import { notify } from "../notify";
import { termsOf } from "./notices";

export const CONFIRMATION_TIMER = "orderConfirmation";

const DELAY = CLOTHING_LIMITS.confirmationMinutes * MINUTE;
const SLACK = DELAY / 10;

/** Each change pushes the mail back, so a burst of them is confirmed once. */
export async function confirmSoon({ db, classId, now }: MemberContext, ownerId: string | null) {
  if (ownerId === null) return;
  await postponeTimer(db, {
    classId,
    kind: CONFIRMATION_TIMER,
    subjectId: ownerId,
    dueAt: later(now, DELAY),
    notBefore: later(now, DELAY - SLACK),
  });
}

async function cancellationsByOthers({ db }: Context, member: MemberKey, roundId: string) {
  const rows = await takeUntoldCancellations(db, member);
  if (rows.length === 0) return [];
  const items = await itemsOf(db, roundId);
  const nameOf = await nameLookup(db, member.classId);
  return rows.flatMap((row) => {
    const item = items.find(({ id }) => id === row.itemId);
    return item ? [{ order: priced(row, item), byName: nameOf(row.enteredBy) }] : [];
  });
}

export async function sendConfirmation(context: Context, { classId, subjectId: userId }: Timer) {
  const { db } = context;
  const roundId = await lastRoundIdOf(db, { classId, userId });
  // Its round was discarded.
  if (!roundId) return;
  const round = await roundOf(db, classId, roundId);
  const orders = await pricedOrdersOf(db, { classId, roundId }, userId);
  const byOthers = await cancellationsByOthers(context, { classId, userId }, roundId);
  const terms = await termsOf(context, round);
  await notify(context, {
    classId,
    to: [userId],
    page: "clothing",
    wordings: withUnavailable(confirmationMail(orders, byOthers, terms), orders, terms),
    mailOnly: true,
    // No later confirmation repeats who cancelled what, so none may replace this one.
    ...(byOthers.length === 0 && { topic: `confirmation ${roundId}` }),
  });
}
