import { z } from "zod";
import { MEDIA_LIMITS } from "../limits/media";
import { idSchema, instantSchema, line, paragraphs } from "./basics";

export const PHOTO_FORMATS = {
  jpeg: { mediaType: "image/jpeg", extension: "jpg" },
  png: { mediaType: "image/png", extension: "png" },
} as const;
export type PhotoFormat = keyof typeof PHOTO_FORMATS;

/** Media types, by file extension. */
export const DOCUMENT_FORMATS = {
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  pdf: "application/pdf",
  txt: "text/plain",
} as const;
export type DocumentFormat = keyof typeof DOCUMENT_FORMATS;

export const photoSizeSchema = z.enum(["full", "preview", "thumbnail"]);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoSchema = z.object({
  id: z.string(),
  classId: z.string(),
  albumId: z.string().nullable(),
  profileId: z.string().nullable(),
  uploaderId: z.string(),
  /** "uploading" and "failed" are states in the app: the server keeps whole photos only. */
  status: z.literal("ready").default("ready"),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;

export const albumInputSchema = z.object({ name: line(MEDIA_LIMITS.albumNameLength) });

export const albumSchema = z.object({
  id: z.string(),
  classId: z.string(),
  name: z.string(),
  createdBy: z.string().nullable(),
  photoCount: z.int(),
  coverPhotoId: z.string().nullable(),
});
export type Album = z.infer<typeof albumSchema>;

export const albumPhotoSchema = z.object({
  id: z.string(),
  uploaderId: z.string(),
  uploaderName: z.string().nullable(),
  width: z.int(),
  height: z.int(),
});
export type AlbumPhoto = z.infer<typeof albumPhotoSchema>;

export const documentSchema = z.object({ id: z.string(), name: z.string(), byteSize: z.int() });

export const textKindSchema = z.enum(["courseReport", "ownPage"]);
export type TextKind = z.infer<typeof textKindSchema>;

export const textInputSchema = z.object({
  title: line(MEDIA_LIMITS.textTitleLength),
  kind: textKindSchema,
  body: paragraphs(MEDIA_LIMITS.textBodyLength, 0).nullable().optional(),
  fileId: idSchema.nullable().optional(),
});

export const textSummarySchema = z.object({
  id: z.string(),
  classId: z.string(),
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  title: z.string(),
  kind: textKindSchema,
  fileId: z.string().nullable(),
  fileName: z.string().nullable(),
  updatedAt: instantSchema,
});

export const textSchema = textSummarySchema.extend({ body: z.string().nullable() });
export type TextEntry = z.infer<typeof textSchema>;
