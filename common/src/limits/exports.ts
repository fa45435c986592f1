export const EXPORT_LIMITS = {
  /** How long an unused download link works. */
  linkSeconds: 60,
  contactLength: 200,
  printerNoteLength: 600,
  /** The newest lists that the overview and the printer sheet tell of. Older ones are not kept. */
  listsShown: 20,
  /** Orders that one request ticks off. */
  ticksAtOnce: 1000,
} as const;
