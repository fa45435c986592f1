import { z } from "zod";
import { EXPORT_LIMITS as LIMITS } from "../limits/exports";
import { POSITIONS } from "../rules/prints/positions";
import { idSchema, instantSchema, paragraphs } from "./basics";
import { itemSchema, optionSchema } from "./clothing";

/** One item's pieces by colour and size. */
export const gridSchema = itemSchema
  .pick({
    name: true,
    garment: true,
    priceCents: true,
    personalText: true,
    articleNumber: true,
    printNote: true,
    minimum: true,
  })
  .extend({
    itemId: z.string(),
    sizes: z.array(optionSchema),
    /** One for each colour that was ordered, with a quantity for each size. */
    rows: z.array(z.object({ colour: optionSchema, quantities: z.array(z.int()), total: z.int() })),
    sizeTotals: z.array(z.int()),
    pieces: z.int(),
    valueCents: z.int(),
    /** Pieces with a personal text. */
    personalised: z.int(),
    /** The names of the items whose pieces count towards the same minimum. */
    sharesMinimumWith: z.array(z.string()),
    /** Pieces that are lacking to the minimum. */
    shortfall: z.int(),
    /** Pieces in a size or colour that the printer cannot supply. */
    unavailablePieces: z.int(),
    ready: z.boolean(),
  });
export type Grid = z.infer<typeof gridSchema>;

const factKindSchema = z.enum([
  "articleNumber",
  "printNote",
  "minimum",
  "textLabel",
  ...POSITIONS.map((position) => `${position}Print` as const),
  "unavailable",
  "motto",
  "deliveryDate",
  "note",
  "contact",
  "backPrintNames",
]);
export type FactKind = z.infer<typeof factKindSchema>;

const differenceSchema = z.object({
  item: z.string(),
  size: z.string(),
  colour: z.string(),
  difference: z.int(),
});

export const listChangesSchema = z.object({
  quantities: z.array(differenceSchema),
  /** Items, sizes and colours that kept their orders under a new name. */
  renamed: z.array(z.object({ from: z.string(), to: z.string() })),
  /** Personal texts that came or went. The text is null once it was erased with its order. */
  texts: z.array(differenceSchema.extend({ text: z.string().nullable() })),
  facts: z.array(
    z.object({
      kind: factKindSchema,
      /** The item's name, or null for a fact of the whole order. */
      subject: z.string().nullable(),
      /** Empty for none. Both are null where they would name people. */
      from: z.string().nullable(),
      to: z.string().nullable(),
    }),
  ),
});
export type ListChanges = z.infer<typeof listChangesSchema>;

export const printerListSchema = z.object({
  number: z.int(),
  createdAt: instantSchema,
  pieces: z.int(),
  /** Against the list before it. Null for the first. */
  changes: listChangesSchema.nullable(),
});
export type PrinterList = z.infer<typeof printerListSchema>;

export const printerDetailsSchema = z.object({
  contact: paragraphs(LIMITS.contactLength, 0),
  deliveryDate: z.iso.date().nullable(),
  note: paragraphs(LIMITS.printerNoteLength, 0),
});
export type PrinterDetails = z.infer<typeof printerDetailsSchema>;

const nextStepSchema = z.enum([
  "addItems",
  "setDeadline",
  "collectOrders",
  "resolveUnavailable",
  "decideOnMinimum",
  "export",
  "exportAgain",
  "announceReady",
  "handOut",
  "done",
]);
export type NextStep = z.infer<typeof nextStepSchema>;

export const overviewSchema = z.object({
  roundId: z.string(),
  nextStep: nextStepSchema,
  grids: z.array(gridSchema),
  pieces: z.int(),
  valueCents: z.int(),
  people: z.int(),
  /** Counted once ordering has closed. */
  piecesHandedOut: z.int(),
  backPrintNames: z.int(),
  details: printerDetailsSchema,
  /** Newest first. */
  lists: z.array(printerListSchema.extend({ outdated: z.boolean() })),
  /** Null unless the newest list is outdated. */
  changesSinceLastList: listChangesSchema.nullable(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const handOutSchema = z.object({
  /** The user's id, or the guest's. */
  id: z.string(),
  kind: z.enum(["member", "removed", "guest"]),
  firstName: z.string(),
  surname: z.string(),
  namesakeNumber: z.int(),
  sumCents: z.int(),
  orders: z.array(
    z.object({
      id: z.string(),
      version: z.int(),
      item: z.string(),
      size: z.string(),
      colour: z.string(),
      quantity: z.int(),
      itemId: z.string(),
      personalText: z.string().nullable(),
      handedOut: z.boolean(),
      /** Set where it is handed out. */
      tickId: z.string().optional(),
    }),
  ),
});
export type HandOut = z.infer<typeof handOutSchema>;

export const ticksSchema = z.object({
  orders: z
    .array(
      z.object({
        id: idSchema,
        /** A tick holds for the version that was seen: one changed later is to hand out again. */
        version: z.int32().min(1),
        /** Names a new tick. In an undo it names the tick that was seen, and spares any other. */
        tickId: idSchema.optional(),
      }),
    )
    .min(1)
    .max(LIMITS.ticksAtOnce),
  handedOut: z.boolean(),
});
