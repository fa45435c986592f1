import { z } from "zod";
import { MEDIA_LIMITS } from "../limits/media";
import { listOf } from "../schemas/basics";
import { photoSchema } from "../schemas/media";
import {
  commentInputSchema,
  commentSchema,
  myProfileSchema,
  profileCardSchema,
  profileChangeSchema,
  profileSchema,
  templateInputSchema,
  templateSchema,
} from "../schemas/profiles";
import { endpoint } from "./endpoint";

export const getTemplate = endpoint({
  method: "GET",
  path: "/classes/:classId/template",
  summary: "The profile template. It has no fields until organisers set it",
  access: "member",
  output: templateSchema,
});

export const setTemplate = endpoint({
  method: "PUT",
  path: "/classes/:classId/template",
  summary: "Set the profile template. Answers and photos that were given are kept",
  access: "organiser",
  body: templateInputSchema,
  output: templateSchema,
});

export const getMyProfile = endpoint({
  method: "GET",
  path: "/classes/:classId/profile",
  summary: "One's own profile",
  access: "member",
  output: myProfileSchema,
});

export const saveMyProfile = endpoint({
  method: "PATCH",
  path: "/classes/:classId/profile",
  summary: "Change the answers given, leave the others, and optionally submit",
  access: "member",
  body: profileChangeSchema,
  output: myProfileSchema,
});

export const uploadProfilePhoto = endpoint({
  method: "POST",
  path: "/classes/:classId/profile/photos",
  summary: "Put one JPEG or PNG into a free photo slot of one's own profile",
  access: "member",
  upload: { maxBytes: MEDIA_LIMITS.photoBytes },
  output: photoSchema,
  creates: true,
});

export const listProfiles = endpoint({
  method: "GET",
  path: "/classes/:classId/profiles",
  summary: "The submitted profiles by surname, and the size of the class",
  access: "member",
  output: listOf(profileCardSchema).extend({ memberCount: z.int() }),
});

export const getProfile = endpoint({
  method: "GET",
  path: "/profiles/:id",
  summary: "A submitted profile, or one's own draft",
  access: "member",
  output: profileSchema,
});

export const deleteProfile = endpoint({
  method: "DELETE",
  path: "/profiles/:id",
  summary: "Delete a profile with its photos and comments, as its owner or an organiser",
  access: "member",
});

export const listComments = endpoint({
  method: "GET",
  path: "/profiles/:id/comments",
  summary: "The comments on a profile, oldest first",
  access: "member",
  output: listOf(commentSchema).extend({
    /** On one's own profile: the comments that a block hides, which the class still sees. */
    hiddenIds: z.array(z.string()),
  }),
});

export const createComment = endpoint({
  method: "POST",
  path: "/profiles/:id/comments",
  summary: "Comment on a classmate's submitted profile",
  access: "member",
  body: commentInputSchema,
  output: commentSchema,
  creates: true,
});

export const getComment = endpoint({
  method: "GET",
  path: "/comments/:id",
  summary: "A comment",
  access: "member",
  output: commentSchema,
});

export const updateComment = endpoint({
  method: "PATCH",
  path: "/comments/:id",
  summary: "Change one's own comment",
  access: "member",
  body: commentInputSchema,
  output: commentSchema,
});

export const deleteComment = endpoint({
  method: "DELETE",
  path: "/comments/:id",
  summary: "Delete a comment, as its author, the profile's owner or an organiser",
  access: "member",
});
