import { z } from "zod";
import { IDEA_LIMITS } from "../limits/ideas";
import { CLOTHING_LIMITS } from "../limits/clothing";
import { PRINT_LIMITS as LIMITS } from "../limits/prints";
import { FINDING_CODES } from "../rules/prints/findings";
import { POSITIONS } from "../rules/prints/positions";
import { artworkSchema, letteringStyleSchema, namesLayoutSchema } from "./artwork";
import { idSchema, line } from "./basics";

export const positionSchema = z.enum(POSITIONS);

export const PRINT_SOURCES = ["motto", "names", "picture"] as const;
const sourceSchema = z.enum(PRINT_SOURCES);

export const letteringSchema = z.object({
  style: letteringStyleSchema,
  /** Whether "ABI" stands out. */
  accent: z.boolean(),
});
export type Lettering = z.infer<typeof letteringSchema>;

export const ORIGINAL_FORMATS = ["pdf", "svg", "eps", "ai"] as const;
export type OriginalFormat = (typeof ORIGINAL_FORMATS)[number];

export const printFileSchema = z.object({
  id: z.string(),
  kind: z.enum(["picture", "original"]),
  name: z.string(),
  format: z.enum(["png", "jpeg", ...ORIGINAL_FORMATS]),
  byteSize: z.int(),
  /** In pixels; 0 for an original. */
  width: z.int(),
  height: z.int(),
});
export type PrintFile = z.infer<typeof printFileSchema>;

const widthSchema = z.int().min(LIMITS.leastWidthMm).max(LIMITS.mostWidthMm);

/** What decides how a motto or the names are drawn. */
const drawnFields = {
  /** Left out, the usual width at that position. */
  widthMm: widthSchema.optional(),
  /** Left out, the class's. For names it is the heading's. */
  style: letteringStyleSchema.optional(),
  accent: z.boolean().optional(),
  /** Empty for the class's motto, which it follows for as long as its round is the newest. */
  text: line(IDEA_LIMITS.textLength, 0).default(""),
  subline: line(IDEA_LIMITS.sublineLength, 0).default(""),
  layout: namesLayoutSchema.default("year"),
  heading: line(LIMITS.headingLength, 0).default(""),
};

export const printDraftSchema = z.object({
  source: sourceSchema,
  ...drawnFields,
  /**
   * A colour's name, or `#rrggbb`. Left out, it is white, with black on light garments. A picture
   * without one is printed in its own colours.
   */
  ink: line(LIMITS.inkLength, 0).optional(),
  /** For light garments, where that differs. */
  inkOnLight: line(LIMITS.inkLength, 0).nullish(),
  /** Left out, the print keeps the one it has. */
  pictureId: idSchema.nullish(),
  originalId: idSchema.nullish(),
  /** Other items of the round that get the same print at this position. */
  alsoOn: z.array(idSchema).max(CLOTHING_LIMITS.itemsPerRound).optional(),
});
export type PrintDraft = z.input<typeof printDraftSchema>;

const flagSchema = z.union([z.boolean(), z.stringbool()]).optional();

export const previewQuerySchema = z.object({
  ...drawnFields,
  source: sourceSchema.exclude(["picture"]).default("motto"),
  position: positionSchema.default("front"),
  widthMm: z.coerce.number<number>().pipe(widthSchema).optional(),
  accent: flagSchema,
});

export const letteringQuerySchema = previewQuerySchema.pick({
  text: true,
  subline: true,
  style: true,
  accent: true,
});

export const findingSchema = z.object({
  code: z.enum(FINDING_CODES),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Finding = z.infer<typeof findingSchema>;

export const printSchema = letteringSchema.extend({
  id: z.string(),
  roundId: z.string(),
  itemId: z.string(),
  position: positionSchema,
  source: sourceSchema,
  widthMm: z.int(),
  ink: z.string(),
  inkOnLight: z.string().nullable(),
  text: z.string(),
  subline: z.string(),
  layout: namesLayoutSchema,
  heading: z.string(),
  picture: printFileSchema.nullable(),
  original: printFileSchema.nullable(),
  /** Equal for prints that look the same, and new whenever the motto or a name changes them. */
  drawingKey: z.string(),
  /** The other items that have the same print at this position. */
  alsoOn: z.array(z.string()),
  /** What is wrong or doubtful, as far as can be told without drawing it. */
  warnings: z.array(findingSchema.extend({ message: z.string() })),
});
export type Print = z.infer<typeof printSchema>;

export const drawingSchema = z.object({
  /** Null for a picture, and where there is a problem. */
  artwork: artworkSchema.nullable(),
  /** What the artwork's name boxes refer to. */
  names: z.array(z.string()),
  /** Why it cannot be drawn, and what to change. */
  problem: findingSchema.nullable(),
});
export type Drawing = z.infer<typeof drawingSchema>;

export const checkedSchema = findingSchema.extend({
  message: z.string(),
  /** The shop's ZIP is refused until this is mended. */
  blocks: z.boolean(),
  itemId: z.string().nullable(),
  itemName: z.string().nullable(),
  position: positionSchema.nullable(),
});
export type Checked = z.infer<typeof checkedSchema>;
