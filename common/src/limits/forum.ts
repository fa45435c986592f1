export const FORUM_LIMITS = {
  titleLength: 120,
  postLength: 4000,
  threadsPerMember: 500,
  threadsPerClass: 5000,
  postsPerMember: 5000,
  /** A deleted post counts until its thread is deleted. */
  postsPerClass: 50_000,
  threadsPerPage: 30,
  postsPerPage: 50,
} as const;
