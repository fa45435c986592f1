import { createSavedStore } from "../storage/store";

/** Smaller differences come from the network, and would make a countdown stutter. */
const JITTER_MS = 750;

export const clockOffsetStore = createSavedStore("clockOffset", 0);

export const serverNow = (): number => Date.now() + clockOffsetStore.get();

export function noteServerTime(instant: string) {
  const offset = Date.parse(instant) - Date.now();
  if (Math.abs(offset - clockOffsetStore.get()) > JITTER_MS) void clockOffsetStore.save(offset);
}
