import { setTimeout as sleep } from "node:timers/promises";

const SLICE_MS = 10;
let sliceStart: number | undefined;

function isSliceSpent(): boolean {
  if (sliceStart === undefined) {
    sliceStart = performance.now();
    setImmediate(() => (sliceStart = undefined));
  }
  return performance.now() - sliceStart > SLICE_MS;
}

/**
 * Call it before a piece of long work. Once this turn of the event loop has had its slice, the piece
 * waits for the next, so that writes get through between pieces however many are waiting.
 */
export async function breathe(): Promise<void> {
  // After a timer the loop reads its sockets and commits, before it comes to the next piece.
  while (isSliceSpent()) await sleep(0);
}
