import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { isRefusal, type RefusalReply } from "../api/apiError";
import type { AnyArgs } from "../api/callArgs";
import { send } from "../api/http";
import { newKey } from "../api/newKey";
import { refreshAfterWrite } from "./queryClient";
import { serverNow } from "../api/serverClock";
import { userStore } from "../account/session";
import { createSavedStore } from "./store";

export interface QueuedWrite extends Pick<Endpoint, "method" | "path"> {
  /** Also its idempotency key, so that sending it again saves nothing twice. */
  id: string;
  userId: string;
  classId: string;
  args: AnyArgs;
  /** A later write with the same key takes this one's place. */
  key?: string;
  createdAt: string;
  /** `saved` lasts until the lists have been fetched again, so nothing blinks. */
  status: "waiting" | "saved" | "refused";
  refusal?: RefusalReply;
}

export const writeQueueStore = createSavedStore<QueuedWrite[]>("writeQueue", []);

let isSending = false;
let idInFlight: string | undefined;

export const discardWrites = (isUnwanted: (write: QueuedWrite) => boolean) =>
  writeQueueStore.save(writeQueueStore.get().filter((write) => !isUnwanted(write)));

const changeWrite = (id: string, change: Partial<QueuedWrite>) =>
  writeQueueStore.save(
    writeQueueStore.get().map((write) => (write.id === id ? { ...write, ...change } : write)),
  );

/** Resolves once the write is on the device. `merge` gets the arguments of the one it replaces. */
export async function queueWrite(
  write: Omit<QueuedWrite, "id" | "createdAt" | "status" | "refusal">,
  merge?: (older: AnyArgs, newer: AnyArgs) => AnyArgs,
) {
  const queue = writeQueueStore.get();
  const isReplaced = ({ id, key, classId, status }: QueuedWrite) =>
    key !== undefined &&
    key === write.key &&
    classId === write.classId &&
    status !== "saved" &&
    id !== idInFlight;
  const args = merge
    ? queue.filter(isReplaced).reduceRight((newer, older) => merge(older.args, newer), write.args)
    : write.args;
  const createdAt = new Date(serverNow()).toISOString();
  await writeQueueStore.save([
    ...queue.filter((older) => !isReplaced(older)),
    { ...write, args, id: newKey(), createdAt, status: "waiting" },
  ]);
  void sendQueuedWrites();
}

export async function retryWrite(id: string) {
  await changeWrite(id, { id: newKey(), status: "waiting", refusal: undefined });
  void sendQueuedWrites();
}

const nextWaiting = () =>
  writeQueueStore
    .get()
    .find(({ status, userId }) => status === "waiting" && userId === userStore.get()?.id);

const willPass = ({ status }: RefusalReply) => status === 401 || status === 429 || status >= 500;

/** False when the write has to wait, and with it all that follow. */
async function deliver(write: QueuedWrite): Promise<boolean> {
  idInFlight = write.id;
  try {
    const idempotencyKey = write.method === "POST" ? write.id : undefined;
    await send(write, write.args, { idempotencyKey });
    await changeWrite(write.id, { status: "saved" });
  } catch (error) {
    if (!isRefusal(error) || willPass(error.refusal)) return false;
    await changeWrite(write.id, { status: "refused", refusal: error.refusal });
  } finally {
    idInFlight = undefined;
  }
  return true;
}

/** Sends what is waiting, in order, until the queue is empty or the server out of reach. */
export async function sendQueuedWrites() {
  if (isSending) return;
  isSending = true;
  try {
    let write = nextWaiting();
    while (write && (await deliver(write))) write = nextWaiting();
  } finally {
    isSending = false;
  }
  const saved = writeQueueStore.get().filter(({ status }) => status === "saved");
  if (saved.length === 0) return;
  await refreshAfterWrite();
  const savedIds = new Set(saved.map((write) => write.id));
  await discardWrites((write) => savedIds.has(write.id));
}
