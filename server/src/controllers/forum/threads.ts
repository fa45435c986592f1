import type * as api from "@yearbook/common/endpoints/forum";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { newId } from "../../adapters/ids";
import { nameLookup, shownName } from "../../models/members";
import { hasPostsOfOthers } from "../../models/posts";
import { insertThread, threadAuthor, threadById, threadPage } from "../../models/threads";
import { found, requireAuthorOrOrganiser, type Controller, type MemberContext } from "../call";
import { deleteInSteps } from "../deletions/inSteps";
import { requireRoomToWrite } from "../room";
import { addPost } from "./posts";

async function shownThread(context: MemberContext, id: string) {
  const { db, classId } = context;
  const thread = found(await threadById(db, id, context));
  return { ...thread, authorName: await shownName(db, classId, thread.authorId) };
}

export const listThreads: Controller<typeof api.listThreads> = async (call) => {
  const { db, classId, query } = call;
  const { items, next } = await threadPage(db, call, query.before);
  const nameOf = await nameLookup(db, classId);
  return { items: items.map((row) => ({ ...row, authorName: nameOf(row.authorId) })), next };
};

export const getThread: Controller<typeof api.getThread> = (call) =>
  shownThread(call, call.params.id);

export const createThread: Controller<typeof api.createThread> = async (call) => {
  const { db, classId, userId: authorId, now } = call;
  const { title, body } = call.body;
  await requireRoomToWrite(call, "threads");
  const id = newId();
  const times = { createdAt: now, activeAt: now };
  await insertThread(db, { id, classId, authorId, title, activityId: id, ...times });
  if (body) await addPost(call, id, body);
  return shownThread(call, id);
};

export const deleteThread: Controller<typeof api.deleteThread> = async (call) => {
  const { db, userId, role, params } = call;
  const thread = found(await threadAuthor(db, params.id));
  requireAuthorOrOrganiser(call, thread.authorId);
  if (role !== "organiser" && (await hasPostsOfOthers(db, thread.id, userId))) {
    throw new Refusal("thread_has_replies");
  }
  await deleteInSteps(call, "thread", thread.id);
};
