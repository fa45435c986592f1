const PAUSE_MS = 2000;

/** Prints how far a step has come, now and then and at its end. Whole lines also suit a log. */
export function progressOf(what: string) {
  let shown = { at: Date.now(), done: -1 };
  return (done: number, total: number): void => {
    if (done === shown.done || (done < total && Date.now() - shown.at < PAUSE_MS)) return;
    shown = { at: Date.now(), done };
    console.log(`${what}: ${done} of ${total}`);
  };
}
