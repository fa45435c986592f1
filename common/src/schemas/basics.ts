import { z } from "zod";
import { cleanLine, cleanParagraphs } from "../rules/text";

export const LANGUAGES = ["en", "de"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "must be an id");

/** An instant in a reply: ISO 8601 in UTC. */
export const instantSchema = z.string().meta({ format: "date-time" });

/** An instant in a request, with any offset. It is passed on in UTC, as the database stores it. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine((utc) => /^\d{4}-/.test(utc), "must lie in the years 0000 to 9999");

/** One line of a person's text, cleaned before its length is checked. */
export const line = (max: number, min = 1) => z.string().overwrite(cleanLine).min(min).max(max);

/** A person's text that keeps its line breaks. */
export const paragraphs = (max: number, min = 1) =>
  z.string().overwrite(cleanParagraphs).min(min).max(max);

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

/** For routes with no class in their path. Someone who is in one class may leave it out. */
export const classChoice = { classId: idSchema.optional() };
