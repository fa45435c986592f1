export const REPORT_LIMITS = {
  noteLength: 500,
  /** Reports that nobody has dealt with yet, over all of a person's classes. */
  openPerPerson: 30,
  /** The oldest come first, and the rest follow as those are dealt with. */
  listedAtOnce: 50,
  /** One mail or push tells of all that a class reported in this time. */
  minutesUntilTold: 10,
} as const;
