import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { useMemo } from "react";
import { ApiError } from "../../services/api/apiError";
import { withClass, type AnyArgs, type CallArgs } from "../../services/api/callArgs";
import {
  discardWrites,
  queueWrite,
  retryWrite,
  writeQueueStore,
  type QueuedWrite,
} from "../../services/storage/writeQueue";
import { useCurrentClass, useMe } from "../account/useSession";
import { useStore } from "../device/useStore";

export interface PendingWrite<E extends Endpoint> extends Pick<
  QueuedWrite,
  "id" | "createdAt" | "status"
> {
  args: CallArgs<E>;
  /** Why the server refused it, for `useErrorText`. */
  error?: ApiError;
}

interface Options<E extends Endpoint> {
  /** An unsent write with the same key is replaced, even one to another endpoint. */
  key?: (args: CallArgs<E>) => string;
  /** Joins the replaced write with the new one. Without it the new one wins. */
  merge?: (older: CallArgs<E>, newer: CallArgs<E>) => CallArgs<E>;
}

const discard = (id: string) => discardWrites((write) => write.id === id);

/** Writes that also work offline. `pending` lists this endpoint's in this class, oldest first. */
export function useWriteQueue<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const { method, path } = endpoint;
  const userId = useMe().id;
  const classId = useCurrentClass().id;
  const queue = useStore(writeQueueStore);

  const pending = useMemo(
    () =>
      queue
        .filter(
          (write) => write.classId === classId && write.path === path && write.method === method,
        )
        .map(({ id, createdAt, status, args, refusal }): PendingWrite<E> => ({
          id,
          createdAt,
          status,
          args: args as CallArgs<E>,
          error: refusal && new ApiError("refusal", false, refusal),
        })),
    [queue, classId, method, path],
  );

  const enqueue = (args: CallArgs<E>) =>
    queueWrite(
      {
        method,
        path,
        userId,
        classId,
        args: withClass(endpoint, args as AnyArgs, classId),
        key: options.key?.(args),
      },
      options.merge as Parameters<typeof queueWrite>[1],
    );

  return { enqueue, pending, retry: retryWrite, discard };
}
