import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { FastifyRequest } from "fastify";
import { digest } from "../adapters/secrets";
import { found } from "../controllers/call";
import { claimKey } from "../controllers/requests";
import { handledRequest, saveOutcome } from "../models/handledRequests";
import type { Route } from "../routes/route";
import { rereadOf, type Reread } from "./reread";

type WriteCall = Parameters<Reread>[0];
type Outcome = { id?: string } & Record<string, unknown>;

const isCountOrFlag = (value: unknown) => typeof value === "number" || typeof value === "boolean";

/**
 * Makes a route act once for each Idempotency-Key. No reply is stored, only the id of its record,
 * which a repeat reads again. So whatever is erased, or edited away, has no second copy.
 */
export function idempotency(route: Route, routes: readonly Route[]) {
  const { endpoint, keeps = [] } = route;
  const reread = rereadOf(route, routes);

  function hashesOf(request: FastifyRequest, { classId, body }: WriteCall) {
    const key = request.headers["idempotency-key"];
    if (typeof key !== "string" || !key) return undefined;
    if (endpoint.access === "public") return undefined;
    if (key.length > GENERAL_LIMITS.idempotencyKeyLength) {
      const cause = `Idempotency-Key: at most ${GENERAL_LIMITS.idempotencyKeyLength} characters`;
      throw new Refusal("invalid_input", { cause });
    }
    const asked = endpoint.upload
      ? [endpoint.path, classId, body]
      : [endpoint.method, request.url, body];
    return { keyHash: digest(key), requestHash: digest(JSON.stringify(asked)) };
  }

  function outcomeOf(reply: Record<string, unknown>): string {
    const kept = reread ? keeps : Object.keys(reply).filter((name) => isCountOrFlag(reply[name]));
    return JSON.stringify(reply, ["id", ...kept]);
  }

  async function replyFrom(outcome: Outcome, request: FastifyRequest, call: WriteCall) {
    if (!reread) {
      if (!endpoint.output?.safeParse(outcome).success) throw new Refusal("already_done");
      return outcome;
    }
    const record = await reread(call, outcome.id ?? undefined, request.headers.authorization);
    const kept = Object.entries(outcome).filter(([name]) => keeps.includes(name));
    return { ...(found(record) as object), ...Object.fromEntries(kept) };
  }

  async function firstUse(request: FastifyRequest, call: WriteCall) {
    const hashes = hashesOf(request, call);
    const first = hashes && (await handledRequest(call.db, { userId: call.userId, ...hashes }));
    return first && { ...first, isSame: first.requestHash === hashes.requestHash };
  }

  /** The reply to a request whose key was used before. */
  async function repeat(request: FastifyRequest, call: WriteCall) {
    const first = await firstUse(request, call);
    if (!first) return undefined;
    if (!first.requestHash) throw new Refusal("request_withdrawn");
    if (!first.isSame) throw new Refusal("idempotency_key_reused");
    return endpoint.output && replyFrom(JSON.parse(found(first.outcome)) as Outcome, request, call);
  }

  /** Runs in the write's transaction, so a refusal frees the key again. */
  async function once(request: FastifyRequest, call: WriteCall, act: () => Promise<unknown>) {
    const hashes = hashesOf(request, call);
    if (!hashes) return act();
    const { keyHash, requestHash } = hashes;
    if (!(await claimKey(call, keyHash, requestHash))) return repeat(request, call);
    const reply = await act();
    if (endpoint.output) {
      const outcome = outcomeOf((reply ?? {}) as Outcome);
      await saveOutcome(call.db, { userId: call.userId, keyHash, outcome });
    }
    return reply;
  }

  return { once, repeat };
}
