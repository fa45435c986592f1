import { z } from "zod";
import {
  emailSchema,
  mailedCodeSchema,
  nameSchema,
  signInRequestSchema,
  userSchema,
} from "../schemas/accounts";
import { idSchema, languageSchema } from "../schemas/basics";
import { endpoint } from "./endpoint";

const codeSentSchema = z.object({ validForMinutes: z.int() });

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/request",
  summary: "Mail a six-digit code and a sign-in link, in the language of Accept-Language",
  access: "public",
  body: signInRequestSchema,
  output: codeSentSchema,
});

export const verifyCode = endpoint({
  method: "POST",
  path: "/auth/verify",
  summary: "Trade a code for a token, and join the class that the request named",
  access: "public",
  body: mailedCodeSchema.extend({
    /** The `key` of the mailed link. With it, wrong tries do not matter. */
    linkKey: idSchema.optional(),
    /** Becomes the language of the account's mail. */
    language: languageSchema.optional(),
  }),
  output: z.object({
    token: z.string(),
    user: userSchema,
    /** The class that the invitation led to, or why it could not be joined. */
    joinedClassId: z.string().nullable(),
    joinRefusal: z.string().nullable(),
  }),
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "End this token or, with `everywhere`, all of one's tokens",
  access: "user",
  body: z.object({ everywhere: z.boolean().optional() }).optional(),
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "The signed-in person and their classes",
  access: "user",
  output: userSchema,
});

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change one's name or the language of one's mail, or accept the house rules",
  access: "user",
  body: nameSchema
    .extend({ language: languageSchema, hasAcceptedRules: z.literal(true) })
    .partial(),
  output: userSchema,
});

export const requestAddressCode = endpoint({
  method: "POST",
  path: "/me/email/code",
  summary: "Mail a code to the address that one wants to move to",
  access: "user",
  body: z.object({ email: emailSchema }),
  output: codeSentSchema,
});

export const changeAddress = endpoint({
  method: "PUT",
  path: "/me/email",
  summary: "Move the account to the address that got this code",
  access: "user",
  body: mailedCodeSchema,
  output: userSchema,
});

export const deleteMe = endpoint({
  method: "DELETE",
  path: "/me",
  summary: "Delete the account. `successors` take over classes that would have no organiser",
  access: "user",
  body: z
    .object({ successors: z.array(z.object({ classId: idSchema, userId: idSchema })).optional() })
    .optional(),
});
