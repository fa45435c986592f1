/**
 * What a worker thread can do. Each task is loaded when first needed, takes and gives plain data
 * (Buffers, Maps and Dates too, but no functions or class instances), and may throw a Refusal.
 */
export const TASKS = {
  examineImport: async () => (await import("../controllers/mottos/importPreview")).examineImport,
  draw: async () => (await import("../artwork/drawing")).draw,
  drawPoster: async () => (await import("../artwork/poster")).drawPoster,
  printerFiles: async () => (await import("../exports/printer/files")).printerFiles,
  printerPack: async () => (await import("../exports/printer/files")).printerPack,
  printerSheet: async () => (await import("../exports/printer/printerSheet")).writePrinterSheet,
  writeCsv: async () => (await import("../exports/writers/csv")).writeCsv,
  writeXlsx: async () => (await import("../exports/writers/xlsx")).writeXlsx,
};

export type TaskName = keyof typeof TASKS;
export type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
