import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { digest } from "../adapters/secrets";
import { found, type MemberContext } from "../controllers/call";
import { answerFor, insertAnswer } from "../models/answers";
import { lock } from "../models/database/database";

/** Runs `answer` for the first request with this key, and repeats its reply for later ones. */
export async function answerOnce(
  { db, userId, classId, now }: MemberContext,
  key: string,
  request: unknown,
  answer: () => Promise<string>,
): Promise<string> {
  if (key.length > GENERAL_LIMITS.idempotencyKeyLength) {
    const cause = `Idempotency-Key: at most ${GENERAL_LIMITS.idempotencyKeyLength} characters`;
    throw new Refusal("invalid_input", { cause });
  }
  await lock(db, `answer ${userId} ${key}`);
  const requestHash = digest(JSON.stringify(request));
  const [first] = await answerFor(db, { userId, key });
  if (first && first.requestHash !== requestHash) throw new Refusal("idempotency_key_reused");
  if (first) return found(first.reply);
  const reply = await answer();
  await insertAnswer(db, { userId, key, classId, requestHash, reply, createdAt: now });
  return reply;
}
