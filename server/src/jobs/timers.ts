import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { PAUSE_BETWEEN_STEPS_MS } from "../adapters/breathe";
import type { Services } from "../controllers/call";
import { lockClass } from "../models/classes";
import { clearTimer, dueTimers, setTimer, type Timer } from "../models/timers";

const BATCH = 20;

async function fire(services: Services, timer: Timer): Promise<void> {
  const { database, clock, hooks, log } = services;
  try {
    // Clearing and acting share a transaction: that makes it exactly once across processes.
    await database.write(async (db) => {
      const tells = hooks.map(({ timersTell }) => timersTell?.[timer.kind]).find(Boolean);
      await lockClass(db, timer.classId, tells);
      if (!(await clearTimer(db, timer))) return;
      for (const { timers } of hooks) {
        await timers?.[timer.kind]?.({ services, db, now: clock() }, timer);
      }
    });
  } catch (err) {
    log.error({ err, kind: timer.kind }, "a timer failed and will run again");
    await database.write(async (db) => {
      if (await clearTimer(db, timer))
        await setTimer(db, { ...timer, dueAt: later(clock(), MINUTE) });
    });
  }
}

/** Runs one batch of timers. Says whether any was due. */
export async function fireDue(services: Services): Promise<boolean> {
  const due = await dueTimers(services.database.read, services.clock(), BATCH);
  for (const timer of due) {
    await fire(services, timer);
    await sleep(PAUSE_BETWEEN_STEPS_MS);
  }
  return due.length > 0;
}
