import { z } from "zod";
import { classChoice } from "./basics";
import { roundChoice } from "./rounds";

export const EXPORT_KINDS = [
  "profiles",
  "comments",
  "rankings",
  "quotes",
  "texts",
  "albums",
  "sponsors",
  "orders",
] as const;
export const exportKindSchema = z.enum(EXPORT_KINDS);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const exportRequestSchema = z.object({
  ...classChoice,
  ...roundChoice,
  kinds: z.array(exportKindSchema).min(1),
});

export const downloadLinkSchema = z.object({
  /** On this server. It needs no token, works once, and expires within a minute. */
  path: z.string(),
  fileName: z.string(),
  /** Of the photos and documents, which are nearly all of a large export. */
  approximateBytes: z.int(),
});
export type DownloadLink = z.infer<typeof downloadLinkSchema>;
