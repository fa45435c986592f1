import { z } from "zod";
import { LIKE_ORDERS } from "../rules/likes";
import { listOf } from "../schemas/basics";
import { likesSchema } from "../schemas/likes";
import { quoteInputSchema, quoteSchema } from "../schemas/quotes";
import { endpoint } from "./endpoint";

export const listQuotes = endpoint({
  method: "GET",
  path: "/classes/:classId/quotes",
  summary: "The class's quotes, by likes or newest first",
  access: "member",
  query: z.object({ sort: z.enum(LIKE_ORDERS).default("likes") }),
  output: listOf(quoteSchema),
});

export const createQuote = endpoint({
  method: "POST",
  path: "/classes/:classId/quotes",
  summary: "Add a quote",
  access: "member",
  body: quoteInputSchema,
  output: quoteSchema,
  creates: true,
});

export const getQuote = endpoint({
  method: "GET",
  path: "/quotes/:id",
  summary: "A quote",
  access: "member",
  output: quoteSchema,
});

export const deleteQuote = endpoint({
  method: "DELETE",
  path: "/quotes/:id",
  summary: "Delete a quote that one added, or any as an organiser",
  access: "member",
});

export const likeQuote = endpoint({
  method: "PUT",
  path: "/quotes/:id/like",
  summary: "Like a quote; repeating it changes nothing",
  access: "member",
  output: likesSchema,
});

export const unlikeQuote = endpoint({
  method: "DELETE",
  path: "/quotes/:id/like",
  summary: "Take a like back",
  access: "member",
  output: likesSchema,
});
