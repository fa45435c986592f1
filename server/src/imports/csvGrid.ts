import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { CsvError, parse } from "csv-parse/sync";
import { HEADER_WITHIN_ROWS, tooBig, type Grid } from "./grid";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_BYTES = 64 * 1024;
const OPTIONS = {
  bom: true,
  trim: true,
  relax_column_count: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  ignore_last_delimiters: MOTTO_LIMITS.importColumns + 1,
};

function parseRows(bytes: Buffer, delimiter: string): string[][] {
  try {
    return parse(bytes, { ...OPTIONS, delimiter, to: MOTTO_LIMITS.importRows + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal("import_stray_quote", { row: Number(error.records) + 1 });
  }
}

/** Reads the file with the separator under which its first rows name the most columns. */
export function csvGrid(bytes: Buffer, namedColumns: (firstRows: Grid) => number): Grid {
  const firstRows = (delimiter: string) =>
    parse(bytes.subarray(0, SAMPLE_BYTES), {
      ...OPTIONS,
      delimiter,
      trim: false,
      relax_quotes: true,
      skip_records_with_error: true,
      to: HEADER_WITHIN_ROWS,
    });
  const scores = DELIMITERS.map((delimiter) => namedColumns(firstRows(delimiter)));
  const best = Math.max(...scores);
  if (best === 0) {
    if (bytes.includes(0)) throw new Refusal("import_wrong_type");
    return [];
  }

  const rows = parseRows(bytes, DELIMITERS[scores.indexOf(best)] ?? ",");
  const tooWide = rows.some((cells) => cells.length > MOTTO_LIMITS.importColumns);
  if (tooWide || rows.length > MOTTO_LIMITS.importRows) throw tooBig();
  const garbled = rows.findIndex((cells) => cells.some((cell) => cell.includes("\ufffd")));
  if (garbled >= 0) throw new Refusal("import_not_utf8", { row: garbled + 1 });
  return rows;
}
