import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { groupBy } from "@yearbook/common/rules/arrays";
import { HOUR } from "@yearbook/common/rules/durations";
import type { Wordings } from "../../data/mail/frame";
import { withUnavailable, type OrderTerms } from "../../data/mail/orders";
import { furtherChangesMail } from "../../data/mail/round";
import { classById } from "../../models/classes";
import type { RoundRow } from "../../models/clothing/rounds";
import { setTimer, type Timer } from "../../models/timers";
import type { PricedOrder } from "../../views/activeOrders";
import { roundOf } from "../../views/rounds";
import type { Context } from "../call";
import { notify, type Notice } from "../notify";
import { spentUntil } from "../rates";
import { openDeadline } from "./roundMeant";

export const FURTHER_CHANGES_TIMER = "furtherClothingChanges";

/** Each notice of the deadline stands alone, so a newer one replaces one that still waits. */
export const DEADLINE_NEWS = { page: "clothing", topic: "deadline" } as const;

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

export const termsOf = async (context: Context, round: RoundRow): Promise<OrderTerms> => ({
  currency: (await classById(context.db, round.classId)).currency,
  open: await openDeadline(context, round),
});

/**
 * Tells each member among the orders' owners, in words made from their own orders; guests have no
 * account. Null leaves a person out. Returns how many are told.
 */
export async function tellOwners(
  context: Context,
  round: RoundRow,
  orders: readonly PricedOrder[],
  wordingsFor: (own: PricedOrder[], terms: OrderTerms) => Wordings | null,
): Promise<number> {
  const terms = await termsOf(context, round);
  const mails = new Map<string, Wordings>();
  for (const [userId, own] of groupBy(orders, (order) => order.userId)) {
    if (!userId) continue;
    const wordings = wordingsFor(own, terms);
    if (wordings) mails.set(userId, withUnavailable(wordings, own, terms));
  }
  await tellOfChange(context, {
    classId: round.classId,
    to: [...mails.keys()],
    page: "clothing",
    wordings: (userId) => mails.get(userId)!,
  });
  return mails.size;
}

export async function tellOfFurtherChanges(context: Context, { classId }: Timer): Promise<void> {
  const round = await roundOf(context.db, classId);
  const wordings = furtherChangesMail(await openDeadline(context, round));
  await notify(context, { classId, ...DEADLINE_NEWS, to: "everyone", wordings });
}
