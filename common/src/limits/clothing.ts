export const CLOTHING_LIMITS = {
  roundsPerClass: 20,
  roundNameLength: 60,
  itemsPerRound: 100,
  itemNameLength: 80,
  /** Sizes, and colours, of one item. */
  optionsPerItem: 40,
  optionNameLength: 40,
  noteLength: 300,
  articleNumberLength: 40,
  /** Characters of a pasted size table. */
  pastedTableLength: 5000,
  priceCents: 1_000_000,
  /** The longest that an item can allow. */
  personalTextLength: 40,
  personalTextLabelLength: 40,
  minimum: 10_000,
  piecesPerOrder: 10,
  /** For one member or guest, in all rounds. Cancelled orders count too. */
  ordersPerPerson: 500,
  /** Likewise. It is checked at every second order of a member. */
  ordersPerClass: 5000,
  /** Every member can place this many, even once others have filled the class. */
  ordersAlwaysAllowed: 2,
  guestsPerClass: 200,
  backPrintLength: 40,
  /** A confirmation mail goes out this long after a person's last change. */
  confirmationMinutes: 2,
  /** How long before the deadline the automatic reminder goes out. */
  reminderLeadHours: 24,
  /** The least time between two reminders that organisers send. */
  reminderGapHours: 12,
  /**
   * Notices that changes to the deadline or the collection send in a class. Further changes are made,
   * and told in one notice at the end of that hour.
   */
  noticesPerHour: 30,
  /** Ordering can still be closed after that. */
  deadlineChangesPerRound: 1000,
  /** The newest changes of the deadline that are listed. */
  deadlineChangesShown: 100,
} as const;
