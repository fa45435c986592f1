import { NavigationRouteContext, useRoute } from "@react-navigation/native";
import { useContext, useLayoutEffect, useSyncExternalStore, type ReactNode } from "react";
import { createStore } from "../../services/storage/store";

/** By route key. Not among the navigator's options, where each change redraws the whole stack. */
const actions = createStore<Record<string, ReactNode>>({});

/** Shows buttons at the right of this screen's header. */
export function useHeaderAction(action: ReactNode) {
  const key = useContext(NavigationRouteContext)?.key;
  useLayoutEffect(() => {
    if (!key || !action) return;
    actions.set({ ...actions.get(), [key]: action });
    return () => {
      const others = { ...actions.get() };
      delete others[key];
      actions.set(others);
    };
  }, [key, action]);
}

export function useShownHeaderAction() {
  const { key } = useRoute();
  return useSyncExternalStore(actions.subscribe, () => actions.get()[key]);
}
