import { yearbookProgressSchema } from "../schemas/yearbook";
import { endpoint } from "./endpoint";

export const getYearbookProgress = endpoint({
  method: "GET",
  path: "/classes/:classId/yearbook",
  summary: "How far each part of the yearbook has come",
  access: "member",
  output: yearbookProgressSchema,
});
