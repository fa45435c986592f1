import { createStore } from "../../services/storage/store";
import { useStore } from "../device/useStore";

/** Two taps on one spot within this time were meant for the same thing. */
const DOUBLE_TAP_MS = 600;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;
const shieldedTap = createStore<Tap | undefined>(undefined);

export const noteTap = (x: number, y: number) => void (lastTap = { x, y, at: Date.now() });

/** For a control that people do tap several times in a row, such as Back. */
export const allowSecondTap = () => void (lastTap = undefined);

/** Call it when something else comes to lie under the finger: a second tap there does nothing. */
export function ignoreSecondTap() {
  const tap = lastTap;
  const leftMs = tap ? tap.at + DOUBLE_TAP_MS - Date.now() : 0;
  if (leftMs <= 0 || leftMs > DOUBLE_TAP_MS) return;
  shieldedTap.set(tap);
  setTimeout(() => shieldedTap.get() === tap && shieldedTap.set(undefined), leftMs);
}

export const useShieldedTap = () => useStore(shieldedTap);
