import { useState } from "react";

const SLOW_AFTER_MS = 4000;

/**
 * Offers `retry` once a call has become slow. The first try keeps running, since it may already
 * have used up a one-time code: the first success counts, and a failure only when all have failed.
 */
export function useSlowCall() {
  const [retry, setRetry] = useState<() => void>();

  function watch<Reply>(attempt: () => Promise<Reply>): Promise<Reply> {
    let timer: ReturnType<typeof setTimeout>;
    let running = 0;
    return new Promise<Reply>((resolve, reject) => {
      function start() {
        running++;
        setRetry(undefined);
        timer = setTimeout(() => setRetry(() => start), SLOW_AFTER_MS);
        attempt().then(resolve, (error: unknown) => --running === 0 && reject(error));
      }
      start();
    }).finally(() => {
      clearTimeout(timer);
      setRetry(undefined);
    });
  }

  return { watch, retry };
}
