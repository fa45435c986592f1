import { availableParallelism } from "node:os";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import pLimit, { type LimitFunction } from "p-limit";

// Leaves a core, and half of Node's four worker threads, to every other request.
const AT_ONCE = availableParallelism() > 2 ? 2 : 1;
const retryAfterSeconds = 10;

const processTurn = pLimit(AT_ONCE);
const senders = new Map<string, { uploads: number; ownTurn: LimitFunction }>();
let uploads = 0;

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/**
 * Counts an upload for as long as `receive` runs, or refuses it. A person's uploads queue among
 * themselves first, so that a classmate's single photo does not wait for their whole batch.
 */
export async function inUploadQueue<Result>(
  userId: string,
  receive: (inTurn: InTurn) => Promise<Result>,
): Promise<Result> {
  const sender = senders.get(userId) ?? { uploads: 0, ownTurn: pLimit(AT_ONCE) };
  const limit = MEDIA_LIMITS.uploadsAtOncePerPerson;
  if (sender.uploads >= limit) throw new Refusal("too_many_uploads", { limit, retryAfterSeconds });
  if (uploads >= MEDIA_LIMITS.uploadsAtOncePerProcess) {
    throw new Refusal("uploads_busy", { retryAfterSeconds });
  }
  senders.set(userId, sender);
  sender.uploads++;
  uploads++;
  try {
    return await receive((work) => sender.ownTurn(() => processTurn(work)));
  } finally {
    uploads--;
    if (--sender.uploads === 0) senders.delete(userId);
  }
}
