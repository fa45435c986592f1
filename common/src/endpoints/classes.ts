import { z } from "zod";
import {
  classSchema,
  invitationSchema,
  memberChangeSchema,
  memberSchema,
  newClassSchema,
} from "../schemas/accounts";
import { listOf } from "../schemas/basics";
import { endpoint } from "./endpoint";

export const createClass = endpoint({
  method: "POST",
  path: "/classes",
  summary: "Create a class with the caller as its organiser",
  access: "user",
  body: newClassSchema,
  output: classSchema,
  creates: true,
});

export const getClass = endpoint({
  method: "GET",
  path: "/classes/:classId",
  summary: "A class",
  access: "member",
  output: classSchema,
});

export const updateClass = endpoint({
  method: "PATCH",
  path: "/classes/:classId",
  summary: "Correct the school, year, label, time zone, currency or years at school",
  access: "organiser",
  body: newClassSchema.partial(),
  output: classSchema,
});

export const renewInvitation = endpoint({
  method: "POST",
  path: "/classes/:classId/invitation",
  summary: "Replace the invitation; the old link stops working",
  access: "organiser",
  output: classSchema,
});

export const getInvitation = endpoint({
  method: "GET",
  path: "/invitations/:code",
  summary: "The class that an invitation leads to",
  access: "public",
  output: invitationSchema,
});

export const acceptInvitation = endpoint({
  method: "POST",
  path: "/invitations/:code/accept",
  summary: "Join a class while signed in",
  access: "user",
  output: classSchema,
});

export const listMembers = endpoint({
  method: "GET",
  path: "/classes/:classId/members",
  summary: "The members by surname. Organisers may ask for the removed ones too",
  access: "member",
  query: z.object({ include: z.literal("removed").optional() }),
  output: listOf(memberSchema),
});

export const updateMember = endpoint({
  method: "PATCH",
  path: "/classes/:classId/members/:userId",
  summary: "Promote, demote or restore a member, correct their name for this class or lift that",
  access: "organiser",
  body: memberChangeSchema,
  output: memberSchema,
});

export const removeMember = endpoint({
  method: "DELETE",
  path: "/classes/:classId/members/:userId",
  summary: "Leave the class or, as an organiser, remove a member until they are restored",
  access: "member",
});
