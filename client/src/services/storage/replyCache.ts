import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Endpoint, OutputOf } from "@yearbook/common/endpoints/endpoint";
import { withClass, type AnyArgs, type CallArgs } from "../api/callArgs";
import { queryClient } from "./queryClient";
import { currentClass, userStore } from "../account/session";

type Shape = "whole" | "pages";

/** Every key names its user and class, which is how their entries are found and wiped. */
function scopeOf(endpoint: Endpoint) {
  const isOfClass = endpoint.access === "member" || endpoint.access === "organiser";
  return [endpoint.path, userStore.get()?.id ?? null, (isOfClass && currentClass()?.id) || null];
}

export const queryKeyOf = (endpoint: Endpoint, args: AnyArgs, shape: Shape = "whole") =>
  [...scopeOf(endpoint), shape, withClass(endpoint, args, currentClass()?.id)] as const;

/** Changes cached replies, and can take those changes back. */
export class ReplyCache {
  private readonly before: [QueryKey, unknown][] = [];

  /** Changes each cached reply (or page) of the endpoint, or those whose arguments match `only`. */
  update<E extends Endpoint>(
    endpoint: E,
    change: (reply: OutputOf<E>) => OutputOf<E>,
    only: Pick<AnyArgs, "params" | "query"> = {},
  ) {
    type Pages = InfiniteData<OutputOf<E>>;
    this.write<OutputOf<E>>([...scopeOf(endpoint), "whole", only], change);
    this.write<Pages>([...scopeOf(endpoint), "pages", only], (data) => ({
      ...data,
      pages: data.pages.map((page) => change(page)),
    }));
  }

  /** Stores a reply that another call has delivered. */
  set<E extends Endpoint>(endpoint: E, args: CallArgs<E>, reply: OutputOf<E>) {
    queryClient.setQueryData<unknown>(queryKeyOf(endpoint, args as AnyArgs), reply);
  }

  undo() {
    for (const [key, data] of this.before.reverse()) queryClient.setQueryData(key, data);
  }

  private write<Data>(prefix: QueryKey, change: (data: Data) => Data) {
    for (const [queryKey, data] of queryClient.getQueriesData<Data>({ queryKey: prefix })) {
      if (data === undefined) continue;
      // A fetch that is under way would bring the old state back.
      void queryClient.cancelQueries({ queryKey, exact: true });
      this.before.push([queryKey, data]);
      queryClient.setQueryData<unknown>(queryKey, change(data));
    }
  }
}
