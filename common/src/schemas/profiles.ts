import { z } from "zod";
import { PROFILE_LIMITS } from "../limits/profiles";
import { idSchema, instantSchema, line, paragraphs } from "./basics";

export const fieldTypeSchema = z.enum(["short", "long", "choice", "date"]);

export const fieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: fieldTypeSchema,
  options: z.array(z.string()).optional(),
  required: z.boolean(),
});
export type ProfileField = z.infer<typeof fieldSchema>;

export const templateSchema = z.object({
  classId: z.string(),
  fields: z.array(fieldSchema),
  photoSlots: z.int(),
});
export type ProfileTemplate = z.infer<typeof templateSchema>;

// Answers are an object by key, where a name such as "constructor" would seem to be answered.
const keySchema = idSchema.refine((key) => !(key in {}), "is a reserved word");

export const fieldInputSchema = z.object({
  /** Left out for a new field. */
  key: keySchema.optional(),
  label: line(PROFILE_LIMITS.labelLength),
  type: fieldTypeSchema,
  options: z.array(line(PROFILE_LIMITS.optionLength)).max(PROFILE_LIMITS.options).optional(),
  required: z.boolean().default(false),
});
export type FieldInput = z.infer<typeof fieldInputSchema>;

export const templateInputSchema = z.object({
  fields: z.array(fieldInputSchema).max(PROFILE_LIMITS.fields),
  photoSlots: z.int().min(1).max(PROFILE_LIMITS.photoSlots),
});

export const profileStatusSchema = z.enum(["draft", "submitted"]);
export type ProfileStatus = z.infer<typeof profileStatusSchema>;

export type Answers = Record<string, string>;

export const profileChangeSchema = z.object({
  /** Only the answers that changed. An empty one clears its field. */
  answers: z.record(keySchema, paragraphs(PROFILE_LIMITS.longAnswerLength, 0)).optional(),
  status: z.literal("submitted").optional(),
});

export const profileSchema = z.object({
  id: z.string(),
  classId: z.string(),
  userId: z.string(),
  name: z.string(),
  answers: z.record(z.string(), z.string()),
  photoIds: z.array(z.string()),
  status: profileStatusSchema,
  updatedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Before its first save, one's own profile is an empty draft with no id and no time. */
export const myProfileSchema = profileSchema
  .omit({ name: true })
  .extend({ id: z.string().nullable(), updatedAt: instantSchema.nullable() });
export type MyProfile = z.infer<typeof myProfileSchema>;

export const profileCardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  photoId: z.string().nullable(),
  commentCount: z.int(),
});
export type ProfileCard = z.infer<typeof profileCardSchema>;

export const commentInputSchema = z.object({ text: paragraphs(PROFILE_LIMITS.commentLength) });

export const commentSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  authorId: z.string(),
  authorName: z.string().nullable(),
  text: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ProfileComment = z.infer<typeof commentSchema>;
