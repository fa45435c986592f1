import { z } from "zod";
import { MEDIA_LIMITS } from "../limits/media";
import { classChoice, idSchema, listOf } from "../schemas/basics";
import {
  albumInputSchema,
  albumPhotoSchema,
  albumSchema,
  photoSchema,
  photoSizeSchema,
  documentSchema,
  textInputSchema,
  textSchema,
  textSummarySchema,
} from "../schemas/media";
import { endpoint } from "./endpoint";

export const listAlbums = endpoint({
  method: "GET",
  path: "/classes/:classId/albums",
  summary: "The albums, newest first",
  access: "member",
  output: listOf(albumSchema),
});

export const createAlbum = endpoint({
  method: "POST",
  path: "/classes/:classId/albums",
  summary: "Create an album that every member can add photos to",
  access: "member",
  body: albumInputSchema,
  output: albumSchema,
  creates: true,
});

export const getAlbum = endpoint({
  method: "GET",
  path: "/albums/:id",
  summary: "An album and its photos, newest first",
  access: "member",
  output: albumSchema.extend({ photos: z.array(albumPhotoSchema) }),
});

export const renameAlbum = endpoint({
  method: "PATCH",
  path: "/albums/:id",
  summary: "Rename an album, as its creator or an organiser",
  access: "member",
  body: albumInputSchema,
  output: albumSchema,
});

export const deleteAlbum = endpoint({
  method: "DELETE",
  path: "/albums/:id",
  summary: "Delete an album with its photos. Its creator may, until a classmate adds a photo",
  access: "member",
});

export const uploadPhoto = endpoint({
  method: "POST",
  path: "/photos",
  summary: "Add one JPEG or PNG to an album. A batch is one request for each photo",
  access: "member",
  body: z.object({ albumId: z.string("must be sent before the file").pipe(idSchema) }),
  upload: { maxBytes: MEDIA_LIMITS.photoBytes },
  output: photoSchema,
  creates: true,
});

export const getPhoto = endpoint({
  method: "GET",
  path: "/photos/:id",
  summary: "A photo's size and place",
  access: "member",
  output: photoSchema,
});

export const getPhotoFile = endpoint({
  method: "GET",
  path: "/photos/:id/file",
  summary: "A photo at full resolution, or a smaller JPEG of it",
  access: "member",
  query: z.object({ size: photoSizeSchema.default("full") }),
  download: "image/*",
});

export const deletePhoto = endpoint({
  method: "DELETE",
  path: "/photos/:id",
  summary: "Delete a photo, as its uploader or an organiser",
  access: "member",
});

export const uploadDocument = endpoint({
  method: "POST",
  path: "/files",
  summary: "Upload one .docx, .pdf or .txt, for a text to name as its fileId",
  access: "member",
  body: z.object({
    ...classChoice,
    /** Replaces the file part's name, which React Native can send only percent-encoded. */
    name: z.string().optional(),
  }),
  upload: { maxBytes: MEDIA_LIMITS.documentBytes },
  output: documentSchema,
  creates: true,
});

export const getDocumentFile = endpoint({
  method: "GET",
  path: "/files/:id/file",
  summary: "A document, byte for byte",
  access: "member",
  download: "application/octet-stream",
});

export const listTexts = endpoint({
  method: "GET",
  path: "/classes/:classId/texts",
  summary: "The texts without their bodies, newest first",
  access: "member",
  output: listOf(textSummarySchema),
});

export const createText = endpoint({
  method: "POST",
  path: "/classes/:classId/texts",
  summary: "Hand in a text with a body, a document or both",
  access: "member",
  body: textInputSchema,
  output: textSchema,
  creates: true,
});

export const getText = endpoint({
  method: "GET",
  path: "/texts/:id",
  summary: "A text",
  access: "member",
  output: textSchema,
});

export const updateText = endpoint({
  method: "PATCH",
  path: "/texts/:id",
  summary: "Change one's own text. A document that it no longer names is deleted",
  access: "member",
  body: textInputSchema.partial(),
  output: textSchema,
});

export const deleteText = endpoint({
  method: "DELETE",
  path: "/texts/:id",
  summary: "Delete a text and its document, as its author or an organiser",
  access: "member",
});
