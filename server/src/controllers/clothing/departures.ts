import { roundState } from "@yearbook/common/rules/clothing/deadline";
import { changeOrders } from "../../models/clothing/orders";
import { keyOf } from "../../models/clothing/rounds";
import { eraseListedTexts } from "../../models/exports/printerLists";
import type { MemberKey } from "../../models/members";
import { clearTimer } from "../../models/timers";
import { roundOf } from "../../views/rounds";
import type { Context } from "../call";
import { CONFIRMATION_TIMER } from "./confirmation";

/** Once closed, the orders may be with the printer already, so they stay. */
export async function cancelOpenOrders({ db, now }: Context, { classId, userId }: MemberKey) {
  const round = await roundOf(db, classId);
  if (roundState(round.deadline, now) === "closed") return;
  await changeOrders(db, keyOf(round), { userId }, { status: "cancelled", updatedAt: now });
}

/** The orders themselves go by cascade. */
export async function eraseOrderTraces({ db }: Context, { classId, userId }: MemberKey) {
  await eraseListedTexts(db, { userId });
  await clearTimer(db, { classId, kind: CONFIRMATION_TIMER, subjectId: userId });
}
