import { useMutation } from "@tanstack/react-query";
import type { Endpoint, OutputOf } from "@yearbook/common/endpoints/endpoint";
import { useCallback, useRef } from "react";
import { showToast } from "../prompts/toast";
import { isRefusal } from "../../services/api/apiError";
import type { CallArgs } from "../../services/api/callArgs";
import { call, type CallOptions } from "../../services/api/http";
import { newKey } from "../../services/api/newKey";
import { queryClient, refreshAfterWrite } from "../../services/storage/queryClient";
import { ReplyCache } from "../../services/storage/replyCache";
import { useErrorText } from "./useErrorText";

type Args<E extends Endpoint> = CallArgs<E> & CallOptions;

interface Options<E extends Endpoint> {
  /** Shows the change before the server has answered. It is taken back on failure. */
  optimistic?: (cache: ReplyCache, args: CallArgs<E>) => void;
  onSuccess?: (reply: OutputOf<E>, cache: ReplyCache, args: CallArgs<E>) => unknown;
  /** Sends one call to this path at a time, so that the last of several quick taps wins. */
  inOrder?: boolean;
}

/**
 * Writes to an endpoint. In a form use `mutateAsync`, whose failure the form shows; from a button
 * use `run`, which shows a failure as a toast and resolves to whether it worked.
 */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const errorText = useErrorText();
  const mutationKey = [endpoint.path];
  // A POST keeps its key until the server answers, so a double tap or a retry saves once.
  const unanswered = useRef(new Map<string, string>());

  async function mutationFn(args: Args<E>) {
    if (endpoint.method !== "POST" || endpoint.access === "public") return call(endpoint, args);
    const request = JSON.stringify(args);
    const idempotencyKey = unanswered.current.get(request) ?? newKey();
    unanswered.current.set(request, idempotencyKey);
    try {
      const reply = await call<E>(endpoint, { idempotencyKey, ...args });
      unanswered.current.delete(request);
      return reply;
    } catch (error) {
      if (isRefusal(error) && error.refusal.status < 500) unanswered.current.delete(request);
      throw error;
    }
  }

  const { mutateAsync, isPending, error, variables, data, reset } = useMutation({
    mutationKey,
    mutationFn,
    scope: options.inOrder ? { id: endpoint.path } : undefined,
    onMutate(args) {
      const cache = new ReplyCache();
      options.optimistic?.(cache, args);
      return cache;
    },
    onError: (_error, _args, cache) => cache?.undo(),
    onSuccess: (reply, args) => options.onSuccess?.(reply, new ReplyCache(), args),
    onSettled() {
      // Fetching between quick taps would briefly take the later ones back.
      const moreFollow = options.optimistic && queryClient.isMutating({ mutationKey }) > 1;
      if (!moreFollow) void refreshAfterWrite();
    },
  });

  const run = useCallback(
    (args: Args<E>) =>
      mutateAsync(args).then(
        () => true,
        (failure: unknown) => {
          showToast(errorText(failure), "warn");
          return false;
        },
      ),
    [mutateAsync, errorText],
  );

  return { run, mutateAsync, isPending, error, variables, data, reset };
}
