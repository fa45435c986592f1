import type { Language } from "@yearbook/common/schemas/basics";
import { stringify } from "csv-stringify/sync";
import { flagWord, type Money, type Table } from "../table";

export const CSV_TYPE = "text/csv; charset=utf-8";

const DIALECTS = {
  en: { delimiter: ",", decimalMark: "." },
  de: { delimiter: ";", decimalMark: "," },
};

// Import dialogs often split at several of them at once.
const SEPARATORS = /[,;\t\r\n]/;

const PIECE = { rows: 500, characters: 100_000 };

function encode(rows: Table["rows"], language: Language, bom: boolean): Buffer {
  const { delimiter, decimalMark } = DIALECTS[language];
  // A cell that brings its own options costs ten plain ones, so only those that need them do.
  function figure(digits: string) {
    const value = digits.replace(".", decimalMark);
    return value.startsWith("-") ? { value, escape_formulas: false } : value;
  }
  const text = stringify(rows as unknown[][], {
    bom,
    delimiter,
    record_delimiter: "windows",
    escape_formulas: true,
    cast: {
      string: (value) => (SEPARATORS.test(value) ? { value, quoted: true } : value),
      boolean: (flag) => flagWord(flag, language),
      number: (number) => figure(String(number)),
      object: (money) => figure(((money as unknown as Money).cents / 100).toFixed(2)),
    },
  });
  return Buffer.from(text);
}

/** The file in pieces that are each quick to make, however many and long the rows. */
export function* csvPieces({ columns, rows }: Table, language: Language): Generator<Buffer> {
  yield encode([columns], language, true);
  let [start, characters] = [0, 0];
  for (const [index, row] of rows.entries()) {
    for (const cell of row) if (typeof cell === "string") characters += cell.length;
    const end = index + 1;
    if (end < rows.length && end - start < PIECE.rows && characters < PIECE.characters) continue;
    yield encode(rows.slice(start, end), language, false);
    [start, characters] = [end, 0];
  }
}

/** UTF-8 with a byte-order mark, as a spreadsheet in that language expects. No cell is a formula. */
export const writeCsv = (table: Table, language: Language): Buffer =>
  Buffer.concat([...csvPieces(table, language)]);
