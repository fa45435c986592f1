import { z } from "zod";
import { MOTTO_LIMITS } from "../limits/mottos";
import { classChoice, idSchema, languageSchema, listOf } from "../schemas/basics";
import {
  importPreviewSchema,
  mottoFieldsSchema,
  mottoSchema,
  newMottoSchema,
} from "../schemas/mottos";
import { endpoint } from "./endpoint";

const typed = z.string().max(MOTTO_LIMITS.queryLength).optional();
const count = z.coerce.number<number>().int().min(0).optional();

export const searchMottos = endpoint({
  method: "GET",
  path: "/mottos",
  summary: "Search the archive, best match first, with the graduation year of the caller's class",
  access: "user",
  query: z.object({
    ...classChoice,
    q: typed,
    tag: typed,
    language: languageSchema.optional(),
    limit: count,
    offset: count,
  }),
  output: listOf(mottoSchema).extend({ total: z.int() }),
});

export const getArchive = endpoint({
  method: "GET",
  path: "/mottos/archive",
  summary: "Every entry as stored, with its placeholders. No items if `known` is still the version",
  access: "user",
  query: z.object({ known: idSchema.optional() }),
  output: z.object({ version: z.string(), items: z.array(mottoSchema).optional() }),
});

export const getMotto = endpoint({
  method: "GET",
  path: "/mottos/:id",
  summary: "One motto, with the graduation year of the caller's class",
  access: "user",
  query: z.object(classChoice),
  output: mottoSchema,
});

export const createMotto = endpoint({
  method: "POST",
  path: "/mottos",
  summary: "Add a motto. Title and description may hold {year}, {yy} and {years}",
  access: "operator",
  body: newMottoSchema,
  output: mottoSchema,
  creates: true,
});

export const updateMotto = endpoint({
  method: "PATCH",
  path: "/mottos/:id",
  summary: "Change a motto",
  access: "operator",
  body: mottoFieldsSchema.partial(),
  output: mottoSchema,
});

export const removeMotto = endpoint({
  method: "DELETE",
  path: "/mottos/:id",
  summary: "Remove a motto. Classes that saved it keep their idea",
  access: "operator",
});

export const listMottoSaves = endpoint({
  method: "GET",
  path: "/mottos/saves",
  summary: "How many classes saved each motto, for those that any class saved",
  access: "operator",
  output: listOf(z.object({ mottoId: z.string(), classes: z.int() })),
});

export const exportMottos = endpoint({
  method: "GET",
  path: "/mottos/export",
  summary: "The archive as a spreadsheet that can be imported again",
  access: "operator",
  query: z.object({ format: z.enum(["csv", "xlsx"]).default("csv") }),
  download: "application/octet-stream",
});

export const importMottos = endpoint({
  method: "POST",
  path: "/mottos/import",
  summary: "Preview a CSV or XLSX file or, with the preview's version as `apply`, import all of it",
  access: "operator",
  body: z.object({ apply: idSchema.optional() }),
  upload: { maxBytes: MOTTO_LIMITS.importBytes },
  output: importPreviewSchema,
});
