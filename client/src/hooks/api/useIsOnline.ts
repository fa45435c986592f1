import { useEffect, useEffectEvent } from "react";
import { connectionStore } from "../../services/api/connection";
import { useStore } from "../device/useStore";

export const useIsOnline = () => useStore(connectionStore) === "online";

export function useOnReconnect(listener: () => unknown) {
  const onChange = useEffectEvent(() => connectionStore.get() === "online" && listener());
  useEffect(() => connectionStore.subscribe(() => void onChange()), []);
}
