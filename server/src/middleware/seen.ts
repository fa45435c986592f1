import { Refusal } from "@yearbook/common/refusals/refusal";
import { changedSince } from "@yearbook/common/rules/edits";
import { z } from "zod";
import type { Route } from "../routes/route";
import type { Claim } from "./access";
import { rereadOf, type Reread } from "./reread";

export const seenSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .describe("Fields as the sender last read them. If one has changed since, nothing is saved.");

/** How to read the record that a PATCH or PUT is about to change, if it replies with one. */
export function editedRecordOf(route: Route, routes: readonly Route[]): Reread | undefined {
  const { method, body } = route.endpoint;
  const isEdit = (method === "PATCH" || method === "PUT") && body && !route.slow;
  return isEdit ? rereadOf(route, routes) : undefined;
}

/** Makes the check that refuses an edit whose sender saw other values than the record has now. */
export function seenCheck(route: Route, routes: readonly Route[]) {
  const read = editedRecordOf(route, routes);
  return async (call: Parameters<Reread>[0], { body, authorization }: Claim) => {
    const given = (body as { seen?: unknown } | null | undefined)?.seen;
    if (given === undefined || !read) return;
    const { data: seen } = seenSchema.safeParse(given);
    if (!seen) throw new Refusal("invalid_input", { cause: "seen: must be an object" });
    const record = await read(call, call.params.id, authorization);
    if (!record) return;
    // Only what the write would reply with is compared, so no stored column can be guessed at.
    const current = route.endpoint.output?.parse(record) as object;
    const fields = changedSince(seen, current).join(", ");
    if (fields) throw new Refusal("changed_meanwhile", { fields, current });
  };
}
