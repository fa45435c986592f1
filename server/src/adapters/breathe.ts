import { setTimeout as sleep } from "node:timers/promises";

const SLICE_MS = 10;
/**
 * Node accepts one new connection in each turn of its event loop. So after a long turn, long work
 * rests for a moment, and the connections that have piled up get in.
 */
const REST = { afterMs: 40, forMs: 10 };

let sliceStart: number | undefined;
let restEnd = 0;

function endTurn(start: number): void {
  const now = performance.now();
  if (now - start > REST.afterMs) restEnd = now + REST.forMs;
  sliceStart = undefined;
}

function isSliceSpent(): boolean {
  const now = performance.now();
  if (now < restEnd) return true;
  if (sliceStart === undefined) setImmediate(endTurn, (sliceStart = now));
  return now - sliceStart > SLICE_MS;
}

/**
 * Call it before a piece of long work. Once this turn of the event loop has had its slice, the piece
 * waits for the next, so that writes get through between pieces however many are waiting.
 */
export async function breathe(): Promise<void> {
  // After a timer the loop reads its sockets and commits, before it comes to the next piece.
  while (isSliceSpent()) await sleep(0);
}

/** Between two steps that write. Without it, a waiting write would share its commit with the next. */
export const PAUSE_BETWEEN_STEPS_MS = 3;
