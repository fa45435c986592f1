export const GENERAL_LIMITS = {
  jsonBodyBytes: 256 * 1024,
  idempotencyKeyLength: 200,
  /** How long a repeated request is recognised. */
  idempotencyKeyDays: 30,
  /** Past this, a person's oldest keys are forgotten early. */
  idempotencyKeysPerPerson: 10_000,
  /** On quotes, and again on ideas. */
  likesPerClass: 200_000,
} as const;
