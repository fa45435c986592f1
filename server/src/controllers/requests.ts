import type * as api from "@yearbook/common/endpoints/requests";
import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { LRUCache } from "lru-cache";
import { digest } from "../adapters/secrets";
import { handledRequest, keepNewestRequests, takeKey } from "../models/handledRequests";
import type { SlowController, UserContext } from "./call";

/** Counting a person's keys on every write would slow each order down. */
const KEYS_BETWEEN_TRIMS = 250;
const keysSinceTrim = new LRUCache<string, number>({ max: 10_000 });

/** Takes a key for a request or, with no `requestHash`, withdraws it. False if it was taken. */
export async function claimKey(
  { db, userId, now }: UserContext,
  keyHash: string,
  requestHash: string | null,
): Promise<boolean> {
  const [taken] = await takeKey(db, { userId, keyHash, requestHash, createdAt: now });
  if (!taken) return false;
  const count = ((keysSinceTrim.get(userId) ?? 0) + 1) % KEYS_BETWEEN_TRIMS;
  keysSinceTrim.set(userId, count);
  if (count === 0) await keepNewestRequests(db, userId, GENERAL_LIMITS.idempotencyKeysPerPerson);
  return true;
}

export const settleRequest: SlowController<typeof api.settleRequest> = (call) =>
  call.write(async (context) => {
    const keyHash = digest(call.body.key);
    await claimKey(context, keyHash, null);
    const request = await handledRequest(context.db, { userId: call.userId, keyHash });
    return { arrived: Boolean(request?.requestHash) };
  });
