import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, notifyManager, type Query } from "@tanstack/react-query";
import { isRefusal } from "../api/apiError";
import { cacheStorage } from "./cacheStorage";
import { userStore } from "../account/session";

export type ScreenMeta = { isFocused: () => boolean };

const ON_DEVICE = {
  prefix: "yearbook.cache",
  maxAge: Infinity,
  storage: {
    ...cacheStorage,
    // A reply that arrives after signing out must not be written.
    setItem(key: string, value: string) {
      const user = userStore.get();
      return user && key.includes(user.id) ? cacheStorage.setItem(key, value) : undefined;
    },
  },
};

const persister = experimental_createQueryPersister({ ...ON_DEVICE, refetchOnRestore: "always" });

/** For a reply whose key names all that it depends on, so that the device's copy is always right. */
export const keptForGood = experimental_createQueryPersister({
  ...ON_DEVICE,
  refetchOnRestore: false,
}).persisterFn;

// Replies that arrive within one frame draw their screen once.
const news: (() => void)[] = [];
notifyManager.setScheduler((notify) => {
  news.push(notify);
  requestAnimationFrame(() => news.splice(0).forEach((tell) => tell()));
});

/** Calls are always tried, because `call` fails at once when offline and says so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      // `followChanges` marks what has changed, so opening a screen need not fetch everything again.
      staleTime: 30_000,
      persister: persister.persisterFn,
    },
    mutations: { networkMode: "always" },
  },
});

// The persister saves only what was fetched, not what a save has put into the cache.
queryClient.getQueryCache().subscribe((event) => {
  const isManual =
    event.type === "updated" && event.action.type === "success" && event.action.manual;
  if (isManual && event.query.options.persister) void persister.persistQuery(event.query);
});

/** Screens stay mounted under the one on top. They fetch what is stale when they come back. */
const isInSight = ({ observers }: Query) =>
  observers.some(({ options }) => (options.meta as ScreenMeta | undefined)?.isFocused() !== false);

const fetchInSight = (predicate: (query: Query) => boolean) =>
  queryClient.refetchQueries(
    { type: "active", predicate: (query) => predicate(query) && isInSight(query) },
    { cancelRefetch: false },
  );

async function refresh(query: Query) {
  // A fetch under way may predate the change. Cancelling it could starve a slow connection.
  if (query.state.fetchStatus === "fetching") await Promise.allSettled([query.promise]);
  query.invalidate();
  await fetchInSight((other) => other === query);
}

/** For every write, one's own or another's. Resolves once the screen has the server's state. */
export async function refreshAfterWrite() {
  await Promise.all(queryClient.getQueryCache().getAll().map(refresh));
}

/** What the server has refused would only be refused again. */
export const retryFailedReads = () =>
  fetchInSight(
    ({ state: { error } }) => !!error && !(isRefusal(error) && error.refusal.status < 500),
  );
