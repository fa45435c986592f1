export const FORUM_LIMITS = {
  titleLength: 120,
  postLength: 4000,
  threadsPerPage: 30,
  postsPerPage: 50,
} as const;
