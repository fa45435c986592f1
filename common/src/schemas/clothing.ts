import { z } from "zod";
import { CLOTHING_LIMITS as LIMITS } from "../limits/clothing";
import { idSchema, instantSchema, line } from "./basics";
import { roundChoice } from "./rounds";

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
  /** Only on a size that costs more. */
  surchargeCents: z.int().optional(),
});
export type ItemOption = z.infer<typeof optionSchema>;

export const optionNameSchema = line(LIMITS.optionNameLength);

export const swatchSchema = z
  .string()
  .toLowerCase()
  .regex(/^#[0-9a-f]{6}$/, "must be a colour such as #1f2a44");

export const centsSchema = z.int().min(0).max(LIMITS.priceCents);

/** With the `id` of an existing option, a new name renames it. */
export const optionDraftSchema = z.object({
  id: idSchema.optional(),
  name: optionNameSchema,
  swatch: swatchSchema.nullish(),
  /** For a size. Left out, it stays as it is. */
  surchargeCents: centsSchema.optional(),
});
export type OptionDraft = z.infer<typeof optionDraftSchema>;

const optionListSchema = z
  .array(z.union([optionNameSchema, optionDraftSchema], "must be a name, or an object with one"))
  .min(1)
  .max(LIMITS.optionsPerItem);

export const personalTextSchema = z.object({
  /** What is asked for, such as "Nickname on the sleeve". */
  label: line(LIMITS.personalTextLabelLength),
  maxLength: z.int().min(1).max(LIMITS.personalTextLength),
  surchargeCents: centsSchema.default(0),
});

/** A number or a range, with a full stop as its decimal mark: "53.5", "96–101". Or empty. */
const measurementSchema = z
  .string()
  .regex(/^(\d{1,3}(\.\d{1,3})?(–\d{1,3}(\.\d{1,3})?)?)?$/, "must be a measurement such as 53.5");

export const sizeTableSchema = z.object({
  unit: z.enum(["cm", "in"]),
  rows: z
    .array(
      z.object({ size: optionNameSchema, chest: measurementSchema, length: measurementSchema }),
    )
    .min(1)
    .max(LIMITS.optionsPerItem),
});
export type SizeTable = z.infer<typeof sizeTableSchema>;

export const newItemSchema = z.object({
  ...roundChoice,
  name: line(LIMITS.itemNameLength),
  sizes: optionListSchema,
  colours: optionListSchema,
  priceCents: centsSchema,
  /** Guessed from the name if left out. */
  garment: garmentSchema.optional(),
  fitNote: line(LIMITS.noteLength, 0).optional(),
  articleNumber: line(LIMITS.articleNumberLength, 0).optional(),
  printNote: line(LIMITS.noteLength, 0).optional(),
  minimum: z.int().min(1).max(LIMITS.minimum).nullish(),
  /** All other items whose pieces count towards the same minimum. They take this item's. */
  sharesMinimumWith: z.array(idSchema).max(LIMITS.itemsPerRound).optional(),
  personalText: personalTextSchema.nullish(),
  sizeTable: sizeTableSchema.nullish(),
  notMade: z.boolean().optional(),
});

/** The version that the sender saw. If given, a record changed since is not overwritten. */
export const seenVersionSchema = z.int().min(1).optional();

export const itemChangeSchema = newItemSchema
  .omit({ roundId: true })
  .extend({ withdrawn: z.boolean(), version: seenVersionSchema })
  .partial();

export const itemSchema = z.object({
  id: z.string(),
  classId: z.string(),
  roundId: z.string(),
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
  sharesMinimumWith: z.array(z.string()),
  /** Pieces in active orders. */
  orderedQuantity: z.int(),
  /** With those of the items that share the minimum. */
  piecesTowardsMinimum: z.int(),
  /** Even a cancelled order keeps an item from being deleted. */
  everOrdered: z.boolean(),
  personalText: personalTextSchema.nullable(),
  sizeTable: sizeTableSchema.nullable(),
  /** Its orders are kept, but are on no list and in no sum. */
  notMade: z.boolean(),
  /** When it was last announced as ready to collect. */
  readyAt: instantSchema.nullable(),
  /** Takes no new orders; those placed before still count. */
  withdrawn: z.boolean(),
  version: z.int(),
});
export type ClothingItem = z.infer<typeof itemSchema>;
