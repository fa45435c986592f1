import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { cacheStorage } from "./cacheStorage";
import { userStore } from "../account/session";

const persister = experimental_createQueryPersister({
  prefix: "yearbook.cache",
  maxAge: Infinity,
  refetchOnRestore: "always",
  storage: {
    ...cacheStorage,
    // A reply that arrives after signing out must not be written.
    setItem(key, value) {
      const user = userStore.get();
      return user && key.includes(user.id) ? cacheStorage.setItem(key, value) : undefined;
    },
  },
});

/** Calls are always tried, because `call` fails at once when offline and says so. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: 2000,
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

/** What every settled write calls. Resolves once the screens show what the server has now. */
export const refreshAfterWrite = () => queryClient.invalidateQueries();
