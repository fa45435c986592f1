export const MOTTO_LIMITS = {
  titleLength: 80,
  descriptionLength: 600,
  /** Of a keyword too. */
  tagLength: 40,
  tagsPerMotto: 10,
  keywordsPerMotto: 50,
  queryLength: 200,
  archiveEntries: 10_000,
  /** Phones keep the whole archive, and Android gives an app's key-value store 6 MB in all. */
  archiveBytes: 3 * 2 ** 20,
  importBytes: 5 * 2 ** 20,
  /** A workbook is a ZIP file; this bounds what it unpacks to. */
  importUnpackedBytes: 30 * 2 ** 20,
  /** Empty rows included. */
  importRows: 25_000,
  importColumns: 52,
  importSheets: 10,
  /** A preview counts every row, and lists this many of each kind. */
  previewRows: 100,
  previewCellLength: 200,
} as const;
