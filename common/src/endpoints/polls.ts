import { listOf } from "../schemas/basics";
import {
  ballotSchema,
  newPollSchema,
  pollChangeSchema,
  pollResultsSchema,
  pollSchema,
} from "../schemas/polls";
import { endpoint } from "./endpoint";

export const listPolls = endpoint({
  method: "GET",
  path: "/classes/:classId/polls",
  summary: "The ranking polls, newest first. Only organisers get the drafts",
  access: "member",
  output: listOf(pollSchema),
});

export const createPoll = endpoint({
  method: "POST",
  path: "/classes/:classId/polls",
  summary: "Create a ranking poll, as a draft unless the status says open",
  access: "organiser",
  body: newPollSchema,
  output: pollSchema,
  creates: true,
});

export const getPoll = endpoint({
  method: "GET",
  path: "/polls/:id",
  summary: "A ranking poll",
  access: "member",
  output: pollSchema,
});

export const updatePoll = endpoint({
  method: "PATCH",
  path: "/polls/:id",
  summary: "Edit, open or close a poll. Questions freeze at the first vote, and closing is final",
  access: "organiser",
  body: pollChangeSchema,
  output: pollSchema,
});

export const deletePoll = endpoint({
  method: "DELETE",
  path: "/polls/:id",
  summary: "Delete a poll with its votes",
  access: "organiser",
});

export const getBallot = endpoint({
  method: "GET",
  path: "/polls/:id/votes",
  summary: "The caller's own ballot; empty once the poll has closed",
  access: "member",
  output: ballotSchema,
});

export const castBallot = endpoint({
  method: "PUT",
  path: "/polls/:id/votes",
  summary: "Replace the caller's ballot; an empty one withdraws it",
  access: "member",
  body: ballotSchema,
  output: pollSchema,
  secret: true,
});

export const getPollResults = endpoint({
  method: "GET",
  path: "/polls/:id/results",
  summary: "The ranking for each question of a closed poll",
  access: "organiser",
  output: pollResultsSchema,
});
