import { setTimeout as sleep } from "node:timers/promises";
import { HOUR } from "@yearbook/common/rules/durations";
import { PAUSE_BETWEEN_STEPS_MS } from "../adapters/breathe";
import type { Services } from "../controllers/call";
import { resumeDeletion } from "../controllers/deletions/inSteps";
import { isCode } from "../models/outbox";
import { OUTBOX_KINDS } from "./deliveries";
import { OutboxQueue } from "./outbox";
import { fireDue } from "./timers";

interface Job {
  /** Does one batch and says whether there may be more. */
  step(): Promise<boolean>;
  pauseMs: number;
}

const PAUSE_AFTER_FAILURE = 2000;

async function cleanUp(services: Services): Promise<boolean> {
  for (const { onCleanUp } of services.hooks) {
    if (!onCleanUp) continue;
    const { database, clock } = services;
    if (await database.write((db) => onCleanUp({ services, db, now: clock() }))) return true;
  }
  return false;
}

/** Each kind has its own loop, so a broadcast or a dead gateway holds up no sign-in code. */
const jobsOf = (services: Services): Job[] => [
  { step: () => fireDue(services), pauseMs: 500 },
  { step: () => resumeDeletion(services), pauseMs: 5000 },
  ...OUTBOX_KINDS.map((kind) => {
    const queue = new OutboxQueue(services, kind);
    return { step: () => queue.step(), pauseMs: isCode(kind) ? 100 : 500 };
  }),
  { step: () => cleanUp(services), pauseMs: HOUR },
];

/** The function returned does everything that is due when it is called. */
export function dueJobsOf(services: Services): () => Promise<void> {
  const jobs = jobsOf(services);
  return async () => {
    for (const { step } of jobs) while (await step());
  };
}

/** Keeps doing what falls due. The function returned stops it, after the batches in hand. */
export function startJobs(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobsOf(services).map(async ({ step, pauseMs }) => {
    while (!signal.aborted) {
      const pause = await step().then(
        (more) => (more ? PAUSE_BETWEEN_STEPS_MS : pauseMs),
        (err: unknown) => {
          services.log.error({ err }, "background work failed and will be tried again");
          return PAUSE_AFTER_FAILURE;
        },
      );
      // Being stopped is the only way for the sleep to reject.
      await Promise.allSettled([sleep(pause, undefined, { signal })]);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
