/** Runs once the next frame is on screen. */
export const afterPaint = (work: () => unknown) =>
  void requestAnimationFrame(() => setTimeout(work, 0));
