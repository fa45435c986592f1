import { z } from "zod";
import {
  classMottoSchema,
  mottoDecisionSchema,
  mottoPictureQuerySchema,
  mottoStateSchema,
  mottoVoteSchema,
  newMottoVoteSchema,
} from "../schemas/ideas";
import {
  choiceSchema,
  closingTimeSchema,
  ownChoiceSchema,
  voteChangeSchema,
} from "../schemas/polls";
import { endpoint } from "./endpoint";

export const getMottoState = endpoint({
  method: "GET",
  path: "/classes/:classId/motto",
  summary: "The class's motto and its latest motto vote",
  access: "member",
  output: mottoStateSchema,
});

export const decideMotto = endpoint({
  method: "PUT",
  path: "/classes/:classId/motto",
  summary: "Set or change the class's motto, and tell the class",
  access: "organiser",
  body: mottoDecisionSchema,
  output: classMottoSchema,
});

export const clearMotto = endpoint({
  method: "DELETE",
  path: "/classes/:classId/motto",
  summary: "Leave the class without a motto",
  access: "organiser",
});

export const getMottoPicture = endpoint({
  method: "GET",
  path: "/classes/:classId/motto/picture",
  summary: "A poster for the class chat: of any words, the motto, the vote or its winner",
  access: "member",
  query: mottoPictureQuerySchema,
  download: "image/png",
});

export const openMottoVote = endpoint({
  method: "POST",
  path: "/classes/:classId/motto-votes",
  summary: "Open a secret vote on two to eight ideas, and tell the class",
  access: "organiser",
  body: newMottoVoteSchema,
  output: mottoVoteSchema,
  creates: true,
});

export const openRunOff = endpoint({
  method: "POST",
  path: "/motto-votes/:id/run-off",
  summary: "Open a vote between the top two ideas, where none has a majority",
  access: "organiser",
  body: z.object({ closesAt: closingTimeSchema }).optional(),
  output: mottoVoteSchema,
  creates: true,
});

export const updateMottoVote = endpoint({
  method: "PATCH",
  path: "/motto-votes/:id",
  summary: "Move the closing time, or close the vote for good",
  access: "organiser",
  body: voteChangeSchema,
  output: mottoVoteSchema,
});

export const deleteMottoVote = endpoint({
  method: "DELETE",
  path: "/motto-votes/:id",
  summary: "Cancel a vote, or discard its result",
  access: "organiser",
});

export const getMottoChoice = endpoint({
  method: "GET",
  path: "/motto-votes/:id/choice",
  summary: "The caller's own choice; null once the vote has closed",
  access: "member",
  output: ownChoiceSchema,
});

export const chooseMotto = endpoint({
  method: "PUT",
  path: "/motto-votes/:id/choice",
  summary: "Cast or change the caller's one vote",
  access: "member",
  body: choiceSchema,
  output: mottoVoteSchema,
  secret: true,
});
