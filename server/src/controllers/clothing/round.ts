import type * as api from "@yearbook/common/endpoints/clothing";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { kindOfChange, requireOpen, roundState } from "@yearbook/common/rules/clothing/deadline";
import { sumOf } from "@yearbook/common/rules/printer/grids";
import { HOUR, later } from "@yearbook/common/rules/durations";
import type { Round } from "@yearbook/common/schemas/clothing";
import { newId } from "../../adapters/ids";
import { closedEarlyMail, closedMail, deadlineMail } from "../../data/mail/round";
import { classById } from "../../models/classes";
import { countsOf } from "../../models/clothing/counts";
import { rosterOf } from "../../models/clothing/roster";
import { roundChangesOf, roundOf, saveRoundChange } from "../../models/clothing/rounds";
import { activeMembersOf, nameLookup } from "../../models/members";
import { clearTimer, setTimer, type Timer } from "../../models/timers";
import type { Context, Controller, MemberContext } from "../call";
import { tellOfChange } from "./notices";

export const REMINDER_TIMER = "orderReminder";
export const CLOSING_TIMER = "roundClosed";

const roundReply = ({ classId, now }: MemberContext, deadline: string | null): Round => ({
  classId,
  deadline,
  state: roundState(deadline, now),
  serverTime: now,
});

async function changeDeadline(call: MemberContext, before: string | null, deadline: string) {
  const { db, classId, userId, now } = call;
  const kind = kindOfChange(before, deadline, now);
  await saveRoundChange(db, { id: newId(), classId, userId, kind, deadline, createdAt: now });

  await setTimer(db, { classId, kind: CLOSING_TIMER, subjectId: "", dueAt: deadline });
  // With less than a day left, the notice below is the reminder.
  const reminder = { classId, kind: REMINDER_TIMER, subjectId: "" };
  const dueAt = later(deadline, -CLOTHING_LIMITS.reminderLeadHours * HOUR);
  await (dueAt > now ? setTimer(db, { ...reminder, dueAt }) : clearTimer(db, reminder));

  if (kind === "closed") {
    // Organisers hear from the closing timer.
    const students = (await activeMembersOf(db, classId)).filter(({ role }) => role === "member");
    const to = students.map((student) => student.userId);
    await tellOfChange(call, { classId, to, page: "clothing", wordings: closedEarlyMail });
  } else {
    const { timeZone } = await classById(db, classId);
    const wordings = deadlineMail(kind, { deadline, timeZone });
    await tellOfChange(call, { classId, to: "everyone", page: "clothing", wordings });
  }
  return roundReply(call, deadline);
}

export const getRound: Controller<typeof api.getRound> = async (call) =>
  roundReply(call, (await roundOf(call.db, call.classId)).deadline);

export const setDeadline: Controller<typeof api.setDeadline> = async (call) => {
  const { db, classId, body, now } = call;
  if (body.deadline <= now) throw new Refusal("deadline_in_past");
  const { deadline } = await roundOf(db, classId);
  if (deadline === body.deadline) return roundReply(call, deadline);
  return changeDeadline(call, deadline, body.deadline);
};

export const closeRound: Controller<typeof api.closeRound> = async (call) => {
  const { deadline } = await roundOf(call.db, call.classId);
  requireOpen(deadline, call.now);
  return changeDeadline(call, deadline, call.now);
};

export const reopenRound: Controller<typeof api.reopenRound> = async (call) => {
  const { deadline } = await roundOf(call.db, call.classId);
  if (deadline === null) throw new Refusal("ordering_not_open");
  if (roundState(deadline, call.now) === "open") throw new Refusal("ordering_already_open");
  return changeDeadline(call, deadline, later(call.now, HOUR));
};

export const listRoundChanges: Controller<typeof api.listRoundChanges> = async (call) => {
  const nameOf = await nameLookup(call.db, call.classId);
  const changes = await roundChangesOf(call.db, call.classId);
  return { items: changes.map((change) => ({ ...change, byName: nameOf(change.userId) })) };
};

export async function tellOfClosing(context: Context, { classId }: Timer): Promise<void> {
  const counts = await countsOf(context.db, { classId });
  const pieces = sumOf(counts, ({ quantity }) => quantity);
  const roster = await rosterOf(context.db, classId);
  const wordings = closedMail(pieces, roster.filter(({ state }) => state === "noAnswer").length);
  await tellOfChange(context, { classId, to: "organisers", page: "orderOverview", wordings });
}
