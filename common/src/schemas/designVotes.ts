import { z } from "zod";
import { POLL_LIMITS as LIMITS } from "../limits/polls";
import { sameTextKey } from "../rules/mottos/fold";
import { idSchema, line } from "./basics";
import { ballotStateSchema, closingTimeSchema } from "./polls";

const areDistinct = (options: readonly { text: string }[]) =>
  new Set(options.map(({ text }) => sameTextKey(text))).size === options.length;

export const newDesignVoteSchema = z.object({
  title: line(LIMITS.titleLength),
  options: z
    .array(z.object({ text: line(LIMITS.designTextLength), pictureId: idSchema.nullish() }))
    .min(LIMITS.leastDesigns)
    .max(LIMITS.mostDesigns)
    .refine(areDistinct, "must each have a text of their own"),
  closesAt: closingTimeSchema,
});

const optionSchema = z.object({
  id: z.string(),
  text: z.string(),
  pictureId: z.string().nullable(),
});
export type DesignOption = z.infer<typeof optionSchema>;

export const designVoteSchema = ballotStateSchema.extend({
  title: z.string(),
  options: z.array(optionSchema),
  /** Best first; null until the vote has closed. */
  result: z.array(optionSchema.extend({ rank: z.int(), count: z.int() })).nullable(),
});
export type DesignVote = z.infer<typeof designVoteSchema>;
