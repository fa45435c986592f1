import { z } from "zod";

export const yearbookProgressSchema = z.object({
  /** Removed members count nowhere. */
  members: z.int(),
  /** `voted` counts the open polls that the caller took part in. Drafts are left out. */
  rankings: z.object({ open: z.int(), voted: z.int(), closed: z.int() }),
  profiles: z.object({ submitted: z.int(), ownSubmitted: z.boolean(), hasQuestions: z.boolean() }),
  quotes: z.int(),
  texts: z.int(),
  albums: z.object({ count: z.int(), photos: z.int() }),
  /** Null for all but organisers. */
  sponsors: z.object({ count: z.int(), totalCents: z.int() }).nullable(),
});
export type YearbookProgress = z.infer<typeof yearbookProgressSchema>;
