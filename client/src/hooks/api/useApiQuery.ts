import { NavigationContext } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from "@tanstack/react-query";
import type { Endpoint, OutputOf, Sent } from "@yearbook/common/endpoints/endpoint";
import { useContext, useEffect, useEffectEvent } from "react";
import type { AnyArgs, CallArgs } from "../../services/api/callArgs";
import { send } from "../../services/api/http";
import { queryClient } from "../../services/storage/queryClient";
import { queryKeyOf } from "../../services/storage/replyCache";
import { useSession } from "../account/useSession";

interface Options {
  enabled?: boolean;
  staleTime?: number;
  /** Shows the last reply while one for changed arguments loads. */
  keepPrevious?: boolean;
  /** False keeps the reply off the device. */
  persist?: boolean;
}

interface WholeOptions<Reply, Data> extends Options {
  select?: (reply: Reply) => Data;
  /** Fetches again after this long, while the screen is on top. */
  pollMs?: number | ((reply: Reply | undefined) => number | false);
}

function useSharedOptions(
  endpoint: Endpoint,
  args: AnyArgs,
  shape: "whole" | "pages",
  { keepPrevious, persist = true }: Options,
  isPolled = false,
) {
  // The key names the user and class, so it has to follow them.
  useSession();
  const queryKey = queryKeyOf(endpoint, args, shape);

  // Screens stay mounted under the one on top, so coming back mounts nothing.
  const navigation = useContext(NavigationContext);
  const refresh = useEffectEvent(() => {
    // A fetch is also what starts the polling again.
    const filters = {
      queryKey,
      exact: true,
      type: "active",
      ...(!isPolled && { stale: true }),
    } as const;
    void queryClient.refetchQueries(filters, { cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener("focus", () => refresh()), [navigation]);

  const shared = {
    queryKey: queryKey as QueryKey,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(!persist && { persister: undefined }),
  };
  return [shared, queryKey[queryKey.length - 1] as AnyArgs] as const;
}

/** Reads an endpoint: from the device first, then from the server, and again on each return. */
export function useApiQuery<E extends Endpoint, Data = OutputOf<E>>(
  endpoint: E,
  args: CallArgs<E>,
  { pollMs, ...options }: WholeOptions<OutputOf<E>, Data> = {},
) {
  const [shared, filled] = useSharedOptions(endpoint, args as AnyArgs, "whole", options, !!pollMs);
  const navigation = useContext(NavigationContext);
  return useQuery<OutputOf<E>, Error, Data>({
    ...options,
    ...shared,
    // Asked, not followed with `useIsFocused`, which would redraw a screen as another covers it.
    refetchInterval: ({ state }) =>
      navigation?.isFocused() !== false &&
      (typeof pollMs === "function" ? pollMs(state.data) : pollMs),
    queryFn: ({ signal }) => send(endpoint, filled, { signal }) as Promise<OutputOf<E>>,
  });
}

/** Reads a paged endpoint. `nextQuery` gives the query fields of the page after, if there is one. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  args: CallArgs<E>,
  nextQuery: (lastPage: OutputOf<E>) => Partial<Sent<E, "query">> | null | undefined,
  options: Options = {},
) {
  const [shared, filled] = useSharedOptions(endpoint, args as AnyArgs, "pages", options);
  return useInfiniteQuery<OutputOf<E>, Error, InfiniteData<OutputOf<E>>, QueryKey, object>({
    ...options,
    ...shared,
    initialPageParam: {},
    getNextPageParam: (lastPage) => nextQuery(lastPage),
    queryFn({ signal, pageParam }) {
      const page = { ...filled, query: { ...filled.query, ...pageParam } };
      return send(endpoint, page, { signal }) as Promise<OutputOf<E>>;
    },
  });
}
