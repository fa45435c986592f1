import { REPORT_LIMITS } from "@yearbook/common/limits/reports";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { APP_PAGES } from "@yearbook/common/rules/links";
import { reportsArrived, reportsForOperator } from "../../data/mail/reports";
import { membershipOf, type MemberKey } from "../../models/members";
import { recipientRows } from "../../models/recipients";
import { changeReports } from "../../models/reports";
import type { Desk } from "../../models/tables/reports";
import { postponeTimer, type Timer } from "../../models/timers";
import type { Context } from "../call";
import { mailOperators, notify } from "../notify";

export const TELL_TIMER = "reports";

/** Who can deal with a report about a given person, who is never among them. */
async function handlersIn({ db, services }: Context, classId: string) {
  const members = await recipientRows(db, classId);
  const emails = new Map(members.map(({ userId, email }) => [userId, email]));
  const organisers = members.filter(({ role }) => role === "organiser").map(({ userId }) => userId);
  return (reportedId: string | null): Record<Desk, string[]> => ({
    organisers: organisers.filter((userId) => userId !== reportedId),
    operators: services.settings.operatorEmails.filter(
      (email) => email !== emails.get(reportedId ?? ""),
    ),
  });
}

/** A report about an organiser goes to the operator or, with none, to the other organisers. */
export async function deskFor(context: Context, classId: string, reportedId: string | null) {
  const [reported] = await membershipOf(context.db, { classId, userId: reportedId ?? "" });
  const { organisers, operators } = (await handlersIn(context, classId))(reportedId);
  if (reported?.role === "organiser" && operators.length > 0) return "operators";
  return organisers.length > 0 ? "organisers" : undefined;
}

/** Leaves a timer that is set, so that a stream of reports does not put the telling off. */
export function tellSoon({ db, now }: Context, classId: string) {
  const dueAt = later(now, REPORT_LIMITS.minutesUntilTold * MINUTE);
  return postponeTimer(db, { classId, kind: TELL_TIMER, subjectId: "", dueAt, notBefore: "" });
}

export async function tellOfNewReports(context: Context, { classId }: Timer): Promise<void> {
  const reports = await changeReports(context.db, { classId, isTold: 0 }, { isTold: 1 });
  const handlersOf = await handlersIn(context, classId);
  const at = (desk: Desk) => {
    const onDesk = reports.filter((report) => report.desk === desk);
    const reportedIds = new Set(onDesk.map(({ reportedId }) => reportedId));
    return [...new Set([...reportedIds].flatMap((id) => handlersOf(id)[desk]))];
  };
  const notice = { classId, page: "reports", wordings: reportsArrived, topic: "reports" } as const;
  await notify(context, { ...notice, to: at("organisers") });
  const link = context.services.settings.publicUrl + APP_PAGES.operatorReports;
  await mailOperators(context, classId, at("operators"), reportsForOperator(link));
}

/** After a promotion, what was reported about a member is about an organiser. */
export async function passToOperator(context: Context, { classId, userId }: MemberKey) {
  const [member] = await membershipOf(context.db, { classId, userId });
  if (member?.role !== "organiser") return;
  if ((await deskFor(context, classId, userId)) !== "operators") return;
  const open = { classId, reportedId: userId, desk: "organisers" } as const;
  const passed = await changeReports(context.db, open, { desk: "operators", isTold: 0 });
  if (passed.length > 0) await tellSoon(context, classId);
}
