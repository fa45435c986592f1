import type { z } from "zod";

/**
 * Who may call. `member` and `organiser` mean: of the class that the request is about.
 * `operator` means a signed-in person whose address the server's settings name.
 */
export type Access = "public" | "user" | "member" | "organiser" | "operator";

/** One route of the API. It validates the request, feeds OpenAPI and types the app's call. */
export interface Endpoint {
  readonly method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  readonly query?: z.ZodType;
  /** The JSON body or, with `upload`, the multipart fields that precede the file. */
  readonly body?: z.ZodType;
  /** The request is multipart and ends with one part named `file`. */
  readonly upload?: { readonly maxBytes: number };
  /** The JSON reply. With neither this nor `download`, the reply is 204. */
  readonly output?: z.ZodType;
  /** The reply is a file of this media type. */
  readonly download?: string;
  /** Set where the call makes a record: the reply is 201. */
  readonly creates?: true;
  /** A vote: the app keeps no copy of the request, and gives it no idempotency key. */
  readonly secret?: true;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E["path"]>, string>;

/** What a caller sends as the body or query. */
export type Sent<E extends Endpoint, Part extends "body" | "query"> = E[Part] extends z.ZodType
  ? z.input<E[Part]>
  : undefined;

/** The body or query after validation, or the reply. */
export type Parsed<
  E extends Endpoint,
  Part extends "body" | "query" | "output",
> = E[Part] extends z.ZodType ? z.output<E[Part]> : undefined;

export type OutputOf<E extends Endpoint> = Parsed<E, "output">;

export const PATH_PARAM = /:(\w+)/g;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(PATH_PARAM, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
