import { z } from "zod";
import { CLOTHING_LIMITS } from "../limits/clothing";
import { idSchema, listOf } from "../schemas/basics";
import { itemChangeSchema, itemSchema, newItemSchema } from "../schemas/clothing";
import {
  deadlineSchema,
  reopeningSchema,
  roundChangeSchema,
  roundChoice,
  roundQuerySchema,
  roundSchema,
} from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const listItems = endpoint({
  method: "GET",
  path: "/classes/:classId/clothing",
  summary: "The collection in the organisers' order, withdrawn items included",
  access: "member",
  query: roundQuerySchema,
  output: listOf(itemSchema),
});

export const createItem = endpoint({
  method: "POST",
  path: "/classes/:classId/clothing",
  summary: "Add an item to the collection",
  access: "organiser",
  query: roundQuerySchema,
  body: newItemSchema,
  output: itemSchema,
  creates: true,
});

export const getItem = endpoint({
  method: "GET",
  path: "/clothing/:id",
  summary: "An item",
  access: "member",
  output: itemSchema,
});

export const updateItem = endpoint({
  method: "PATCH",
  path: "/clothing/:id",
  summary: "Change, withdraw or drop an item. Those whose orders it concerns are told",
  access: "organiser",
  body: itemChangeSchema,
  output: itemSchema,
});

export const deleteItem = endpoint({
  method: "DELETE",
  path: "/clothing/:id",
  summary: "Delete an item that nobody has ever ordered",
  access: "organiser",
});

export const reorderItems = endpoint({
  method: "PUT",
  path: "/classes/:classId/clothing/positions",
  summary: "Put the items in this order; those not named follow",
  access: "organiser",
  query: roundQuerySchema,
  body: z.object({ ...roundChoice, itemIds: z.array(idSchema).max(CLOTHING_LIMITS.itemsPerRound) }),
  output: listItems.output,
});

export const setAvailability = endpoint({
  method: "PATCH",
  path: "/clothing/:id/options/:optionId",
  summary: "Mark a size or colour as unavailable, or as available again",
  access: "organiser",
  body: z.object({ unavailable: z.boolean() }),
  output: itemSchema,
});

export const moveOrders = endpoint({
  method: "POST",
  path: "/clothing/:id/options/:optionId/move",
  summary: "Move every order of an unavailable size or colour to another",
  access: "organiser",
  body: z.object({ toOptionId: idSchema }),
  output: z.object({ moved: z.int() }),
});

export const getRound = endpoint({
  method: "GET",
  path: "/classes/:classId/round",
  summary: "The deadline, whether ordering is open, and the server's time",
  access: "member",
  query: roundQuerySchema,
  output: roundSchema,
});

export const setDeadline = endpoint({
  method: "PUT",
  path: "/classes/:classId/round",
  summary: "Set a deadline in the future, which opens or reopens ordering",
  access: "organiser",
  query: roundQuerySchema,
  body: deadlineSchema,
  output: roundSchema,
});

export const closeRound = endpoint({
  method: "POST",
  path: "/classes/:classId/round/close",
  summary: "Close ordering now",
  access: "organiser",
  query: roundQuerySchema,
  body: roundQuerySchema.optional(),
  output: roundSchema,
});

export const reopenRound = endpoint({
  method: "POST",
  path: "/classes/:classId/round/reopen",
  summary: "Reopen closed ordering for an hour",
  access: "organiser",
  query: roundQuerySchema,
  body: reopeningSchema.optional(),
  output: roundSchema,
});

export const listRoundChanges = endpoint({
  method: "GET",
  path: "/classes/:classId/round/changes",
  summary: "Who changed the deadline and when, newest first",
  access: "member",
  query: roundQuerySchema,
  output: listOf(roundChangeSchema),
});
