import { setTimeout as sleep } from "node:timers/promises";
import { deserialize, serialize } from "node:v8";
import { WORKER_LIMITS } from "@yearbook/common/limits/workers";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { MINUTE } from "@yearbook/common/rules/durations";
import { Piscina } from "piscina";
import { takingTurns } from "../adapters/turns";
import type { TaskOutcome } from "./runTask";
import type { Task, TaskName } from "./tasks";

export type RunTask = <Name extends TaskName>(
  name: Name,
  ...args: Parameters<Task<Name>>
) => Promise<Awaited<ReturnType<Task<Name>>>>;

const newPool = () =>
  new Piscina<Uint8Array, Uint8Array>({
    filename: new URL("./poolThread.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: WORKER_LIMITS.threads,
    // An idle thread gives its fonts and its heap back, but not between two looks at a motto.
    idleTimeout: 10 * MINUTE,
    closeTimeout: WORKER_LIMITS.taskSeconds * 1000,
    resourceLimits: {
      maxOldGenerationSizeMb: WORKER_LIMITS.threadHeapBytes / 2 ** 20,
      maxYoungGenerationSizeMb: 16,
    },
  });

let pool = newPool();

/** A thread keeps the memory that a large job took, and starting anew costs little beside such a job. */
const LARGE_JOB_MS = 4000;

async function runJob<Result>(work: (run: RunTask) => Promise<Result>): Promise<Result> {
  const start = performance.now();
  try {
    return await work(run);
  } finally {
    if (performance.now() - start > LARGE_JOB_MS) {
      // piscina cannot end a single thread. Another class's task finishes first.
      void Promise.allSettled([pool.close()]);
      pool = newPool();
    }
  }
}

const busy = () => new Refusal("files_busy", { retryAfterSeconds: 10 });

const turns = takingTurns({
  running: { each: 1, all: WORKER_LIMITS.threads },
  admitted: { each: WORKER_LIMITS.requestsPerClass, all: WORKER_LIMITS.requestsPerProcess },
  refusal: busy,
});

const run: RunTask = async (name, ...args) => {
  // Reading a task's data and copying it both take a while, so other requests come in between.
  await sleep(0);
  const signal = AbortSignal.timeout(WORKER_LIMITS.taskSeconds * 1000);
  const message = await pool
    .run(serialize([name, args]), { signal })
    .catch((error: NodeJS.ErrnoException) => {
      const isTooMuch = signal.aborted || error.code === "ERR_WORKER_OUT_OF_MEMORY";
      throw isTooMuch ? new Refusal("file_too_demanding") : error;
    });
  const { result, refusal } = deserialize(message) as TaskOutcome;
  if (refusal) throw new Refusal(refusal.code, refusal.details);
  return result as never;
};

/**
 * Waits for a worker thread, or refuses at once if too many wait. `owner`, as a rule a class, holds
 * one thread at most. Read a task's data inside `work`, so that waiting requests hold none.
 */
export const withWorker = <Result>(owner: string, work: (run: RunTask) => Promise<Result>) =>
  turns(owner, (inTurn) => inTurn(() => runJob(work)));
