import type { Endpoint, ParamsOf, Sent } from "@yearbook/common/endpoints/endpoint";
import { z } from "zod";

/** A part that may be left out when nothing in it is required. */
type Part<Name extends string, Value> = undefined extends Value
  ? { [Key in Name]?: Value }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

/** What a call sends. `classId` may be left out anywhere: it is then the current class. */
export type CallArgs<E extends Endpoint> = Part<
  "params",
  Omit<ParamsOf<E>, "classId"> & { classId?: string }
> &
  Part<"query", Sent<E, "query">> &
  Part<"body", Sent<E, "body">>;

/** The arguments of any endpoint, once their types have been checked. */
export interface AnyArgs {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

const takesClass = (schema?: z.ZodType) =>
  schema instanceof z.ZodObject && "classId" in schema.shape;

export function withClass(endpoint: Endpoint, args: AnyArgs, classId?: string): AnyArgs {
  const { params, query, body } = args;
  if (!classId) return { params, query, body };
  return {
    params: endpoint.path.includes(":classId") ? { classId, ...params } : params,
    query: takesClass(endpoint.query) ? { classId, ...query } : query,
    body: takesClass(endpoint.body) ? { classId, ...body } : body,
  };
}
