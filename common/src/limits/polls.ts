export const POLL_LIMITS = {
  pollsPerClass: 100,
  titleLength: 100,
  questions: 30,
  questionsPerClass: 600,
  questionLength: 200,
  designVotesPerClass: 10,
  leastDesigns: 2,
  mostDesigns: 8,
  designTextLength: 80,
} as const;
