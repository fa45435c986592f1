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
import { queryClient, type ScreenMeta } from "../../services/storage/queryClient";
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
}

function useSharedOptions(
  endpoint: Endpoint,
  args: AnyArgs,
  shape: "whole" | "pages",
  { keepPrevious, persist = true }: Options,
) {
  // The key names the user and class, so it has to follow them.
  useSession();
  const queryKey = queryKeyOf(endpoint, args, shape);

  // Screens stay mounted under the one on top, so coming back mounts nothing.
  const navigation = useContext(NavigationContext);
  const refresh = useEffectEvent(() => {
    const filters = { queryKey, exact: true, type: "active", stale: true } as const;
    void queryClient.refetchQueries(filters, { cancelRefetch: false });
  });
  useEffect(() => navigation?.addListener("focus", () => refresh()), [navigation]);

  const shared = {
    queryKey: queryKey as QueryKey,
    // A function, because the `useIsFocused` hook would redraw this screen whenever another covers it.
    meta: { isFocused: () => navigation?.isFocused() ?? true } satisfies ScreenMeta,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(!persist && { persister: undefined }),
  };
  return [shared, queryKey[queryKey.length - 1] as AnyArgs] as const;
}

/** Reads an endpoint: from the device first, then from the server, and again when it changes. */
export function useApiQuery<E extends Endpoint, Data = OutputOf<E>>(
  endpoint: E,
  args: CallArgs<E>,
  options: WholeOptions<OutputOf<E>, Data> = {},
) {
  const [shared, filled] = useSharedOptions(endpoint, args as AnyArgs, "whole", options);
  const query = useQuery<OutputOf<E>, Error, Data>({
    ...options,
    ...shared,
    queryFn: ({ signal }) => send(endpoint, filled, { signal }) as Promise<OutputOf<E>>,
  });
  // React Query redraws for the fields that were read, and for every field if none was.
  void query.data;
  return query;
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
