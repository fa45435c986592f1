import { NavigationContext } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { Endpoint, OutputOf } from "@yearbook/common/endpoints/endpoint";
import { useCallback, useContext, useEffect, useRef } from "react";
import { isOffline } from "../../services/api/apiError";
import type { AnyArgs, CallArgs } from "../../services/api/callArgs";
import { afterPaint } from "../../services/device/afterPaint";
import { queryClient, refreshAfterWrite } from "../../services/storage/queryClient";
import { ReplyCache } from "../../services/storage/replyCache";
import { sendNow, type Label } from "../../services/writes/writes";
import { watchOpenOverlays } from "../prompts/openOverlays";
import { showToast } from "../prompts/toast";
import { useErrorText } from "./useErrorText";
import { useOnReconnect } from "./useIsOnline";

type Args<E extends Endpoint> = CallArgs<E> & Label;

interface Options<E extends Endpoint> {
  /** Shows the change before the server has replied. It is taken back on failure. */
  optimistic?: (cache: ReplyCache, args: CallArgs<E>) => void;
  onSuccess?: (reply: OutputOf<E>, cache: ReplyCache, args: CallArgs<E>) => unknown;
  /** Sends one call to this path at a time, so that the last of several quick taps wins. */
  inOrder?: boolean;
}

/** Tells whether the person would see what this component shows. */
function useIsInView() {
  const navigation = useContext(NavigationContext);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return useCallback(() => isMounted.current && navigation?.isFocused() !== false, [navigation]);
}

/**
 * Writes to an endpoint, and stays pending until the outcome is known. In a form use `mutateAsync`,
 * whose failure the form shows; from a button use `run`, which shows a failure as a toast and
 * resolves to whether it worked. Once the screen is left, a failure becomes a lasting notice.
 */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const errorText = useErrorText();
  const isInView = useIsInView();
  const mutationKey = [endpoint.path];

  const { mutateAsync, isPending, error, variables, data, reset } = useMutation({
    mutationKey,
    mutationFn(args: Args<E>) {
      // A form in a sheet goes with the sheet, while the screen that writes for it stays.
      const isSheetOpen = watchOpenOverlays();
      const isWatching = () => isInView() && isSheetOpen();
      return sendNow(endpoint, args as AnyArgs, isWatching) as Promise<OutputOf<E>>;
    },
    scope: options.inOrder ? { id: endpoint.path } : undefined,
    onMutate(args) {
      const cache = new ReplyCache();
      options.optimistic?.(cache, args);
      return cache;
    },
    onError: (_error, _args, cache) => cache?.undo(),
    onSuccess: (reply, args) => options.onSuccess?.(reply, new ReplyCache(), args),
    // The outcome is painted first, and a screen that the write closes is not fetched again.
    onSettled: () =>
      afterPaint(() => {
        // Fetching between quick taps would briefly take the later ones back.
        const moreFollow = options.optimistic && queryClient.isMutating({ mutationKey }) > 0;
        if (!moreFollow) void refreshAfterWrite();
      }),
  });
  useOnReconnect(() => isOffline(error) && reset());

  const run = useCallback(
    (args: Args<E>) =>
      mutateAsync(args).then(
        () => true,
        (failure: unknown) => {
          if (isInView()) showToast(errorText(failure), "warn");
          return false;
        },
      ),
    [mutateAsync, errorText, isInView],
  );

  return { run, mutateAsync, isPending, error, variables, data, reset };
}
