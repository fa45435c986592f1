import { z } from "zod";
import { ACCOUNT_LIMITS } from "../limits/accounts";
import { CLOTHING_LIMITS as LIMITS } from "../limits/clothing";
import { idSchema, instantSchema, line } from "./basics";
import { optionNameSchema, seenVersionSchema } from "./clothing";
import { roundChoice } from "./rounds";

export const guestSchema = z.object({
  firstName: line(ACCOUNT_LIMITS.nameLength, 0).default(""),
  surname: line(ACCOUNT_LIMITS.nameLength),
});

export const orderChoiceSchema = z.object({
  itemId: idSchema,
  size: optionNameSchema,
  colour: optionNameSchema,
  quantity: z.int().min(1).max(LIMITS.piecesPerOrder),
  /** Printed on each piece of this order. Empty or null for none. */
  personalText: line(LIMITS.noteLength, 0).nullish(),
  /** The price of one piece that the sender saw, with surcharges. If given, the order is refused at any other. */
  seenPriceCents: z.int().optional(),
});
export type OrderChoice = z.infer<typeof orderChoiceSchema>;

/** Only organisers may name someone else: a member, or a guest. */
export const newOrderSchema = orderChoiceSchema
  .extend({ ...roundChoice, userId: idSchema.optional(), guest: guestSchema.optional() })
  .refine(({ userId, guest }) => !(userId && guest), "give userId or guest, not both");

const orderStatusSchema = z.enum(["active", "cancelled"]);

export const orderChangeSchema = orderChoiceSchema
  .extend({ status: orderStatusSchema })
  .partial()
  .extend({ version: seenVersionSchema });

export const orderSchema = z.object({
  id: z.string(),
  classId: z.string(),
  /** Null for a guest's order. */
  userId: z.string().nullable(),
  guestId: z.string().nullable(),
  roundId: z.string(),
  itemId: z.string(),
  size: z.string(),
  colour: z.string(),
  sizeId: z.string(),
  colourId: z.string(),
  quantity: z.int(),
  status: orderStatusSchema,
  personalText: z.string().nullable(),
  /** Its size, its colour or both, if the printer cannot supply them. */
  unavailable: z.array(z.string()),
  /** The price of one piece when the order was last saved. */
  orderedPriceCents: z.int(),
  /** The price of one piece now, which is what counts. */
  unitPriceCents: z.int(),
  /** Nothing if it is cancelled or not being made. */
  sumCents: z.int(),
  version: z.int(),
  updatedAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

const standingSchema = z.enum(["ordered", "atPrinter", "ready", "collected", "notMade"]);
export type Standing = z.infer<typeof standingSchema>;

export const namedOrderSchema = orderSchema.extend({
  standing: standingSchema,
  ownerName: z.string(),
  /** Only on a guest's order. */
  guest: z.object({ firstName: z.string(), surname: z.string() }).optional(),
  /** The organiser who entered or last changed it for someone else. */
  enteredByName: z.string().nullable(),
});
export type NamedOrder = z.infer<typeof namedOrderSchema>;

export const orderFilterSchema = z
  .object({
    itemId: idSchema,
    size: optionNameSchema,
    colour: optionNameSchema,
    with: z.literal("personalText"),
  })
  .partial();
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const totalSchema = orderSchema.pick({
  itemId: true,
  size: true,
  colour: true,
  quantity: true,
});

export const participationStateSchema = z.enum(["ordered", "notOrdering", "noAnswer"]);
export type ParticipationState = z.infer<typeof participationStateSchema>;

export const backPrintNameSchema = line(LIMITS.backPrintLength);

export const participationSchema = z.object({
  state: participationStateSchema,
  /** The person's name in the list's style, until they choose another. Null if it is not printed. */
  backPrintName: z.string().nullable(),
  /** They have confirmed, changed or declined it. */
  backPrintChosen: z.boolean(),
  /** An organiser has corrected or struck it, so they cannot change it. */
  backPrintLocked: z.boolean(),
});
export type Participation = z.infer<typeof participationSchema>;

export const participationChangeSchema = z
  .object({
    ...roundChoice,
    notOrdering: z.boolean(),
    backPrintName: backPrintNameSchema.nullable(),
    /** Confirms the name as it stands. */
    backPrintChosen: z.literal(true),
  })
  .partial();

export const rosterSchema = z.object({
  items: z.array(participationSchema.extend({ userId: z.string(), name: z.string() })),
  /** Set while organisers must wait before they remind again. */
  nextReminderAt: instantSchema.nullable(),
});
export type Roster = z.infer<typeof rosterSchema>;
