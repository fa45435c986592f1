import { useEffect, useState } from "react";

const MOMENT_MS = 1000;

/** True once `condition` has held for a moment, so that what passes at once makes nothing flash. */
export function useLasts(condition: boolean) {
  const [lasts, setLasts] = useState(false);
  if (lasts && !condition) setLasts(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasts(true), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [condition]);
  return lasts && condition;
}
