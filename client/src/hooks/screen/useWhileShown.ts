import { useEffect, useRef } from "react";

/**
 * The callback, but doing nothing once the caller is gone. A sheet closes through it after a save,
 * so that a late reply does not close the sheet that was opened next.
 */
export function useWhileShown(callback: () => void) {
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);
  return () => {
    if (isShown.current) callback();
  };
}
