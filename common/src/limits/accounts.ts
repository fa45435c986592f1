export const ACCOUNT_LIMITS = {
  emailLength: 254,
  nameLength: 60,
  schoolLength: 120,
  classLabelLength: 60,
  classesPerPerson: 20,
  membersPerClass: 2000,
  /** With those who have left or were removed, and can still come back. */
  everJoinedPerClass: 2500,
  /** One more sign-in ends the oldest. */
  sessionsPerPerson: 100,
  codeMinutes: 10,
  /** A mailed link works however many there were. */
  codeTries: 5,
  /** Unused codes within the code's minutes, as are the next two. */
  codesPerAddressAndNetwork: 5,
  codesPerAddress: 20,
  codesPerNetwork: 1000,
  /** In a day, as is the next. A wrong try counts once for each code that it could have matched. */
  guessesPerAddressAndNetwork: 15,
  guessesPerAddress: 30,
} as const;
