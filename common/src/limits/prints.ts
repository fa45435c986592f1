export const PRINT_LIMITS = {
  leastWidthMm: 20,
  mostWidthMm: 400,
  headingLength: 60,
  inkLength: 40,
  /** Names are never set smaller. */
  leastTypePt: 8,
  /** A picture that is coarser at its width gets a warning. */
  leastDpi: 150,
  /** A picture itself has the limits of a photo. */
  originalBytes: 20 * 2 ** 20,
  picturesAndOriginalsPerClass: 100,
  /** A picture or original that no print has taken up by then is deleted. */
  unusedFileHours: 24,
  /** Previews that are being drawn or waiting, counted by each process. One more gets 429. */
  drawingsAtOncePerClass: 60,
  drawingsAtOncePerProcess: 600,
} as const;
