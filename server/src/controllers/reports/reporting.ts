import type * as api from "@yearbook/common/endpoints/reports";
import { REPORT_LIMITS } from "@yearbook/common/limits/reports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { newId } from "../../adapters/ids";
import { membershipOf, type MemberKey } from "../../models/members";
import { photosIn } from "../../models/photos";
import { profileWhere } from "../../models/profiles";
import { countReportsBy, deleteReports, saveReport } from "../../models/reports";
import type { Context, Controller } from "../call";
import { deskFor, tellSoon } from "./desks";
import { SUBJECTS, subjectCall } from "./subjects";

export const createReport: Controller<typeof api.createReport> = async (call) => {
  const { db, classId, userId: reporterId, now: createdAt, body } = call;
  const subject = await SUBJECTS[body.kind].read(subjectCall(call, body.subjectId));
  const { reportedId } = subject;
  if (subject.classId !== classId) throw new Refusal("not_found");
  if (reportedId === reporterId) throw new Refusal("about_oneself");
  const desk = await deskFor(call, classId, reportedId);
  if (!desk) throw new Refusal("nobody_takes_report");

  const people = { reporterId, reportedId };
  await saveReport(db, { id: newId(), classId, ...body, ...people, desk, isTold: 0, createdAt });
  const limit = REPORT_LIMITS.openPerPerson;
  if ((await countReportsBy(db, reporterId)) > limit) {
    throw new Refusal("too_many_reports", { limit });
  }
  await tellSoon(call, classId);
};

/** Nobody sees their profile any more. Someone who left can come back, so stays reported. */
export async function dropReportsOfDeparted({ db }: Context, member: MemberKey): Promise<void> {
  const { classId, userId } = member;
  const [membership] = await membershipOf(db, member);
  if (!membership?.hasLeft) await deleteReports(db, { classId, personId: userId });
  const profile = await profileWhere(db, { classId, userId });
  if (!profile) return;
  for (const { id } of [profile, ...(await photosIn(db, { profileId: profile.id }))]) {
    await deleteReports(db, { subjectId: id });
  }
}
