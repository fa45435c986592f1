import { z } from "zod";
import { CLOTHING_LIMITS as LIMITS } from "../limits/clothing";
import { idSchema, instantInputSchema, instantSchema, line } from "./basics";

export const GARMENTS = [
  "hoodie",
  "zipHoodie",
  "sweatshirt",
  "tShirt",
  "polo",
  "bag",
  "other",
] as const;
export const garmentSchema = z.enum(GARMENTS);
export type Garment = z.infer<typeof garmentSchema>;

/** A size or colour of one item. Its id survives renaming. */
export const optionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** `#rrggbb`. Null for sizes, and for colours whose shade is not known. */
  swatch: z.string().nullable(),
  unavailable: z.boolean(),
});
export type ItemOption = z.infer<typeof optionSchema>;

export const optionNameSchema = line(LIMITS.optionNameLength);

export const swatchSchema = z
  .string()
  .toLowerCase()
  .regex(/^#[0-9a-f]{6}$/, "must be a colour such as #1f2a44");

/** With the `id` of an existing option, a new name renames it. */
export const optionDraftSchema = z.object({
  id: idSchema.optional(),
  name: optionNameSchema,
  swatch: swatchSchema.nullish(),
});
export type OptionDraft = z.infer<typeof optionDraftSchema>;

const optionListSchema = z
  .array(z.union([optionNameSchema, optionDraftSchema], "must be a name"))
  .min(1)
  .max(LIMITS.optionsPerItem);

export const newItemSchema = z.object({
  name: line(LIMITS.itemNameLength),
  sizes: optionListSchema,
  colours: optionListSchema,
  priceCents: z.int().min(0).max(LIMITS.priceCents),
  /** Guessed from the name if left out. */
  garment: garmentSchema.optional(),
  fitNote: line(LIMITS.noteLength, 0).optional(),
  articleNumber: line(LIMITS.articleNumberLength, 0).optional(),
  printNote: line(LIMITS.noteLength, 0).optional(),
  minimum: z.int().min(1).max(LIMITS.minimum).nullish(),
});

/** The version that the sender saw. If given, a record changed since is not overwritten. */
export const seenVersionSchema = z.int().min(1).optional();

export const itemChangeSchema = newItemSchema
  .extend({ withdrawn: z.boolean(), version: seenVersionSchema })
  .partial();

export const itemSchema = z.object({
  id: z.string(),
  classId: z.string(),
  name: z.string(),
  sizes: z.array(z.string()),
  colours: z.array(z.string()),
  priceCents: z.int(),
  sizeOptions: z.array(optionSchema),
  colourOptions: z.array(optionSchema),
  garment: garmentSchema,
  fitNote: z.string(),
  articleNumber: z.string(),
  printNote: z.string(),
  /** The fewest pieces that the printer will make. */
  minimum: z.int().nullable(),
  /** Pieces in active orders. */
  orderedQuantity: z.int(),
  /** Takes no new orders; those placed before still count. */
  withdrawn: z.boolean(),
  version: z.int(),
});
export type ClothingItem = z.infer<typeof itemSchema>;

export const roundSchema = z.object({
  classId: z.string(),
  /** Null until an organiser first opens ordering. */
  deadline: instantSchema.nullable(),
  state: z.enum(["open", "closed"]),
  serverTime: instantSchema,
});
export type Round = z.infer<typeof roundSchema>;

export const deadlineSchema = z.object({ deadline: instantInputSchema });

export const roundChangeSchema = z.object({
  id: z.string(),
  kind: z.enum(["opened", "extended", "shortened", "closed", "reopened"]),
  deadline: instantSchema,
  /** Null once that account is deleted. */
  byName: z.string().nullable(),
  createdAt: instantSchema,
});
export type RoundChange = z.infer<typeof roundChangeSchema>;
