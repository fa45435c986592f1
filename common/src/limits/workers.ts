export const WORKER_LIMITS = {
  /** PDFs, workbooks and print files are made in these. A class uses one at a time. */
  threads: 2,
  /** Being served or waiting. One more gets 429. */
  requestsPerClass: 6,
  /** Being served or waiting. One more gets 429. */
  requestsPerProcess: 60,
  threadHeapBytes: 256 * 1024 * 1024,
  taskSeconds: 120,
} as const;
