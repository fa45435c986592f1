import { listOf } from "../schemas/basics";
import { designVoteSchema, newDesignVoteSchema } from "../schemas/designVotes";
import { choiceSchema, ownChoiceSchema, voteChangeSchema } from "../schemas/polls";
import { endpoint } from "./endpoint";

export const listDesignVotes = endpoint({
  method: "GET",
  path: "/classes/:classId/design-votes",
  summary: "The class's votes on designs and colours, newest first",
  access: "member",
  output: listOf(designVoteSchema),
});

export const openDesignVote = endpoint({
  method: "POST",
  path: "/classes/:classId/design-votes",
  summary: "Open a secret vote on two to eight designs or colours, and tell the class",
  access: "organiser",
  body: newDesignVoteSchema,
  output: designVoteSchema,
  creates: true,
});

export const updateDesignVote = endpoint({
  method: "PATCH",
  path: "/design-votes/:id",
  summary: "Move the closing time, or close the vote for good",
  access: "organiser",
  body: voteChangeSchema,
  output: designVoteSchema,
});

export const deleteDesignVote = endpoint({
  method: "DELETE",
  path: "/design-votes/:id",
  summary: "Delete a vote with its pictures and its result",
  access: "organiser",
});

export const getDesignChoice = endpoint({
  method: "GET",
  path: "/design-votes/:id/choice",
  summary: "The caller's own choice; null once the vote has closed",
  access: "member",
  output: ownChoiceSchema,
});

export const chooseDesign = endpoint({
  method: "PUT",
  path: "/design-votes/:id/choice",
  summary: "Cast or change the caller's one vote",
  access: "member",
  body: choiceSchema,
  output: designVoteSchema,
  secret: true,
});
