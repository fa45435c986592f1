import { listOf } from "../schemas/basics";
import {
  handOutSchema,
  overviewSchema,
  printerDetailsSchema,
  ticksSchema,
} from "../schemas/printer";
import { roundChoice, roundQuerySchema } from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const getOverview = endpoint({
  method: "GET",
  path: "/classes/:classId/orders/overview",
  summary: "A colour and size grid per item, the lists exported so far, and what has changed since",
  access: "organiser",
  query: roundQuerySchema,
  output: overviewSchema,
});

export const updatePrinterDetails = endpoint({
  method: "PATCH",
  path: "/classes/:classId/printer-details",
  summary: "Set the contact, wanted delivery date or note on the printer sheet",
  access: "organiser",
  query: roundQuerySchema,
  body: printerDetailsSchema.partial().extend(roundChoice),
  output: printerDetailsSchema,
});

export const createPrinterSheet = endpoint({
  method: "POST",
  path: "/classes/:classId/printer-sheet",
  summary: "The printer sheet by itself. Like the order export, it counts as a list",
  access: "organiser",
  query: roundQuerySchema,
  body: roundQuerySchema.optional(),
  download: "application/pdf",
});

export const listHandOuts = endpoint({
  method: "GET",
  path: "/classes/:classId/hand-outs",
  summary: "Everyone who ordered, by surname, with what they get and what they have been given",
  access: "organiser",
  query: roundQuerySchema,
  output: listOf(handOutSchema),
});

export const tickHandOuts = endpoint({
  method: "PATCH",
  path: "/classes/:classId/hand-outs",
  summary: "Tick orders as handed out, or take the tick back. The orders stay as they are",
  access: "organiser",
  query: roundQuerySchema,
  body: ticksSchema,
});
