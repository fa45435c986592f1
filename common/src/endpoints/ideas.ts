import { z } from "zod";
import { LIKE_ORDERS } from "../rules/likes";
import { idSchema, listOf } from "../schemas/basics";
import { ideaChangeSchema, ideaRulesSchema, ideaSchema, newIdeaSchema } from "../schemas/ideas";
import { likesSchema } from "../schemas/likes";
import { endpoint } from "./endpoint";

export const listIdeas = endpoint({
  method: "GET",
  path: "/classes/:classId/ideas",
  summary: "The class's motto ideas, most liked first. Only organisers get the hidden ones",
  access: "member",
  query: z.object({ sort: z.enum(LIKE_ORDERS).default("likes") }),
  output: listOf(ideaSchema),
});

export const addIdea = endpoint({
  method: "POST",
  path: "/classes/:classId/ideas",
  summary: "Save an archive motto or add an idea. If the class has it already, this likes it",
  access: "member",
  body: newIdeaSchema,
  output: ideaSchema.extend({ isNew: z.boolean() }),
  creates: true,
});

export const getIdea = endpoint({
  method: "GET",
  path: "/ideas/:id",
  summary: "An idea",
  access: "member",
  output: ideaSchema,
});

export const updateIdea = endpoint({
  method: "PATCH",
  path: "/ideas/:id",
  summary:
    "The author rewords an idea, which clears its likes; organisers approve, hide or shortlist it",
  access: "member",
  body: ideaChangeSchema,
  output: ideaSchema,
});

export const deleteIdea = endpoint({
  method: "DELETE",
  path: "/ideas/:id",
  summary: "Delete an idea, as its author or an organiser",
  access: "member",
});

export const mergeIdea = endpoint({
  method: "POST",
  path: "/ideas/:id/merge",
  summary: "Merge this idea into another, which gets its likes and is returned",
  access: "organiser",
  body: z.object({ intoId: idSchema }),
  output: ideaSchema,
});

export const likeIdea = endpoint({
  method: "PUT",
  path: "/ideas/:id/like",
  summary: "Like an idea; repeating it changes nothing",
  access: "member",
  output: likesSchema,
});

export const unlikeIdea = endpoint({
  method: "DELETE",
  path: "/ideas/:id/like",
  summary: "Take a like back",
  access: "member",
  output: likesSchema,
});

export const getIdeaRules = endpoint({
  method: "GET",
  path: "/classes/:classId/idea-rules",
  summary: "Whether ideas need approval",
  access: "member",
  output: ideaRulesSchema,
});

export const setIdeaRules = endpoint({
  method: "PUT",
  path: "/classes/:classId/idea-rules",
  summary: "Choose whether organisers approve new ideas before the class sees them",
  access: "organiser",
  body: ideaRulesSchema,
  output: ideaRulesSchema,
});
