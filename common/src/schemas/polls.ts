import { z } from "zod";
import { POLL_LIMITS } from "../limits/polls";
import { idSchema, instantInputSchema, instantSchema, line } from "./basics";

export const pollStatusSchema = z.enum(["draft", "open", "closed"]);
export type PollStatus = z.infer<typeof pollStatusSchema>;

/** Null means that the vote runs until an organiser closes it. */
export const closingTimeSchema = instantInputSchema.nullable().optional();

/** What the class may know about any secret vote while it runs. */
export const ballotStateSchema = z.object({
  id: z.string(),
  status: pollStatusSchema,
  closesAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** How many of the current members took part. The votes of those who left still count. */
  voterCount: z.int(),
  memberCount: z.int(),
  hasVoted: z.boolean(),
});
export type BallotState = z.infer<typeof ballotStateSchema>;

/** These three serve any vote between options: on the motto, or on a design. */
export const voteChangeSchema = z.object({
  status: z.literal("closed").optional(),
  closesAt: closingTimeSchema,
});
export const choiceSchema = z.object({ optionId: idSchema });
export const ownChoiceSchema = z.object({ optionId: z.string().nullable() });

export const newPollSchema = z.object({
  title: line(POLL_LIMITS.titleLength),
  questions: z
    .array(z.object({ text: line(POLL_LIMITS.questionLength) }))
    .min(1)
    .max(POLL_LIMITS.questions),
  closesAt: closingTimeSchema,
  status: pollStatusSchema.exclude(["closed"]).optional(),
});

export const pollChangeSchema = newPollSchema.extend({ status: pollStatusSchema }).partial();

const questionSchema = z.object({ id: z.string(), text: z.string() });
export type Question = z.infer<typeof questionSchema>;

export const pollSchema = ballotStateSchema.extend({
  classId: z.string(),
  title: z.string(),
  questions: z.array(questionSchema),
});
export type Poll = z.infer<typeof pollSchema>;

export const ballotSchema = z.object({
  votes: z
    .array(z.object({ questionId: idSchema, nomineeUserId: idSchema }))
    .max(POLL_LIMITS.questions)
    .refine(
      (votes) => new Set(votes.map((vote) => vote.questionId)).size === votes.length,
      "must name each question at most once",
    ),
});
export type Ballot = z.infer<typeof ballotSchema>;

const placeSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  rank: z.int(),
  count: z.int(),
});

export const pollResultsSchema = z.object({
  questions: z.array(questionSchema.extend({ ranking: z.array(placeSchema) })),
});
