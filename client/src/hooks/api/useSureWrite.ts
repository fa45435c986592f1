import { useRef, useState } from "react";
import { isRefusal, isUnconfirmed } from "../../services/api/apiError";
import { newKey } from "../../services/api/newKey";

type Write = (idempotencyKey: string) => Promise<unknown>;

interface Progress {
  isBusy: boolean;
  /** The write may have been saved. Until that is known, only `check` makes sense. */
  isUncertain: boolean;
  error?: unknown;
}

const IDLE: Progress = { isBusy: false, isUncertain: false };
const isVerdict = (error: unknown) => isRefusal(error) && error.refusal.status < 500;

/**
 * Runs a write whose outcome must not stay in doubt. With no reply it asks again under the same
 * key, which the server answers with the first outcome: once by itself, then on each `check`.
 */
export function useSureWrite() {
  const [progress, setProgress] = useState(IDLE);
  const latest = useRef<() => Promise<unknown>>(undefined);
  const isRunning = useRef(false);

  async function attempt(wasUncertain: boolean): Promise<void> {
    isRunning.current = true;
    setProgress({ isBusy: true, isUncertain: wasUncertain });
    try {
      await latest.current?.();
      setProgress(IDLE);
    } catch (error) {
      if (!wasUncertain && isUnconfirmed(error)) return attempt(true);
      setProgress({ isBusy: false, isUncertain: wasUncertain && !isVerdict(error), error });
    }
    isRunning.current = false;
  }

  return {
    ...progress,
    async start(write: Write) {
      if (isRunning.current) return;
      const key = newKey();
      latest.current = () => write(key);
      await attempt(false);
    },
    async check() {
      if (!isRunning.current) await attempt(true);
    },
  };
}

export type SureWrite = ReturnType<typeof useSureWrite>;
