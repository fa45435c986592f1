import type { Language } from "@yearbook/common/schemas/basics";
import { z } from "zod";
import type { MemberContext } from "../controllers/call";
import { roundIdIn, type RoundCall } from "../controllers/clothing/roundMeant";
import type { Route } from "../routes/route";
import { authorise, type Claim } from "./access";
import { validate } from "./validation";

type AnyWrite = MemberContext & Omit<Claim, "authorization"> & { language: Language };

export type Reread<Write = AnyWrite> = (
  call: Write,
  id: string | undefined,
  authorization: string | undefined,
) => Promise<unknown>;

type Part = { id?: string; userId?: string };

function holds(part: z.core.$ZodType, wanted: z.ZodType): boolean {
  const isWrapped = part instanceof z.ZodNullable || part instanceof z.ZodArray;
  return part === wanted || (isWrapped && part.unwrap() === wanted);
}

function fieldHolding({ endpoint: { output } }: Route, wanted: z.ZodType) {
  const fields = output instanceof z.ZodObject ? Object.entries(output.shape) : [];
  return fields.find(([, part]) => holds(part, wanted))?.[0];
}

/**
 * Reads what a write replied with, as it is now. It asks the GET route that gives the same schema,
 * whole or as a field or list of a class's page, so a repeat shows only what its sender may read.
 */
export function rereadOf(write: Route, routes: readonly Route[]): Reread | undefined {
  const { output } = write.endpoint;
  if (write.reread || !output) return write.reread as Reread | undefined;
  // Only routes that the write's sender may call: an operator may be in no class.
  const barred = write.endpoint.access === "operator" ? ["member", "organiser"] : ["operator"];
  const reads = routes.filter(
    ({ endpoint }) => endpoint.method === "GET" && !barred.includes(endpoint.access),
  );
  const whole = reads.find(({ endpoint }) => endpoint.output === output);
  const read = whole ?? reads.find((each) => !each.record && fieldHolding(each, output));
  if (!read) return undefined;
  const field = whole ? undefined : fieldHolding(read, output);

  return async (call, id, authorization) => {
    // Founding or joining a class names none in its path, but replies with that class.
    const classId = call.classId ?? (read.endpoint.path.includes(":classId") ? id : undefined);
    const params = { ...call.params, ...(classId && { classId }), ...(id && { id }) };
    const query = { classId, roundId: roundIdIn(call as RoundCall) };
    const claim = { authorization, params, query, body: undefined };
    const caller = await authorise(call.services, call.db, read, claim, false);
    const asked = { ...call, ...caller, ...validate(read.endpoint, claim) };
    const reply = await read.controller(asked as never);
    if (!field) return reply;
    const parts = [(reply as Record<string, unknown>)[field]].flat() as (Part | null)[];
    // A member has no id of their own, and is named by the path.
    return parts.find((part) => (id ? part?.id === id : part?.userId === call.params.userId));
  };
}
