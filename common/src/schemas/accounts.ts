import punycode from "punycode/punycode.js";
import { z } from "zod";
import { ACCOUNT_LIMITS } from "../limits/accounts";
import { CURRENCIES } from "../rules/money";
import { cleanLine } from "../rules/text";
import { isTimeZone } from "../rules/timeZones";
import { idSchema, instantSchema, languageSchema, line } from "./basics";

/** Phones type a curly apostrophe, and mail servers know a domain with umlauts as Punycode. */
const inAscii = (email: string) => punycode.toASCII(email.replace(/[‘’ʼ]/g, "'"));

export const emailSchema = z
  .string()
  .overwrite(cleanLine)
  .toLowerCase()
  .max(ACCOUNT_LIMITS.emailLength, { abort: true })
  .overwrite(inAscii)
  .max(ACCOUNT_LIMITS.emailLength)
  .check(z.email({ pattern: z.regexes.html5Email }), z.regex(/@.+\./, "must be an e-mail address"));

export const signInRequestSchema = z.object({
  email: emailSchema,
  inviteCode: z.string().overwrite(cleanLine).pipe(idSchema).nullish(),
});

export const mailedCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .overwrite((code) => cleanLine(code).replace(/[\s-]/g, "")),
});

export const nameSchema = z.object({
  firstName: line(ACCOUNT_LIMITS.nameLength),
  surname: line(ACCOUNT_LIMITS.nameLength),
});

export const roleSchema = z.enum(["member", "organiser"]);
export type Role = z.infer<typeof roleSchema>;

const currencySchema = z.enum(CURRENCIES);

/** How long the class has been at school when it leaves. Null if it has not said. */
export const SCHOOL_YEARS = [10, 12, 13] as const;
const schoolYearsSchema = z.literal(SCHOOL_YEARS).nullable();
export type SchoolYears = z.infer<typeof schoolYearsSchema>;

export const newClassSchema = z.object({
  school: line(ACCOUNT_LIMITS.schoolLength),
  year: z.int().min(2000).max(2100),
  label: line(ACCOUNT_LIMITS.classLabelLength),
  timeZone: line(64).refine(isTimeZone, "must be a time zone such as Europe/Berlin").optional(),
  /** Changing it converts no amount. */
  currency: currencySchema.optional(),
  schoolYears: schoolYearsSchema.optional(),
});

export const invitationSchema = z.object({
  school: z.string(),
  year: z.int(),
  label: z.string(),
});

/** A class as one of its members sees it. */
export const classSchema = invitationSchema.extend({
  id: z.string(),
  timeZone: z.string(),
  currency: currencySchema,
  schoolYears: schoolYearsSchema,
  inviteCode: z.string(),
  inviteUrl: z.string(),
  createdAt: instantSchema,
  role: roleSchema,
});
export type SchoolClass = z.infer<typeof classSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Both names are empty until the person gives them. */
  firstName: z.string(),
  surname: z.string(),
  displayName: z.string(),
  /** The classes where an organiser's correction stands in for the name. */
  correctedNames: z.array(z.object({ classId: z.string(), name: z.string() })),
  language: languageSchema,
  createdAt: instantSchema,
  /** The app asks for the house rules. The API works without them. */
  hasAcceptedRules: z.boolean(),
  isOperator: z.boolean(),
  classes: z.array(classSchema),
});
export type User = z.infer<typeof userSchema>;

export const memberSchema = z.object({
  userId: z.string(),
  classId: z.string(),
  firstName: z.string(),
  surname: z.string(),
  displayName: z.string(),
  /** The name to show: the display name, numbered from the second person who has it. */
  distinctName: z.string(),
  role: roleSchema,
  joinedAt: instantSchema,
  removed: z.boolean(),
  /** Removed by their own choice. */
  hasLeft: z.boolean(),
  nameCorrected: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangeSchema = nameSchema
  .extend({ role: roleSchema, removed: z.literal(false), nameCorrected: z.literal(false) })
  .partial();
