export const PROFILE_LIMITS = {
  fields: 40,
  /** Fields taken out of the template, whose answers are kept in case they return. */
  retiredFields: 200,
  labelLength: 120,
  options: 30,
  optionLength: 80,
  photoSlots: 5,
  shortAnswerLength: 200,
  longAnswerLength: 2000,
  /** All of one profile's answers together. */
  profileLength: 20_000,
  commentLength: 500,
  /** By one author on one profile. */
  commentsPerProfile: 5,
  commentsPerMember: 2000,
  commentsPerClass: 50_000,
} as const;
