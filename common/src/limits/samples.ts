export const SAMPLE_LIMITS = {
  addressLength: 300,
  noteLength: 300,
  /** Withdrawn requests count too, since each one mails the operator. */
  requestsPerClassPerDay: 10,
} as const;
