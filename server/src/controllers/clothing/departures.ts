import { roundState } from "@yearbook/common/rules/clothing/deadline";
import { changeOrders, deleteOrdersOf } from "../../models/clothing/orders";
import { roundOf } from "../../models/clothing/rounds";
import type { MemberKey } from "../../models/members";
import { clearTimer } from "../../models/timers";
import type { Context } from "../call";
import { CONFIRMATION_TIMER } from "./confirmation";

/** Once closed, the orders may be with the printer already, so they stay. */
export async function cancelOpenOrders({ db, now }: Context, { classId, userId }: MemberKey) {
  if (roundState((await roundOf(db, classId)).deadline, now) === "closed") return;
  await changeOrders(db, { classId, userId }, { status: "cancelled", updatedAt: now });
}

/** The cascade alone would leave the person's pieces in the counts. */
export async function eraseOrders({ db }: Context, member: MemberKey) {
  await deleteOrdersOf(db, member);
  await clearTimer(db, {
    classId: member.classId,
    kind: CONFIRMATION_TIMER,
    subjectId: member.userId,
  });
}
