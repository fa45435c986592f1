export const CONNECTION_LIMITS = {
  /** For a whole request to arrive: enough for the largest upload on a weak signal. */
  requestSeconds: 900,
  /** For a request's headers to arrive. */
  headerSeconds: 30,
  /** A connection on which nothing moves for this long is closed. */
  silenceSeconds: 120,
  /** Large replies that wait to be read. Past it, the address with the most loses a connection. */
  unreadReplyBytes: 128 * 2 ** 20,
  /** Reads of all a class's orders, being served or waiting. One more gets 429. */
  longReadsPerClass: 100,
  /** How long a stopping server waits for the requests in hand. */
  shutdownSeconds: 25,
} as const;
