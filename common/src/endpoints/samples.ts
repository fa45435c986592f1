import { z } from "zod";
import { listOf } from "../schemas/basics";
import { newSampleSchema, sampleResponseSchema, sampleSchema } from "../schemas/samples";
import { endpoint } from "./endpoint";

export const listSamples = endpoint({
  method: "GET",
  path: "/classes/:classId/samples",
  summary: "The class's sample requests, newest first",
  access: "organiser",
  output: listOf(sampleSchema).extend({
    /** False on a server with no operator, which takes no requests. */
    handled: z.boolean(),
  }),
});

export const requestSample = endpoint({
  method: "POST",
  path: "/classes/:classId/samples",
  summary: "Ask for a free sample package",
  access: "organiser",
  body: newSampleSchema,
  output: sampleSchema,
  creates: true,
});

export const getSample = endpoint({
  method: "GET",
  path: "/samples/:id",
  summary: "A sample request",
  access: "organiser",
  output: sampleSchema,
});

export const withdrawSample = endpoint({
  method: "DELETE",
  path: "/samples/:id",
  summary: "Withdraw a request, or delete an answered one, with its address",
  access: "organiser",
});

export const listAllSamples = endpoint({
  method: "GET",
  path: "/samples",
  summary: "Every class's sample requests, newest first",
  access: "operator",
  output: listOf(sampleSchema),
});

export const respondToSample = endpoint({
  method: "PATCH",
  path: "/samples/:id",
  summary: "Set a request's status; the requester is told",
  access: "operator",
  body: sampleResponseSchema,
  output: sampleSchema,
});
