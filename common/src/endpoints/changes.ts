import { z } from "zod";
import { idSchema } from "../schemas/basics";
import { endpoint } from "./endpoint";

export const getChanges = endpoint({
  method: "GET",
  path: "/changes",
  summary: "A stamp that changes with what the caller can read: their own data, and that class's",
  access: "user",
  query: z.object({ classId: idSchema.optional() }),
  output: z.object({ stamp: z.string() }),
});
