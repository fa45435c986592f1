import { askForPush } from "../../services/push/push";
import { pushDeclinedStore, pushStateStore } from "../../services/push/pushState";
import { useStore } from "./useStore";

export function usePush() {
  return {
    state: useStore(pushStateStore),
    isDeclined: useStore(pushDeclinedStore),
    ask: askForPush,
    decline: () => pushDeclinedStore.save(true),
  };
}
