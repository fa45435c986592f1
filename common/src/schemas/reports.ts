import { z } from "zod";
import { REPORT_LIMITS } from "../limits/reports";
import { idSchema, instantSchema, paragraphs } from "./basics";

export const reportKindSchema = z.enum([
  "thread",
  "post",
  "comment",
  "quote",
  "text",
  "photo",
  "profile",
  "idea",
  "person",
]);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const newReportSchema = z.object({
  kind: reportKindSchema,
  /** The record's id; for a person, their user id. */
  subjectId: idSchema,
  note: paragraphs(REPORT_LIMITS.noteLength, 0).default(""),
});

/** One thing as it is now, with all that was reported about it. It never names who reported. */
export const reportSchema = z.object({
  /** Of the newest report. Dismissing it leaves any that arrive later. */
  id: z.string(),
  kind: reportKindSchema,
  school: z.string(),
  /** The person, or the author. Null once their account is gone. */
  name: z.string().nullable(),
  /** A class keeps one organiser, so this person cannot be removed. */
  isLastOrganiser: z.boolean(),
  text: z.string(),
  photoIds: z.array(z.string()),
  file: z.object({ id: z.string(), name: z.string() }).nullable(),
  notes: z.array(z.object({ note: z.string(), createdAt: instantSchema })),
});
export type Report = z.infer<typeof reportSchema>;

export const blockSchema = z.object({ userId: z.string(), name: z.string() });
