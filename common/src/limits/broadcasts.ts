export const BROADCAST_LIMITS = {
  subjectLength: 120,
  bodyLength: 5000,
  /** From midnight to midnight in the class's time zone. */
  perClassPerDay: 5,
  perPage: 20,
  pushTokenLength: 1024,
} as const;
