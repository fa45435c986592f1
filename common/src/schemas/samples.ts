import { z } from "zod";
import { SAMPLE_LIMITS } from "../limits/samples";
import { instantSchema, paragraphs } from "./basics";

export const SAMPLE_LINES = ["budget", "standard", "eco"] as const;
export type SampleLine = (typeof SAMPLE_LINES)[number];

export const SAMPLE_STATUSES = ["requested", "shipped", "rejected"] as const;
export type SampleStatus = (typeof SAMPLE_STATUSES)[number];

export const newSampleSchema = z.object({
  line: z.enum(SAMPLE_LINES),
  address: paragraphs(SAMPLE_LIMITS.addressLength),
});

export const sampleResponseSchema = z.object({
  status: z.enum(SAMPLE_STATUSES).optional(),
  /** For the requester: a tracking number, or the reason for a rejection. */
  note: paragraphs(SAMPLE_LIMITS.noteLength, 0).optional(),
});

export const sampleSchema = z.object({
  id: z.string(),
  classId: z.string(),
  requesterId: z.string(),
  requesterName: z.string(),
  school: z.string(),
  line: z.enum(SAMPLE_LINES),
  address: z.string(),
  status: z.enum(SAMPLE_STATUSES),
  note: z.string(),
  createdAt: instantSchema,
});
export type SampleRequest = z.infer<typeof sampleSchema>;
