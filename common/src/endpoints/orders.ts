import { z } from "zod";
import { listOf } from "../schemas/basics";
import {
  participationChangeSchema,
  participationSchema,
  guestSchema,
  namedOrderSchema,
  orderFilterSchema,
  newOrderSchema,
  orderChangeSchema,
  orderSchema,
  rosterSchema,
  totalSchema,
} from "../schemas/orders";
import { roundChoice, roundQuerySchema } from "../schemas/rounds";
import { endpoint } from "./endpoint";

export const listOrders = endpoint({
  method: "GET",
  path: "/classes/:classId/orders",
  summary: "Active orders by surname: a member's own, or everyone's for an organiser",
  access: "member",
  query: orderFilterSchema.extend({ ...roundChoice, whose: z.literal("mine").optional() }),
  output: listOf(namedOrderSchema),
});

export const placeOrder = endpoint({
  method: "POST",
  path: "/classes/:classId/orders",
  summary: "Order for oneself or, as an organiser, for a member or guest",
  access: "member",
  query: roundQuerySchema,
  body: newOrderSchema,
  output: orderSchema,
  creates: true,
});

export const getOrder = endpoint({
  method: "GET",
  path: "/orders/:id",
  summary: "An order, active or cancelled, for its owner or an organiser",
  access: "member",
  output: orderSchema,
});

export const updateOrder = endpoint({
  method: "PATCH",
  path: "/orders/:id",
  summary: "Change an order while ordering is open. The status `cancelled` only cancels it",
  access: "member",
  body: orderChangeSchema,
  output: orderSchema,
});

export const cancelOrder = endpoint({
  method: "DELETE",
  path: "/orders/:id",
  summary: "Cancel an order while ordering is open",
  access: "member",
  query: z.object({ version: z.coerce.number<number>().int().min(1).optional() }),
});

export const renameGuest = endpoint({
  method: "PATCH",
  path: "/guests/:id",
  summary: "Correct a guest's name. With another guest's name, the two become one",
  access: "organiser",
  body: guestSchema,
});

export const orderTotals = endpoint({
  method: "GET",
  path: "/classes/:classId/orders/totals",
  summary: "Pieces ordered per item, size and colour",
  access: "organiser",
  query: roundQuerySchema,
  output: listOf(totalSchema),
});

export const getParticipation = endpoint({
  method: "GET",
  path: "/classes/:classId/clothing/answer",
  summary: "Whether the caller has answered, and their name for the back print",
  access: "member",
  query: roundQuerySchema,
  output: participationSchema,
});

export const updateParticipation = endpoint({
  method: "PATCH",
  path: "/classes/:classId/clothing/answer",
  summary: "Say that one is not ordering, or set or decline the name for the back print",
  access: "member",
  query: roundQuerySchema,
  body: participationChangeSchema,
  output: participationSchema,
});

export const getRoster = endpoint({
  method: "GET",
  path: "/classes/:classId/roster",
  summary: "Who has ordered, who is not ordering and who has not answered",
  access: "organiser",
  query: roundQuerySchema,
  output: rosterSchema,
});

export const sendReminder = endpoint({
  method: "POST",
  path: "/classes/:classId/roster/reminder",
  summary: "Remind those who have not answered",
  access: "organiser",
  query: roundQuerySchema,
  body: roundQuerySchema.optional(),
  output: z.object({ reminded: z.int() }),
});
