export const QUOTE_LIMITS = {
  textLength: 300,
  speakerLength: 80,
  subjectLength: 60,
  perClass: 3000,
} as const;
