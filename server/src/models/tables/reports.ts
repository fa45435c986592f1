import type { ReportKind } from "@yearbook/common/schemas/reports";

/** Who deals with a report. */
export type Desk = "organisers" | "operators";

/** The one for its kind repeats `subjectId` as a foreign key, so a report goes with what it names. */
type SubjectLinks = { [Kind in ReportKind as `${Kind}Id`]?: string | null };

export interface ReportsTables {
  reports: SubjectLinks & {
    id: string;
    classId: string;
    kind: ReportKind;
    subjectId: string;
    /** Only for the limit, and to count a person once. No reply holds it. */
    reporterId: string | null;
    /** The person, or the author. */
    reportedId: string | null;
    note: string;
    desk: Desk;
    isTold: 0 | 1;
    createdAt: string;
  };
  blocks: { userId: string; classId: string; blockedId: string };
}
