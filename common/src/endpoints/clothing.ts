import { z } from "zod";
import { CLOTHING_LIMITS } from "../limits/clothing";
import { idSchema, listOf } from "../schemas/basics";
import {
  deadlineSchema,
  itemChangeSchema,
  itemSchema,
  newItemSchema,
  roundChangeSchema,
  roundSchema,
} from "../schemas/clothing";
import { endpoint } from "./endpoint";

export const listItems = endpoint({
  method: "GET",
  path: "/classes/:classId/clothing",
  summary: "The collection in the organisers' order, withdrawn items included",
  access: "member",
  output: listOf(itemSchema),
});

export const createItem = endpoint({
  method: "POST",
  path: "/classes/:classId/clothing",
  summary: "Add an item to the collection",
  access: "organiser",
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
  summary: "Change or withdraw an item. Those who ordered it are told of new names and prices",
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
  body: z.object({ itemIds: z.array(idSchema).max(CLOTHING_LIMITS.itemsPerClass) }),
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
  output: roundSchema,
});

export const setDeadline = endpoint({
  method: "PUT",
  path: "/classes/:classId/round",
  summary: "Set a deadline in the future, which opens or reopens ordering",
  access: "organiser",
  body: deadlineSchema,
  output: roundSchema,
});

export const closeRound = endpoint({
  method: "POST",
  path: "/classes/:classId/round/close",
  summary: "Close ordering now",
  access: "organiser",
  output: roundSchema,
});

export const reopenRound = endpoint({
  method: "POST",
  path: "/classes/:classId/round/reopen",
  summary: "Reopen closed ordering for an hour",
  access: "organiser",
  output: roundSchema,
});

export const listRoundChanges = endpoint({
  method: "GET",
  path: "/classes/:classId/round/changes",
  summary: "Who changed the deadline and when, newest first",
  access: "member",
  output: listOf(roundChangeSchema),
});
