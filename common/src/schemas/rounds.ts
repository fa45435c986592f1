import { z } from "zod";
import { CLOTHING_LIMITS as LIMITS } from "../limits/clothing";
import { idSchema, instantInputSchema, instantSchema, line, paragraphs } from "./basics";

/** In the query or the body. Left out, it means the newest round. */
export const roundChoice = { roundId: idSchema.optional() };
export const roundQuerySchema = z.object(roundChoice);

export const roundSchema = z.object({
  id: z.string(),
  classId: z.string(),
  name: z.string(),
  /** Only the newest round takes a deadline, items and orders. */
  newest: z.boolean(),
  /** Null until an organiser first opens ordering. */
  deadline: instantSchema.nullable(),
  state: z.enum(["open", "closed"]),
  /** Opened without telling the class, which then gets no reminder and no word of its closing. */
  quiet: z.boolean(),
  /** When its orders were last exported for the printer. */
  listedAt: instantSchema.nullable(),
  /** The committee's word to those who ordered, such as where to collect. */
  note: z.string(),
  serverTime: instantSchema,
});
export type Round = z.infer<typeof roundSchema>;

const itemIdsSchema = z.array(idSchema).max(LIMITS.itemsPerRound);
const roundNameSchema = line(LIMITS.roundNameLength);
const noteSchema = paragraphs(LIMITS.noteLength, 0);

export const newRoundSchema = z.object({
  name: roundNameSchema,
  /** Items of any earlier round. */
  copyItemIds: itemIdsSchema.optional(),
});

export const roundEditSchema = z.object({ name: roundNameSchema, note: noteSchema }).partial();

export const reopeningSchema = z.object({
  ...roundChoice,
  /** With false, the class is not told. */
  notify: z.boolean().optional(),
});

export const deadlineSchema = reopeningSchema.extend({ deadline: instantInputSchema });

export const readySchema = z.object({
  ...roundChoice,
  /** All that has arrived so far; the other items are not ready. Left out, it means every item. */
  itemIds: itemIdsSchema.optional(),
  note: noteSchema.optional(),
});

export const roundChangeSchema = z.object({
  id: z.string(),
  kind: z.enum(["opened", "extended", "shortened", "closed", "reopened"]),
  deadline: instantSchema,
  /** Null once that account is deleted. */
  byName: z.string().nullable(),
  createdAt: instantSchema,
});
export type RoundChange = z.infer<typeof roundChangeSchema>;
