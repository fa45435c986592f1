export interface BackPrintTables {
  /** Each member of a class has one in each round, and so has each name that organisers added. */
  backPrintNames: {
    id: string;
    classId: string;
    roundId: string;
    userId: string | null;
    /** A member's are a copy, which follows the account until ordering closes. */
    firstName: string;
    surname: string;
    spelling: string | null;
    /** The spelling was typed under a short style, so no style shortens it. */
    verbatim: 0 | 1;
    omitted: "declined" | "struck" | null;
    /** 0 for a member who was removed before the closing, or came after it. */
    admitted: 0 | 1;
    /** By its owner. */
    confirmed: 0 | 1;
    /** By an organiser, since it last changed. */
    checked: 0 | 1;
    /** An organiser corrected or struck it, so its owner cannot change it. */
    locked: 0 | 1;
  };
  /** One row for each run of a round's lists that gave a name unchanged. */
  sentNames: {
    roundId: string;
    nameId: string;
    /** Null once its account is deleted. */
    name: string | null;
    firstList: number;
    /** Null while the newest list has it. */
    lastList: number | null;
  };
}
