import type * as api from "@yearbook/common/endpoints/profiles";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { newId } from "../../adapters/ids";
import {
  changeComment,
  commentsWhere,
  deleteCommentRow,
  insertComment,
  type CommentRow,
} from "../../models/comments";
import { nameLookup, shownName } from "../../models/members";
import { profileWhere } from "../../models/profiles";
import { found, requireAuthor, requireAuthorOrOrganiser } from "../call";
import type { Controller, MemberContext } from "../call";
import { requireRoomToWrite } from "../room";
import { visibleProfile } from "./visibility";

const shownComment = async ({ db, classId }: MemberContext, comment: CommentRow) => ({
  ...comment,
  authorName: await shownName(db, classId, comment.authorId),
});

const commentById = async ({ db }: MemberContext, id: string) =>
  found((await commentsWhere(db, { id }))[0]);

export const listComments: Controller<typeof api.listComments> = async (call) => {
  const profile = await visibleProfile(call, call.params.id);
  const place = { profileId: profile.id };
  const comments = await commentsWhere(call.db, place, call);
  const shownIds = new Set(comments.map(({ id }) => id));
  const onOwn = profile.userId === call.userId ? await commentsWhere(call.db, place) : [];
  const nameOf = await nameLookup(call.db, call.classId);
  return {
    items: comments.map((row) => ({ authorName: nameOf(row.authorId), ...row })),
    hiddenIds: onOwn.map(({ id }) => id).filter((id) => !shownIds.has(id)),
  };
};

export const getComment: Controller<typeof api.getComment> = async (call) => {
  const comment = await commentById(call, call.params.id);
  await visibleProfile(call, comment.profileId);
  return shownComment(call, comment);
};

export const createComment: Controller<typeof api.createComment> = async (call) => {
  const { db, classId, userId, now } = call;
  const profile = await visibleProfile(call, call.params.id);
  if (profile.userId === userId) throw new Refusal("own_profile");
  const place = { profileId: profile.id, authorId: userId };
  const limit = PROFILE_LIMITS.commentsPerProfile;
  if ((await commentsWhere(db, place)).length >= limit) {
    throw new Refusal("too_many_comments", { limit });
  }
  await requireRoomToWrite(call, "comments");
  const comment = { id: newId(), classId, ...place, ...call.body, createdAt: now, updatedAt: now };
  await insertComment(db, comment);
  return shownComment(call, comment);
};

export const updateComment: Controller<typeof api.updateComment> = async (call) => {
  const comment = await commentById(call, call.params.id);
  requireAuthor(call, comment.authorId);
  const change = { text: call.body.text, updatedAt: call.now };
  await changeComment(call.db, comment.id, change);
  return shownComment(call, { ...comment, ...change });
};

export const deleteComment: Controller<typeof api.deleteComment> = async (call) => {
  const { id, authorId, profileId } = await commentById(call, call.params.id);
  const profile = await profileWhere(call.db, { id: profileId });
  if (profile?.userId !== call.userId) requireAuthorOrOrganiser(call, authorId);
  await deleteCommentRow(call.db, id);
};
