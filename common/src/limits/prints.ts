export const PRINT_LIMITS = {
  leastWidthMm: 20,
  mostWidthMm: 400,
  headingLength: 60,
  inkLength: 40,
  leastTypePt: 8,
  leastDpi: 150,
  originalBytes: 20 * 2 ** 20,
} as const;
