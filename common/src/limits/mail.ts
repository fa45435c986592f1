export const MAIL_LIMITS = {
  /** How long a notice is tried. A sign-in code is tried until it expires. */
  daysTried: 7,
  /** For a refusal that may or may not be about the recipient, such as a bare 550. */
  triesWhenUnclear: 6,
  /** The share of `MAIL_PER_HOUR` that notices leave to sign-in codes. */
  percentKeptForCodes: 20,
  /** The share of `MAIL_PER_HOUR` that is left to codes for existing accounts. */
  percentKeptForAccounts: 10,
} as const;
