import { z } from "zod";
import { QUOTE_LIMITS } from "../limits/quotes";
import { instantSchema, line, paragraphs } from "./basics";
import { likesSchema } from "./likes";

export const quoteInputSchema = z.object({
  text: paragraphs(QUOTE_LIMITS.textLength),
  speaker: line(QUOTE_LIMITS.speakerLength),
  subject: line(QUOTE_LIMITS.subjectLength, 0).nullish(),
});

export const quoteSchema = z.object({
  id: z.string(),
  classId: z.string(),
  /** Null once the author's account is gone. */
  authorId: z.string().nullable(),
  text: z.string(),
  speaker: z.string(),
  subject: z.string().nullable(),
  createdAt: instantSchema,
  ...likesSchema.shape,
});
export type Quote = z.infer<typeof quoteSchema>;
