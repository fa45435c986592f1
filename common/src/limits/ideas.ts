export const IDEA_LIMITS = {
  textLength: 120,
  sublineLength: 160,
  /** Hidden and merged ideas count too. */
  ideasPerClass: 2000,
  ideasPerMember: 200,
  shortlistMin: 2,
  shortlistMax: 8,
  /** Motto and design votes opened, and mottos decided in a class. Each sends everyone a mail. */
  announcementsPerDay: 20,
} as const;
