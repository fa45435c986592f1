export const BACK_PRINT_LIMITS = {
  /** Names without an account, in one round. */
  addedNames: 2000,
  /** For a name that an organiser adds or corrects. */
  nameLength: 80,
  /** Characters of a pasted list. */
  pastedLength: 100_000,
  /** Rows of a pasted list, empty ones aside. */
  pastedRows: 4000,
  /** The box of changes gives old and new for this many names. Past it, it says only that they changed. */
  changesSpelledOut: 40,
  /** Notices to one person that their name was corrected or struck. */
  noticesPerHour: 10,
} as const;
