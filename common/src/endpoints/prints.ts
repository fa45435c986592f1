import { z } from "zod";
import { MEDIA_LIMITS } from "../limits/media";
import { PRINT_LIMITS } from "../limits/prints";
import { listOf } from "../schemas/basics";
import { downloadLinkSchema } from "../schemas/exports";
import {
  checkedSchema,
  drawingSchema,
  letteringQuerySchema,
  letteringSchema,
  previewQuerySchema,
  printDraftSchema,
  printFileSchema,
  printSchema,
} from "../schemas/prints";
import { roundChoice, roundQuerySchema } from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const listPrints = endpoint({
  method: "GET",
  path: "/classes/:classId/prints",
  summary: "The prints of every item in a round",
  access: "member",
  query: roundQuerySchema,
  output: listOf(printSchema),
});

export const getPrint = endpoint({
  method: "GET",
  path: "/prints/:id",
  summary: "A print",
  access: "member",
  output: printSchema,
});

export const setPrint = endpoint({
  method: "PUT",
  path: "/clothing/:id/prints/:position",
  summary: "Set an item's print at front, back, chest, leftSleeve or rightSleeve",
  access: "organiser",
  body: printDraftSchema,
  output: printSchema,
});

export const removePrint = endpoint({
  method: "DELETE",
  path: "/clothing/:id/prints/:position",
  summary: "Take a print off an item",
  access: "organiser",
});

export const getDrawing = endpoint({
  method: "GET",
  path: "/prints/:id/drawing",
  summary: "A print's motto or names as outlines, with a box for each name",
  access: "member",
  output: drawingSchema,
});

export const previewPrint = endpoint({
  method: "GET",
  path: "/classes/:classId/print-preview",
  summary: "The drawing of a print that is not saved",
  access: "organiser",
  query: previewQuerySchema.extend(roundChoice),
  output: drawingSchema,
});

export const getLettering = endpoint({
  method: "GET",
  path: "/classes/:classId/lettering",
  summary: "The lettering style that the class has chosen",
  access: "member",
  output: letteringSchema,
});

export const setLettering = endpoint({
  method: "PATCH",
  path: "/classes/:classId/lettering",
  summary: "Choose the style of the motto's poster and of new prints",
  access: "organiser",
  body: letteringSchema.partial(),
  output: letteringSchema,
});

export const letterWords = endpoint({
  method: "GET",
  path: "/classes/:classId/lettering/drawing",
  summary: "Any words, or else the class's motto, lettered with the class's year",
  access: "member",
  query: letteringQuerySchema,
  output: drawingSchema,
});

/** Replaces the file part's name, which React Native can send only percent-encoded. */
const uploadFields = z.object({ name: z.string().optional() });

export const uploadPrintPicture = endpoint({
  method: "POST",
  path: "/classes/:classId/print-pictures",
  summary: "Upload a PNG or JPEG, for a print to name as its pictureId",
  access: "organiser",
  body: uploadFields,
  upload: { maxBytes: MEDIA_LIMITS.photoBytes },
  output: printFileSchema,
  creates: true,
});

export const uploadPrintOriginal = endpoint({
  method: "POST",
  path: "/classes/:classId/print-originals",
  summary: "Upload a picture's PDF, SVG, EPS or AI file, for a print to name as its originalId",
  access: "organiser",
  body: uploadFields,
  upload: { maxBytes: PRINT_LIMITS.originalBytes },
  output: printFileSchema,
  creates: true,
});

export const getPrintPreviewPicture = endpoint({
  method: "GET",
  path: "/print-files/:id/preview",
  summary: "A print's picture at the size of a screen, with its transparency",
  access: "member",
  download: "image/*",
});

export const getPrintFile = endpoint({
  method: "GET",
  path: "/print-files/:id/file",
  summary: "A print's picture at full size, or its original as it was sent, as an attachment",
  access: "organiser",
  download: "application/octet-stream",
});

export const checkPrinterPack = endpoint({
  method: "GET",
  path: "/classes/:classId/printer-check",
  summary: "What is missing or doubtful in the files for the printer",
  access: "organiser",
  query: roundQuerySchema,
  output: listOf(checkedSchema),
});

export const createPrinterPack = endpoint({
  method: "POST",
  path: "/classes/:classId/printer-pack",
  summary: "The shop's ZIP: sheet, proof, names, personal texts and artwork. It counts as a list",
  access: "organiser",
  query: roundQuerySchema,
  body: roundQuerySchema.optional(),
  download: "application/zip",
});

export const createPrinterPackLink = endpoint({
  method: "POST",
  path: "/classes/:classId/printer-pack/links",
  summary: "A short-lived, single-use link to the shop's ZIP",
  access: "organiser",
  query: roundQuerySchema,
  body: roundQuerySchema.optional(),
  output: downloadLinkSchema,
  creates: true,
});
