import type * as api from "@yearbook/common/endpoints/forum";
import type { Post } from "@yearbook/common/schemas/forum";
import { newId } from "../../adapters/ids";
import { nameLookup, shownName } from "../../models/members";
import { insertPost, postById, postPage, savePost, type PostRow } from "../../models/posts";
import { deleteReports } from "../../models/reports";
import { markThreadActive, threadAuthor } from "../../models/threads";
import {
  found,
  requireAuthor,
  requireAuthorOrOrganiser,
  type Controller,
  type MemberContext,
} from "../call";
import { requireRoomToWrite } from "../room";

const present = (row: PostRow, authorName: string | null): Post => ({
  authorName,
  ...row,
  deleted: row.deleted === 1,
});

const shownPost = async ({ db, classId }: MemberContext, row: PostRow) =>
  present(row, await shownName(db, classId, row.authorId));

export async function addPost(context: MemberContext, threadId: string, body: string) {
  const { db, classId, userId: authorId, now: createdAt } = context;
  await requireRoomToWrite(context, "posts");
  const post: PostRow = {
    id: newId(),
    classId,
    threadId,
    authorId,
    body,
    createdAt,
    editedAt: null,
    deleted: 0,
  };
  await insertPost(db, post);
  await markThreadActive(db, post);
  return post;
}

async function revise(context: MemberContext, post: PostRow, change: Partial<PostRow>) {
  const revised = { ...post, ...change };
  await savePost(context.db, revised);
  return shownPost(context, revised);
}

export const listPosts: Controller<typeof api.listPosts> = async (call) => {
  const { items, next } = await postPage(call.db, call, call.params.id, call.query.before);
  const nameOf = await nameLookup(call.db, call.classId);
  return { items: items.map((row) => present(row, nameOf(row.authorId))), next };
};

export const getPost: Controller<typeof api.getPost> = async (call) =>
  shownPost(call, found(await postById(call.db, call.params.id)));

export const createPost: Controller<typeof api.createPost> = async (call) => {
  const thread = found(await threadAuthor(call.db, call.params.id));
  return shownPost(call, await addPost(call, thread.id, call.body.body));
};

export const updatePost: Controller<typeof api.updatePost> = async (call) => {
  const stored = await postById(call.db, call.params.id);
  const post = found(stored?.deleted ? null : stored);
  requireAuthor(call, post.authorId);
  const { body } = call.body;
  return revise(call, post, body === post.body ? {} : { body, editedAt: call.now });
};

export const deletePost: Controller<typeof api.deletePost> = async (call) => {
  const post = found(await postById(call.db, call.params.id));
  if (post.deleted) return;
  requireAuthorOrOrganiser(call, post.authorId);
  await revise(call, post, { body: "", authorId: null, editedAt: null, deleted: 1 });
  await deleteReports(call.db, { postId: post.id });
};
