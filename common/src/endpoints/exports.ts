import { downloadLinkSchema, exportRequestSchema } from "../schemas/exports";
import { roundQuerySchema } from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const createExport = endpoint({
  method: "POST",
  path: "/exports",
  summary: "A ZIP with KIND.csv for each kind, and its files. The language is Accept-Language",
  access: "organiser",
  query: roundQuerySchema,
  body: exportRequestSchema,
  download: "application/zip",
});

export const createExportLink = endpoint({
  method: "POST",
  path: "/exports/links",
  summary: "A short-lived, single-use link to the same ZIP, for downloads that carry no token",
  access: "organiser",
  query: roundQuerySchema,
  body: exportRequestSchema,
  output: downloadLinkSchema,
  creates: true,
});

export const followDownloadLink = endpoint({
  method: "GET",
  path: "/downloads/:secret",
  summary: "The ZIP behind a link, if whoever asked for it is still signed in and an organiser",
  access: "public",
  download: "application/zip",
});
