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
  .extend({ hidden: z.boolean(), shortlisted: z.boolean(), awaitsApproval: z.literal(false) })
  .partial();

export const ideaSchema = wordsSchema.extend({
  id: z.string(),
  classId: z.string(),
  /** Both are null once the author's account is deleted, and for classmates until approval. */
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  mottoId: z.string().nullable(),
  /** The archive entries of the ideas that were merged into this one. */
  mergedMottoIds: z.array(z.string()),
  /** The same entries, with the words that they had when they were saved. */
  mergedMottos: z.array(wordsSchema.extend({ mottoId: z.string() })),
  hidden: z.boolean(),
  /** Until then only organisers see it, and those who added these words. */
  awaitsApproval: z.boolean(),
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
  /** Without the ideas that were hidden or deleted since, as is the result. */
  options: z.array(optionSchema),
  withdrawnCount: z.int(),
  /** Best first; null until the vote has closed. */
  result: z.array(optionSchema.extend({ rank: z.int(), count: z.int() })).nullable(),
});
export type MottoVote = z.infer<typeof mottoVoteSchema>;

export const classMottoSchema = wordsSchema.extend({ decidedAt: instantSchema });
export type ClassMotto = z.infer<typeof classMottoSchema>;

export const mottoDecisionSchema = typedWordsSchema.extend({
  /** The idea that the words are from. It must still be on the list. */
  ideaId: idSchema.optional(),
});

export const ideaRulesSchema = z.object({
  /** Whether organisers approve students' ideas before the class sees them. */
  needsApproval: z.boolean(),
});
export type IdeaRules = z.infer<typeof ideaRulesSchema>;

export const mottoPictureQuerySchema = z
  .object({
    shows: z.enum(["words", "motto", "vote", "winner"]),
    ...typedWordsSchema.partial().shape,
  })
  .refine(({ shows, text }) => shows !== "words" || text, { path: ["text"], error: "is needed" });
export type MottoPictureQuery = z.infer<typeof mottoPictureQuerySchema>;

export const mottoStateSchema = z.object({
  motto: classMottoSchema.nullable(),
  /** Hiding or deleting this idea removes the motto. */
  mottoIdeaId: z.string().nullable(),
  /** The latest vote, open or closed. None once it, or the motto that came of it, was removed. */
  vote: mottoVoteSchema.nullable(),
  /** How many ideas await the caller's approval; 0 for students. */
  awaitingCount: z.int(),
});
export type MottoState = z.infer<typeof mottoStateSchema>;
