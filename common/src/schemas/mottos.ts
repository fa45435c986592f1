import { z } from "zod";
import { MOTTO_LIMITS } from "../limits/mottos";
import { distinctKeywords } from "../rules/mottos/keywords";
import { TAG_SEPARATOR, distinctTags } from "../rules/mottos/themes";
import { languageSchema, line, paragraphs } from "./basics";

export const mottoSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
  /** Searched but not shown: its subject, source and mood, the main ones first. */
  keywords: z.array(z.string()),
  language: languageSchema,
  /** It plays on a protected name or logo. */
  trademark: z.boolean(),
  /** Many classes have had it before. */
  classic: z.boolean(),
});
export type Motto = z.infer<typeof mottoSchema>;

const tagSchema = line(MOTTO_LIMITS.tagLength).refine(
  (tag) => !TAG_SEPARATOR.test(tag),
  "must not contain a comma, semicolon or vertical bar",
);

export const mottoFieldsSchema = z.object({
  title: line(MOTTO_LIMITS.titleLength),
  description: paragraphs(MOTTO_LIMITS.descriptionLength, 0),
  tags: z.array(tagSchema).max(MOTTO_LIMITS.tagsPerMotto).transform(distinctTags),
  keywords: z.array(tagSchema).max(MOTTO_LIMITS.keywordsPerMotto).transform(distinctKeywords),
  language: languageSchema,
  trademark: z.boolean(),
  classic: z.boolean(),
});
export type MottoFields = z.infer<typeof mottoFieldsSchema>;

export const newMottoSchema = mottoFieldsSchema.partial().required({ title: true });

const fileRow = z.object({
  row: z.int(),
  /** Those with text, under the file's own headings. */
  cells: z.array(z.object({ column: z.string(), text: z.string() })),
});
const previewRow = fileRow.extend({ title: z.string() });

export const importPreviewSchema = z.object({
  /** Send it back as `apply` to carry out exactly this. */
  version: z.string(),
  applied: z.boolean(),
  counts: z.object({ added: z.int(), changed: z.int(), unchanged: z.int(), wrong: z.int() }),
  added: z.array(previewRow.extend({ looksLike: z.string().optional() })),
  changed: z.array(
    previewRow.extend({
      changes: z.array(
        z.object({ field: mottoFieldsSchema.keyof(), before: z.string(), after: z.string() }),
      ),
    }),
  ),
  /** Each message is in the request's language. */
  wrong: z.array(fileRow.extend({ code: z.string(), message: z.string() })),
  ignoredColumns: z.array(z.string()),
  /** The file may be a class list, whose names every class would then see. */
  looksLikePeople: z.boolean(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
