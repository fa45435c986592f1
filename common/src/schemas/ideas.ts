import { z } from "zod";
import { IDEA_LIMITS } from "../limits/ideas";
import { idSchema, instantSchema, line } from "./basics";
import { likesSchema } from "./likes";
import { ballotStateSchema, closingTimeSchema } from "./polls";

/** A motto as a person types it: the motto itself, and a second line if they like. */
export const typedWordsSchema = z.object({
  text: line(IDEA_LIMITS.textLength),
  subline: line(IDEA_LIMITS.sublineLength, 0).optional(),
});

const wordsSchema = z.object({ text: z.string(), subline: z.string() });
export type Words = z.infer<typeof wordsSchema>;

export const newIdeaSchema = typedWordsSchema
  .extend({ mottoId: idSchema })
  .partial()
  .refine((idea) => idea.mottoId ?? idea.text, "must give mottoId or text");

export const ideaChangeSchema = typedWordsSchema
  .extend({ hidden: z.boolean(), shortlisted: z.boolean() })
  .partial();

export const ideaSchema = wordsSchema.extend({
  id: z.string(),
  classId: z.string(),
  /** Both are null once the author's account is deleted. */
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  mottoId: z.string().nullable(),
  /** The archive entries of the ideas that were merged into this one. */
  mergedMottoIds: z.array(z.string()),
  hidden: z.boolean(),
  shortlisted: z.boolean(),
  createdAt: instantSchema,
  ...likesSchema.shape,
});
export type Idea = z.infer<typeof ideaSchema>;

export const newMottoVoteSchema = z.object({
  ideaIds: z
    .array(idSchema)
    .min(IDEA_LIMITS.shortlistMin)
    .max(IDEA_LIMITS.shortlistMax)
    .refine((ids) => new Set(ids).size === ids.length, "must name each idea once"),
  closesAt: closingTimeSchema,
});

const optionSchema = wordsSchema.extend({ id: z.string() });
export type MottoOption = z.infer<typeof optionSchema>;

export const mottoVoteSchema = ballotStateSchema.extend({
  isRunOff: z.boolean(),
  options: z.array(optionSchema),
  /** Best first; null until the vote has closed. */
  result: z.array(optionSchema.extend({ rank: z.int(), count: z.int() })).nullable(),
});
export type MottoVote = z.infer<typeof mottoVoteSchema>;

export const classMottoSchema = wordsSchema.extend({ decidedAt: instantSchema });
export type ClassMotto = z.infer<typeof classMottoSchema>;

export const mottoStateSchema = z.object({
  motto: classMottoSchema.nullable(),
  /** The latest vote, open or closed. */
  vote: mottoVoteSchema.nullable(),
});
export type MottoState = z.infer<typeof mottoStateSchema>;
