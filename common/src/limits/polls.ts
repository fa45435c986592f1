export const POLL_LIMITS = {
  pollsPerClass: 100,
  titleLength: 100,
  questions: 30,
  questionsPerClass: 600,
  questionLength: 200,
} as const;
