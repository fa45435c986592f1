import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { tooBig, type Grid } from "./grid";

// Deflate expands at most a thousandfold, so no step overshoots the limit by more than 4 MB.
const STEP_BYTES = 4096;
const MOST_PARTS = 500;
const LAST_ROW_OF_ANY_SHEET = 2 ** 20;

/** Counts the bytes as they come, since the sizes that a ZIP declares may be false. */
function unpackXml(bytes: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    if (parts.set(file.name, chunks).size > MOST_PARTS) throw tooBig();
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MOTTO_LIMITS.importUnpackedBytes) throw tooBig();
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s([^<>]*)>/g;
const ADDRESS = /(?:^|\s)r\s*=\s*["']([A-Z]*)(\d+)["']/;
const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the rectangle up to the farthest value, so one stray cell could cost gigabytes. */
function assertCompact(sheetXml: string): void {
  for (const [, tag, attributes = ""] of sheetXml.matchAll(ROW_OR_CELL)) {
    const [, letters = "", row = 0] = ADDRESS.exec(attributes) ?? [];
    const hasValue = tag === "c" && !attributes.endsWith("/");
    if (Number(row) > (hasValue ? MOTTO_LIMITS.importRows : LAST_ROW_OF_ANY_SHEET)) throw tooBig();
    if (hasValue && columnNumber(letters) > MOTTO_LIMITS.importColumns) throw tooBig();
  }
}

export async function xlsxGrids(bytes: Buffer): Promise<{ name: string; grid: Grid }[]> {
  try {
    const parts = unpackXml(bytes);
    const sheets = Object.values(parts).filter((xml) => xml.includes("sheetData"));
    if (sheets.length > MOTTO_LIMITS.importSheets) throw tooBig();
    for (const xml of sheets) assertCompact(xml.toString());
    // Packed again, so that the reader sees exactly what was checked.
    const workbook = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    return workbook.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((cells) =>
        cells.map((cell) => (cell instanceof Date ? cell : String(cell ?? ""))),
      ),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("import_wrong_type");
  }
}
