import type * as api from "@yearbook/common/endpoints/clothing";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sumOf } from "@yearbook/common/rules/arrays";
import { kindOfChange, requireOpen, roundState } from "@yearbook/common/rules/clothing/deadline";
import { HOUR, later } from "@yearbook/common/rules/durations";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Round } from "@yearbook/common/schemas/rounds";
import { newId } from "../../adapters/ids";
import { closedEarlyMail, closedMail, deadlineMail } from "../../data/mail/round";
import { classById } from "../../models/classes";
import { countsOf } from "../../models/clothing/counts";
import { rosterOf } from "../../models/clothing/roster";
import {
  changeRound,
  countRoundChanges,
  insertRoundChange,
  keyOf,
  roundChangesOf,
} from "../../models/clothing/rounds";
import { activeMembersOf, nameLookup } from "../../models/members";
import { clearTimer, setTimer, type Timer } from "../../models/timers";
import { roundOf, type PlacedRound } from "../../views/rounds";
import { followClass } from "../backPrint/following";
import type { Context, Controller, MemberContext } from "../call";
import { DEADLINE_NEWS, tellOfChange } from "./notices";
import { newestRoundMeant, roundMeant } from "./roundMeant";

// Both are about the newest round.
export const REMINDER_TIMER = "orderReminder";
export const CLOSING_TIMER = "roundClosed";

const FIRST_ROUND = { en: "First order", de: "Erste Bestellung" };

export type DeadlineCall = MemberContext & { language: Language };

export const roundReply = ({ now, language }: DeadlineCall, round: PlacedRound): Round => ({
  ...round,
  name: round.name || FIRST_ROUND[language],
  state: roundState(round.deadline, now),
  quiet: round.quiet === 1,
  serverTime: now,
});

export async function clearDeadlineTimers({ db, classId }: MemberContext): Promise<void> {
  for (const kind of [REMINDER_TIMER, CLOSING_TIMER]) {
    await clearTimer(db, { classId, kind, subjectId: "" });
  }
}

async function tellOfDeadline(call: DeadlineCall, round: PlacedRound, deadline: string) {
  const { db, classId, now } = call;
  // To a class that never heard of a quiet opening, the next announced deadline is the opening.
  const kind = kindOfChange(round.quiet ? now : round.deadline, deadline, now);
  const news = { classId, ...DEADLINE_NEWS };
  if (kind === "closed") {
    // Organisers hear from the closing timer.
    const students = (await activeMembersOf(db, classId)).filter(({ role }) => role === "member");
    const to = students.map((student) => student.userId);
    await tellOfChange(call, { ...news, to, wordings: closedEarlyMail });
  } else {
    const { timeZone } = await classById(db, classId);
    const wordings = deadlineMail(kind, { deadline, timeZone }, round.name);
    await tellOfChange(call, { ...news, to: "everyone", wordings });
  }
}

async function changeDeadline(
  call: DeadlineCall,
  round: PlacedRound,
  deadline: string,
  notify = true,
) {
  const { db, classId, userId, now } = call;
  const kind = kindOfChange(round.deadline, deadline, now);
  const limit = CLOTHING_LIMITS.deadlineChangesPerRound;
  if (deadline > now && (await countRoundChanges(db, round.id)) >= limit) {
    throw new Refusal("too_many_deadline_changes", { limit });
  }
  const classKnows = roundState(round.deadline, now) === "open" && !round.quiet;
  const change = { deadline, quiet: notify || classKnows ? 0 : 1 } as const;
  await changeRound(db, round.id, change);
  if (kind === "reopened") await followClass(call, { ...round, ...change });
  await insertRoundChange(db, {
    id: newId(),
    ...keyOf(round),
    userId,
    kind,
    deadline,
    createdAt: now,
  });

  await clearDeadlineTimers(call);
  await setTimer(db, { classId, kind: CLOSING_TIMER, subjectId: "", dueAt: deadline });
  // With less than a day left, the notice of the deadline is the reminder.
  const dueAt = later(deadline, -CLOTHING_LIMITS.reminderLeadHours * HOUR);
  if (dueAt > now && !change.quiet) {
    await setTimer(db, { classId, kind: REMINDER_TIMER, subjectId: "", dueAt });
  }
  if (notify) await tellOfDeadline(call, round, deadline);
  return roundReply(call, { ...round, ...change });
}

export const getRound: Controller<typeof api.getRound> = async (call) =>
  roundReply(call, await roundMeant(call));

export const setDeadline: Controller<typeof api.setDeadline> = async (call) => {
  const { deadline, notify = true } = call.body;
  if (deadline <= call.now) throw new Refusal("deadline_in_past");
  const round = await newestRoundMeant(call);
  const announcesQuietOne = notify && round.quiet === 1;
  if (round.deadline === deadline && !announcesQuietOne) return roundReply(call, round);
  return changeDeadline(call, round, deadline, notify);
};

export const closeRound: Controller<typeof api.closeRound> = async (call) => {
  const round = await roundMeant(call);
  requireOpen(round.deadline, call.now);
  return changeDeadline(call, round, call.now, !round.quiet);
};

export const reopenRound: Controller<typeof api.reopenRound> = async (call) => {
  const round = await newestRoundMeant(call);
  if (round.deadline === null) throw new Refusal("ordering_not_open");
  if (roundState(round.deadline, call.now) === "open") throw new Refusal("ordering_already_open");
  return changeDeadline(call, round, later(call.now, HOUR), call.body?.notify);
};

export const listRoundChanges: Controller<typeof api.listRoundChanges> = async (call) => {
  const nameOf = await nameLookup(call.db, call.classId);
  const changes = await roundChangesOf(call.db, (await roundMeant(call)).id);
  return { items: changes.map((change) => ({ ...change, byName: nameOf(change.userId) })) };
};

export async function tellOfClosing(context: Context, { classId }: Timer): Promise<void> {
  const round = keyOf(await roundOf(context.db, classId));
  const pieces = sumOf(await countsOf(context.db, round), ({ quantity }) => quantity);
  const roster = await rosterOf(context.db, round);
  const wordings = closedMail(pieces, roster.filter(({ state }) => state === "noAnswer").length);
  const to = "organisers";
  await tellOfChange(context, { classId, ...DEADLINE_NEWS, to, page: "orderOverview", wordings });
}
