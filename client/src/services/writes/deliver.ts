import { settleRequest } from "@yearbook/common/endpoints/requests";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { userStore } from "../account/session";
import { ApiError, isRefusal, isUnconfirmed } from "../api/apiError";
import { call, requireConnection, send } from "../api/http";
import { sendFile } from "../files/upload";
import { createStore } from "../storage/store";
import { keptFile } from "./keptFiles";
import type { Write } from "./write";
import { changeWrite } from "./writeStore";

/** The share of each write's file that has been sent. */
export const progressStore = createStore<Record<string, number>>({});

let sleepers: (() => void)[] = [];

/** Lets every question that could not be put be put again. */
export function askAgain() {
  const woken = sleepers;
  sleepers = [];
  woken.forEach((wake) => wake());
}

/** Asks until the server replies, and only ever in the name of the write's author. */
async function untilReplied<Reply>({ userId }: Write, ask: () => Promise<Reply>) {
  for (;;) {
    try {
      if (userStore.get()?.id === userId) return await ask();
    } catch (error) {
      if (!isPassing(error)) throw error;
    }
    await new Promise<void>((wake) => sleepers.push(wake));
  }
}

/** No reply, an expired token, too many requests, or trouble on the server. */
export function isPassing(error: unknown) {
  if (!isRefusal(error)) return error instanceof ApiError;
  const { status } = error.refusal;
  return status === 401 || status === 429 || status >= 500;
}

/** Sends it once, under its key. */
export async function request(write: Write): Promise<unknown> {
  const { id, args, file } = write;
  // The server would keep a trace of a vote beside the voter.
  const idempotencyKey = write.secret ? undefined : write.key;
  if (!file) return send(write, args, { idempotencyKey });
  const onProgress = (share: number) => progressStore.set({ ...progressStore.get(), [id]: share });
  onProgress(0);
  return sendFile(write, await keptFile(id, file), args, { idempotencyKey, onProgress });
}

/** Whether it took effect. After a no, the server refuses any copy that is still under way. */
export const hasArrived = (write: Write) =>
  untilReplied(
    write,
    async () => (await call(settleRequest, { body: { key: write.key } })).arrived,
  );

/** The reply to a write that has arrived, which the server gives again for its key. */
const repeatReply = (write: Write) =>
  untilReplied(write, () => request(write)).catch(() => {
    throw new Refusal("already_done");
  });

/** Resolves if a write that got no reply was saved, and rejects if it was not. */
export async function settle(
  write: Write,
  needsReply: boolean,
  cause: unknown = new ApiError("lost", false),
) {
  await changeWrite(write.id, { status: "unconfirmed" });
  if (!(await hasArrived(write))) throw cause;
  return needsReply ? repeatReply(write) : undefined;
}

/** Sends a write that must not be repeated unasked, and stays with it until its outcome is sure. */
export async function deliverOnce(write: Write, needsReply: boolean): Promise<unknown> {
  await requireConnection();
  try {
    return await request(write);
  } catch (error) {
    // A server that fails unexpectedly may have done so after its commit.
    const isCrash = isRefusal(error) && error.refusal.status === 500;
    if (write.secret || !(isUnconfirmed(error) || isCrash)) throw error;
    return settle(write, needsReply, isCrash ? error : undefined);
  }
}
