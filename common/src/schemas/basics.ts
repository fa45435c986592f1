import { z } from "zod";
import { cleanLine, cleanParagraphs } from "../rules/text";

export const LANGUAGES = ["en", "de"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "must be an id");

/** An instant in a reply: ISO 8601 in UTC. */
export const instantSchema = z.string().meta({ format: "date-time" });

/** ISO 8601 may leave out the seconds, and write an offset as +0200 or +02. */
const inFullForm = (instant: string) =>
  instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
    .replace(/(T[\d:.]+[+-]\d\d)(\d\d)?$/, (_, start, minutes = "00") => `${start}:${minutes}`);

/** An instant in a request, with any offset. It is passed on in UTC, as the database stores it. */
export const instantInputSchema = z
  .string()
  .overwrite(inFullForm)
  .check(
    z.iso.datetime({
      offset: true,
      error: "must be an ISO instant such as 2027-03-28T23:59:00+02:00",
    }),
  )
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
