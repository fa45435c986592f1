import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { currentClass, userStore } from "../account/session";
import { ApiError } from "../api/apiError";
import { withClass, type AnyArgs } from "../api/callArgs";
import { newKey } from "../api/newKey";
import { serverNow } from "../api/serverClock";
import type { PickedFile } from "../files/pickFiles";
import { requireSizeFor, type UploadEndpoint } from "../files/upload";
import { navigationRef } from "../links/navigationRef";
import { deliverOnce } from "./deliver";
import { keepFile } from "./keptFiles";
import { advance, afresh, handle, sendWrites } from "./sendWrites";
import { failureOf, isOnlyHere, isTo, type Write } from "./write";
import {
  changeWrite,
  discardWrite,
  discardWrites,
  findWrite,
  putWrite,
  writesStore,
} from "./writeStore";

export interface Label {
  /** Names the write in a notice. By default it is the title of the screen. */
  about?: string;
}

const screenTitle = () =>
  navigationRef.isReady()
    ? (navigationRef.getCurrentOptions() as { title?: string } | undefined)?.title
    : undefined;

function newWrite(endpoint: Endpoint, args: AnyArgs & Label, classId = currentClass()?.id): Write {
  const { method, path, secret } = endpoint;
  return {
    ...{ method, path, secret, classId },
    id: newKey(),
    key: newKey(),
    userId: userStore.get()?.id ?? "",
    args: withClass(endpoint, args, classId),
    about: args.about ?? screenTitle(),
    turn: (writesStore.get().at(-1)?.turn ?? 0) + 1,
    createdAt: new Date(serverNow()).toISOString(),
    status: "waiting",
  };
}

async function deliverNow(write: Write, needsReply: boolean, isWatching: () => boolean) {
  await putWrite({ ...write, status: "sending", sentAt: Date.now() });
  try {
    const reply = await deliverOnce(write, needsReply);
    await discardWrite(write.id);
    return reply;
  } catch (error) {
    if (isWatching()) await discardWrite(write.id);
    else await changeWrite(write.id, { status: "failed", failure: failureOf(error) });
    throw error;
  }
}

const outcomes = new Map<string, Promise<unknown>>();

/**
 * Sends at once, or fails at once when offline. It settles only when the outcome is known. A failure
 * that nobody `isWatching` for stays in the store, where a notice finds it.
 */
export function sendNow(endpoint: Endpoint, args: AnyArgs & Label, isWatching: () => boolean) {
  const write = newWrite(endpoint, args);
  const isSame = (other: Write) =>
    isTo(write)(other) && JSON.stringify(other.args) === JSON.stringify(write.args);
  void discardWrites((other) => other.status === "failed" && isSame(other));

  // Asking for the same thing again, while it may yet turn out to be saved, must not double it.
  const twin = writesStore.get().find((other) => other.status !== "saved" && isSame(other));
  if (twin && write.method === "POST") {
    return outcomes.get(twin.id) ?? Promise.reject(new ApiError("unconfirmed", false));
  }
  const outcome = handle(write, () => deliverNow(write, !!endpoint.output, isWatching));
  outcomes.set(write.id, outcome);
  return outcome.finally(() => outcomes.delete(write.id));
}

/** Sends when there is a connection, however late. Resolves once the write is on the device. */
export async function queueWrite(endpoint: Endpoint, args: AnyArgs & Label, classId?: string) {
  await putWrite({ ...newWrite(endpoint, args, classId), isQueued: true });
  void sendWrites();
}

export async function queueUpload(
  endpoint: UploadEndpoint,
  picked: PickedFile,
  args: AnyArgs,
  form?: string,
) {
  const { name, uri, size, mimeType } = picked;
  const write = { ...newWrite(endpoint, args), form, file: { name, uri, size, mimeType } };
  try {
    requireSizeFor(endpoint, picked);
  } catch (error) {
    return putWrite({ ...write, status: "failed", failure: failureOf(error) });
  }
  void keepFile(write.id, picked);
  await putWrite(write);
  void sendWrites();
}

/** Sends a failed write again. One that may not be sent late fails again when offline. */
export async function retryWrite(id: string) {
  const write = findWrite(id);
  if (write?.status !== "failed") return;
  if (write.isQueued || write.file) {
    await changeWrite(id, afresh());
    void sendWrites();
  } else await advance({ ...write, ...afresh() });
}

/** Discards a queued write, or has it send something else, unless it turns out to have arrived. */
export async function recallWrite(id: string, replacement?: AnyArgs) {
  const write = findWrite(id);
  if (!write || write.status === "saved") throw new ApiError("tooLate", false);
  if (!isOnlyHere(write)) await changeWrite(id, { status: "recalled", replacement });
  else if (replacement) await changeWrite(id, { ...afresh(), args: replacement });
  else await discardWrite(id);
  void sendWrites();
}
