import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { variantOf } from "@yearbook/common/rules/printer/grids";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { confirmationMail, type OrderLine } from "../../data/mail/orders";
import { postponeTimer, type Timer } from "../../models/timers";
import { orderedPiecesOf } from "../../views/activeOrders";
import type { Context, MemberContext } from "../call";
import { notify } from "../notify";
import { openDeadline } from "./openDeadline";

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

export async function sendConfirmation(context: Context, { classId, subjectId }: Timer) {
  const lines = new Map<string, OrderLine>();
  for (const order of await orderedPiecesOf(context.db, classId, subjectId)) {
    const { item, size, colour } = order;
    const quantity = order.quantity + (lines.get(variantOf(order))?.quantity ?? 0);
    const what = `${item.name}, ${size.name}, ${colour.name}`;
    lines.set(variantOf(order), { what, quantity, priceCents: item.priceCents });
  }
  const wordings = confirmationMail([...lines.values()], await openDeadline(context, classId));
  await notify(context, { classId, to: [subjectId], page: "clothing", wordings, mailOnly: true });
}
