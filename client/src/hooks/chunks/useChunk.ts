import { useEffect, useState } from "react";
import { recoverChunks } from "../../services/chunks/chunks";
import { useIsOnline } from "../api/useIsOnline";

const loaded = new WeakMap<() => unknown, unknown>();

/** The module behind an `import()`. A failed download is tried again on reconnecting. */
export function useChunk<Chunk>(load: () => Promise<Chunk>) {
  const [chunk, setChunk] = useState(loaded.get(load) as Chunk | undefined);
  const [error, setError] = useState<unknown>();
  const [attempt, setAttempt] = useState(0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (chunk) return;
    setError(undefined);
    load().then(
      (arrived) => {
        loaded.set(load, arrived);
        setChunk(arrived);
      },
      async (failure: unknown) => {
        await Promise.allSettled([recoverChunks(attempt > 0)]);
        setError(failure);
      },
    );
  }, [load, chunk, attempt, isOnline]);

  return { chunk, error, isOnline, retry: () => setAttempt(attempt + 1) };
}

const AHEAD_PAUSE_MS = 300;

/** Loads chunks one by one after the screen in hand. `useChunk` meets a failure again, and shows it. */
export function useChunksAhead(loads: readonly (() => Promise<unknown>)[]) {
  useEffect(() => {
    async function loadAll() {
      for (const load of loads) loaded.set(load, await load());
    }
    const timer = setTimeout(() => void Promise.allSettled([loadAll()]), AHEAD_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [loads]);
}
