import { z } from "zod";
import { listOf } from "../schemas/basics";
import {
  newRoundSchema,
  readySchema,
  roundEditSchema,
  roundQuerySchema,
  roundSchema,
} from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const listRounds = endpoint({
  method: "GET",
  path: "/classes/:classId/rounds",
  summary: "The class's rounds of ordering, newest first. There is always one",
  access: "member",
  output: listOf(roundSchema),
});

export const startRound = endpoint({
  method: "POST",
  path: "/classes/:classId/rounds",
  summary: "Start the next round once ordering has closed, empty or with items copied",
  access: "organiser",
  body: newRoundSchema,
  output: roundSchema,
  creates: true,
});

export const updateRound = endpoint({
  method: "PATCH",
  path: "/rounds/:id",
  summary: "Rename a round, or set the note that those who ordered see",
  access: "organiser",
  body: roundEditSchema,
  output: roundSchema,
});

export const discardRound = endpoint({
  method: "DELETE",
  path: "/rounds/:id",
  summary: "Discard a round without orders, unless it is the only one",
  access: "organiser",
});

export const setReady = endpoint({
  method: "PUT",
  path: "/classes/:classId/round/ready",
  summary: "Say which items are ready to collect. Those who have something new to fetch are told",
  access: "organiser",
  query: roundQuerySchema,
  body: readySchema,
  output: z.object({ told: z.int() }),
});

export const getDeadlineCalendar = endpoint({
  method: "GET",
  path: "/classes/:classId/round/calendar",
  summary: "The deadline as an .ics file. The language is Accept-Language",
  access: "member",
  query: roundQuerySchema,
  download: "text/calendar; charset=utf-8",
});
