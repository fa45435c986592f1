import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { idSchema, type Language } from "@yearbook/common/schemas/basics";
import Negotiator from "negotiator";
import type { z } from "zod";
import type { Claim } from "./access";

function parse(schema: z.ZodType | undefined, value: unknown, part: string): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const cause = `${issue?.path.join(".") || part}: ${issue?.message}`;
  throw new Refusal("invalid_input", { cause });
}

export function validate(endpoint: Endpoint, { params, query, body }: Claim) {
  for (const name in params) parse(idSchema, params[name], name);
  return {
    params,
    query: parse(endpoint.query, query, "query"),
    body: parse(endpoint.body, body, "body"),
  };
}

/** The best liked of our languages; English if the header names neither. */
export const preferredLanguage = (acceptLanguage?: string) =>
  (new Negotiator({ headers: { "accept-language": acceptLanguage } }).language(["en", "de"]) ??
    "en") as Language;
