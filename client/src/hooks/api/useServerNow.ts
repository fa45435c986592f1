import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useReducer } from "react";
import { clockOffsetStore, serverNow } from "../../services/api/serverClock";
import { useStore } from "../device/useStore";

export { serverNow };

/** The server's time in milliseconds. The component renders again every `tickMs` while it is in view. */
export function useServerNow(tickMs = 1000): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useStore(clockOffsetStore);
  useFocusEffect(
    useCallback(() => {
      tick();
      const timer = setInterval(tick, tickMs);
      return () => clearInterval(timer);
    }, [tickMs]),
  );
  return serverNow();
}
