import {
  addedNamesSchema,
  listedNameSchema,
  nameChangeSchema,
  nameListSchema,
  nameStyleChangeSchema,
  pastedNamesSchema,
} from "../schemas/backPrint";
import { roundQuerySchema } from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const listNames = endpoint({
  method: "GET",
  path: "/classes/:classId/back-print",
  summary: "The names for the back print, by surname and exactly as they are printed",
  access: "member",
  query: roundQuerySchema,
  output: nameListSchema,
});

export const addNames = endpoint({
  method: "POST",
  path: "/classes/:classId/back-print",
  summary: "Add the names in a pasted list. Known and ambiguous rows are skipped and reported",
  access: "organiser",
  query: roundQuerySchema,
  body: pastedNamesSchema,
  output: addedNamesSchema,
  creates: true,
});

export const setNameStyle = endpoint({
  method: "PATCH",
  path: "/classes/:classId/back-print",
  summary: "Print full names, first names with an initial, or first names",
  access: "organiser",
  query: roundQuerySchema,
  body: nameStyleChangeSchema,
  output: nameListSchema,
});

export const correctName = endpoint({
  method: "PATCH",
  path: "/back-print/:id",
  summary: "Correct a name, put it back on the list or mark it as checked. Its owner is told",
  access: "organiser",
  body: nameChangeSchema,
  output: listedNameSchema,
});

export const strikeName = endpoint({
  method: "DELETE",
  path: "/back-print/:id",
  summary: "Take a name off the list. Its owner is told",
  access: "organiser",
});
