import { z } from "zod";
import { BACK_PRINT_LIMITS as LIMITS } from "../limits/backPrint";
import { line } from "./basics";
import { roundChoice } from "./rounds";

export const NAME_STYLES = ["full", "initial", "first"] as const;
const nameStyleSchema = z.enum(NAME_STYLES);
export type NameStyle = z.infer<typeof nameStyleSchema>;

export const NAME_ORDERS = ["surnameFirst", "firstNameFirst"] as const;
export type NameOrder = (typeof NAME_ORDERS)[number];

const nameDoubtSchema = z.enum(["double", "lowerCase", "upperCase", "emoji", "unlikeAccount"]);
export type NameDoubt = z.infer<typeof nameDoubtSchema>;

/** `late` is someone who joined, or gave their name, after ordering had closed. */
const omissionSchema = z.enum(["declined", "struck", "late"]);

export const listedNameSchema = z.object({
  id: z.string(),
  /** Exactly as it is printed, or would be. */
  name: z.string(),
  firstName: z.string(),
  surname: z.string(),
  /** Both are null for a name that an organiser added. */
  userId: z.string().nullable(),
  accountName: z.string().nullable(),
  /** Why it is not printed. */
  omitted: omissionSchema.nullable(),
  /** Its owner has said that it is right, or has changed it. Classmates always read false. */
  confirmed: z.boolean(),
  /** An organiser has corrected or struck it, so its owner cannot change it. Likewise. */
  locked: z.boolean(),
  /** What to look at. Empty once an organiser has checked the name. */
  doubts: z.array(nameDoubtSchema),
});
export type ListedName = z.infer<typeof listedNameSchema>;

export const nameListSchema = z.object({
  roundId: z.string(),
  style: nameStyleSchema,
  /** Ordering has closed, so only organisers change the list. */
  frozen: z.boolean(),
  /** What is printed, by surname. */
  items: z.array(listedNameSchema),
  /** Members who are not printed: all of them for an organiser, and otherwise only the caller. */
  omitted: z.array(listedNameSchema),
});
export type NameList = z.infer<typeof nameListSchema>;

export const nameStyleChangeSchema = z.object({ ...roundChoice, style: nameStyleSchema });

export const correctedNameSchema = line(LIMITS.nameLength);

export const nameChangeSchema = z
  .object({
    name: correctedNameSchema,
    /** Null puts a member back on the list. */
    omitted: z.null(),
    checked: z.literal(true),
    /** Lets its owner change it again. */
    locked: z.literal(false),
  })
  .partial();

export const pastedNamesSchema = z.object({
  ...roundChoice,
  text: z.string().min(1).max(LIMITS.pastedLength),
  /** Needed only where the text does not show it. */
  order: z.enum(NAME_ORDERS).optional(),
  /** Rows to add although they would be skipped. */
  include: z.array(z.int()).max(LIMITS.pastedRows).optional(),
});
export type PastedNames = z.infer<typeof pastedNamesSchema>;

const skipReasonSchema = z.enum([
  "listed",
  "heading",
  "tooLong",
  "repeated",
  "similar",
  "omitted",
  "unclear",
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const addedNamesSchema = z.object({
  /** The whole list, as it is now. */
  items: z.array(listedNameSchema),
  added: z.int(),
  /** Rows count from 1, without the empty ones. */
  skipped: z.array(z.object({ row: z.int(), name: z.string(), reason: skipReasonSchema })),
});
