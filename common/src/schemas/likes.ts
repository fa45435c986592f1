import { z } from "zod";

/** The likes of an idea or a quote, as one member sees them. */
export const likesSchema = z.object({ likeCount: z.int(), liked: z.boolean() });
export type Likes = z.infer<typeof likesSchema>;
