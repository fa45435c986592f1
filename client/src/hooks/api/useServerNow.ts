import { useEffect, useReducer } from "react";
import { clockOffsetStore, serverNow } from "../../services/api/serverClock";
import { useStore } from "../device/useStore";

export { serverNow };

/** The server's time in milliseconds. The component renders again every `tickMs`. */
export function useServerNow(tickMs = 1000): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useStore(clockOffsetStore);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return serverNow();
}
