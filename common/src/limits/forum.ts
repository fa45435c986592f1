export const FORUM_LIMITS = {
  titleLength: 120,
  postLength: 4000,
  /** New threads and replies together. The app keeps a further reply, and sends it when it may. */
  postsPerPersonPerHour: 300,
  threadsPerPage: 30,
  postsPerPage: 50,
} as const;
