import { z } from "zod";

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
