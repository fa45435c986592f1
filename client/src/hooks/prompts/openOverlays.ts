import { useEffect, useId } from "react";
import { createStore } from "../../services/storage/store";
import { useStore } from "../device/useStore";

/** Their ids, from the lowest to the one in front. */
const openOverlays = createStore<string[]>([]);

/** Gives a check of whether the overlays that are open now still are. */
export function watchOpenOverlays() {
  const open = openOverlays.get();
  return () => open.every((id) => openOverlays.get().includes(id));
}

export const useFrontOverlay = () => useStore(openOverlays).at(-1);

/** Counts the caller as open, and gives its id. */
export function useOpenOverlay() {
  const id = useId();
  useEffect(() => {
    openOverlays.set([...openOverlays.get(), id]);
    return () => openOverlays.set(openOverlays.get().filter((other) => other !== id));
  }, [id]);
  return id;
}
