import { useSyncExternalStore } from "react";
import type { Store } from "../../services/storage/store";

export const useStore = <Value>(store: Omit<Store<Value>, "set">): Value =>
  useSyncExternalStore(store.subscribe, store.get);
