import { z } from "zod";
import { FORUM_LIMITS } from "../limits/forum";
import { instantSchema, line, paragraphs } from "./basics";

export const postInputSchema = z.object({ body: paragraphs(FORUM_LIMITS.postLength) });

/** The body, if there is one, becomes the thread's first post. */
export const threadInputSchema = z.object({
  title: line(FORUM_LIMITS.titleLength),
  body: paragraphs(FORUM_LIMITS.postLength, 0).optional(),
});

/** Both are null once the author's account is gone. */
const author = { authorId: z.string().nullable(), authorName: z.string().nullable() };

export const threadSchema = z.object({
  id: z.string(),
  classId: z.string(),
  title: z.string(),
  ...author,
  createdAt: instantSchema,
  activeAt: instantSchema,
  /** Deleted posts do not count. */
  postCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

/** A deleted post keeps its place, without its text and author. */
export const postSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  ...author,
  body: z.string(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deleted: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;
