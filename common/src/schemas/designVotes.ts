import { z } from "zod";
import { POLL_LIMITS as LIMITS } from "../limits/polls";
import { sameTextKey } from "../rules/mottos/fold";
import { idSchema, line } from "./basics";
import { ballotStateSchema, closingTimeSchema } from "./polls";

function requireDistinct(options: { text: string }[], context: z.RefinementCtx) {
  const keys = options.map(({ text }) => sameTextKey(text));
  const at = keys.findIndex((key, index) => key && keys.indexOf(key) < index);
  if (at >= 0)
    context.addIssue({
      code: "custom",
      path: [at, "text"],
      message: "repeats another option",
      params: { isRepeat: true },
    });
}

export const newDesignVoteSchema = z.object({
  title: line(LIMITS.titleLength),
  options: z
    .array(z.object({ text: line(LIMITS.designTextLength), pictureId: idSchema.nullish() }))
    .min(LIMITS.leastDesigns)
    .max(LIMITS.mostDesigns)
    .superRefine(requireDistinct),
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
