export const GENERAL_LIMITS = {
  jsonBodyBytes: 256 * 1024,
  idempotencyKeyLength: 200,
  /** How long a repeated request gets its first answer. */
  idempotencyKeyDays: 30,
} as const;
