import type * as api from "@yearbook/common/endpoints/reports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { groupBy } from "@yearbook/common/rules/arrays";
import type { Report } from "@yearbook/common/schemas/reports";
import { breathe } from "../../adapters/breathe";
import { classById, lockClass } from "../../models/classes";
import { documentById } from "../../models/documents";
import { shownName } from "../../models/members";
import { photoById } from "../../models/photos";
import {
  deleteReports,
  deleteReportsUpTo,
  reportFor,
  reportsFor,
  type Handler,
  type ReportRow,
} from "../../models/reports";
import { userById } from "../../models/users";
import { found, type Controller, type MemberContext, type UserContext } from "../call";
import { documentDownload } from "../media/documents";
import { photoDownload } from "../media/photos";
import { SUBJECTS, subjectCall } from "./subjects";

/** An organiser's request has a class, and an operator's has none. */
type HandlerCall = UserContext & { classId?: string };
type ReportCall = HandlerCall & { params: { id: string } };

const handlerOf = ({ userId, classId }: HandlerCall): Handler => ({
  userId,
  classId,
  desk: classId ? "organisers" : "operators",
});

/** For this one subject, an operator has the rights of its class's organisers. */
const asOrganiser = (call: HandlerCall, { classId, subjectId }: ReportRow) =>
  subjectCall({ ...call, classId, role: "organiser" }, subjectId);

async function present(call: HandlerCall, newest: ReportRow, notes: ReportRow[]): Promise<Report> {
  const { id, kind, classId, reportedId } = newest;
  const content = await SUBJECTS[kind].read(asOrganiser(call, newest));
  const { paragraphs = [], photoIds = [], file = null, isLastOrganiser = false } = content;
  const { school } = await classById(call.db, classId);
  const name = await shownName(call.db, classId, reportedId);
  const text = paragraphs.filter(Boolean).join("\n\n");
  return { id, kind, school, name, isLastOrganiser, text, photoIds, file, notes };
}

export async function listReports(call: HandlerCall) {
  const reports = await reportsFor(call.db, handlerOf(call));
  const bySubject = groupBy(reports, ({ classId, subjectId }) => `${classId} ${subjectId}`);
  const items: Report[] = [];
  for (const all of bySubject.values()) {
    await breathe();
    try {
      items.push(await present(call, all.at(-1)!, all));
    } catch (error) {
      // A read holds no lock, so a subject may go while the list is made.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return { items };
}

/** No mark tells of a report, since its timing would give the reporter away to the wrong people. */
const watched = async (call: HandlerCall) =>
  (await reportsFor(call.db, handlerOf(call))).map(({ id }) => id);

export const watchClassReports = async (call: MemberContext) =>
  call.role === "organiser" && watched(call);

export async function watchOperatorReports(call: UserContext) {
  const { email } = await userById(call.db, call.userId);
  return call.services.settings.operatorEmails.includes(email) && watched(call);
}

async function heldReport(call: ReportCall, tells: "class" | "nobody"): Promise<ReportRow> {
  const read = async () => found(await reportFor(call.db, handlerOf(call), { id: call.params.id }));
  await lockClass(call.db, (await read()).classId, tells);
  // An operator's request waited for the lock only now, and the report may have gone meanwhile.
  return read();
}

export async function dismissReport(call: ReportCall): Promise<void> {
  await deleteReportsUpTo(call.db, await heldReport(call, "nobody"));
}

export async function removeReported(call: ReportCall): Promise<void> {
  const report = await heldReport(call, "class");
  const { kind, classId, subjectId } = report;
  await SUBJECTS[kind].remove(asOrganiser(call, report));
  // Removing someone who has left already runs no hook.
  await deleteReports(call.db, { classId, subjectId });
}

export const getReportedPhoto: Controller<typeof api.getReportedPhoto> = async (call) => {
  const photo = found((await photoById(call.db, call.params))[0]);
  const about = (subjectId: string) => reportFor(call.db, handlerOf(call), { subjectId });
  found((await about(photo.id)) ?? (await about(photo.profileId ?? "")));
  return photoDownload(call, photo, "preview");
};

export const getReportedFile: Controller<typeof api.getReportedFile> = async (call) => {
  const document = found(await documentById(call.db, call.params.id));
  found(await reportFor(call.db, handlerOf(call), { subjectId: found(document.textId) }));
  return documentDownload(call, document);
};
