import { postInputSchema, postSchema, threadInputSchema, threadSchema } from "../schemas/forum";
import { pageOf, pageQuerySchema } from "../schemas/paging";
import { endpoint } from "./endpoint";

export const listThreads = endpoint({
  method: "GET",
  path: "/classes/:classId/threads",
  summary: "A page of threads, the one with the latest post first",
  access: "member",
  query: pageQuerySchema,
  output: pageOf(threadSchema),
});

export const createThread = endpoint({
  method: "POST",
  path: "/classes/:classId/threads",
  summary: "Start a thread",
  access: "member",
  body: threadInputSchema,
  output: threadSchema,
  creates: true,
});

export const getThread = endpoint({
  method: "GET",
  path: "/threads/:id",
  summary: "A thread",
  access: "member",
  output: threadSchema,
});

export const deleteThread = endpoint({
  method: "DELETE",
  path: "/threads/:id",
  summary: "Delete a thread with its posts: any as an organiser, or one's own while unanswered",
  access: "member",
});

export const listPosts = endpoint({
  method: "GET",
  path: "/threads/:id/posts",
  summary: "A page of a thread's posts, the newest first",
  access: "member",
  query: pageQuerySchema,
  output: pageOf(postSchema),
});

export const createPost = endpoint({
  method: "POST",
  path: "/threads/:id/posts",
  summary: "Reply in a thread",
  access: "member",
  body: postInputSchema,
  output: postSchema,
  creates: true,
});

export const getPost = endpoint({
  method: "GET",
  path: "/posts/:id",
  summary: "A post",
  access: "member",
  output: postSchema,
});

export const updatePost = endpoint({
  method: "PATCH",
  path: "/posts/:id",
  summary: "Edit one's own post",
  access: "member",
  body: postInputSchema,
  output: postSchema,
});

export const deletePost = endpoint({
  method: "DELETE",
  path: "/posts/:id",
  summary: "Delete one's own post, or any as an organiser",
  access: "member",
});
