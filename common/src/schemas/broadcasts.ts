import { z } from "zod";
import { BROADCAST_LIMITS } from "../limits/broadcasts";
import { instantSchema, line, paragraphs } from "./basics";

export const broadcastInputSchema = z.object({
  subject: line(BROADCAST_LIMITS.subjectLength),
  body: paragraphs(BROADCAST_LIMITS.bodyLength),
});

export const broadcastSchema = z.object({
  id: z.string(),
  classId: z.string(),
  senderId: z.string().nullable(),
  senderName: z.string().nullable(),
  subject: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  recipients: z.int(),
  /** For organisers: the mails that the mail server has yet to take, and those given up. */
  mails: z.object({ waiting: z.int(), failed: z.int() }).nullable(),
});
export type Broadcast = z.infer<typeof broadcastSchema>;

export const broadcastReachSchema = z.object({
  recipients: z.int(),
  /** Those of the recipients who get a push as well as the mail. */
  pushRecipients: z.int(),
  leftToday: z.int(),
});

export const pushPlatformSchema = z.enum(["ios", "android"]);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

const deviceTokenSchema = z
  .string()
  .trim()
  .max(BROADCAST_LIMITS.pushTokenLength)
  .regex(/^[\w:-]+$/, "must be a device token from APNs or FCM");

export const pushTokenSchema = z
  .object({
    pushToken: deviceTokenSchema.optional(),
    /** Another name for `pushToken`, as the phones' own libraries call it. */
    token: deviceTokenSchema.optional(),
    /** Judged by the token's form if left out. */
    platform: pushPlatformSchema.optional(),
  })
  .refine(({ pushToken, token }) => pushToken ?? token, "must give pushToken");
