import { useEffect, useState } from "react";
import { queryClient } from "../services/storage/queryClient";

const PAUSE_MS = 200;

/** How many tabs to draw before they are tapped: one more at each pause in which nothing loads. */
export function useTabsAhead(tabs: number) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= tabs) return;
    const timer = setInterval(() => queryClient.isFetching() || setCount(count + 1), PAUSE_MS);
    return () => clearInterval(timer);
  }, [count, tabs]);
  return count;
}
