export const ACCOUNT_LIMITS = {
  emailLength: 254,
  nameLength: 60,
  schoolLength: 120,
  classLabelLength: 60,
  classesPerPerson: 20,
  membersPerClass: 2000,
  codeMinutes: 10,
  codeTries: 5,
  /** Unused codes per address, and per network address, within `codeMinutes`. */
  codesPerAddress: 5,
  codesPerNetwork: 1000,
  /** Bounds guessing across codes: about a 1 % chance of a hit in a year of trying. */
  wrongCodesPerAddressPerDay: 30,
} as const;
