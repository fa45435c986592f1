interface Written {
  text: string;
  createdAt: string;
}

/** The app's idea of the server's time may run this far ahead. */
const CLOCK_SLACK_MS = 2000;

/**
 * The queued writes that a list does not show yet. One whose reply was lost is still queued while
 * the server already lists it, and would appear twice. Each listed entry stands for one write.
 */
export function unlisted<Write extends { createdAt: string }>(
  queued: readonly Write[],
  textOf: (write: Write) => string,
  ownListed: readonly Written[],
): Write[] {
  const unmatched = new Set(ownListed);
  return queued.filter((write) => {
    const earliest = Date.parse(write.createdAt) - CLOCK_SLACK_MS;
    const twin = [...unmatched].find(
      ({ text, createdAt }) => text === textOf(write) && Date.parse(createdAt) >= earliest,
    );
    return !(twin && unmatched.delete(twin));
  });
}
