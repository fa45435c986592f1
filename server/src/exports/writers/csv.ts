import type { Language } from "@yearbook/common/schemas/basics";
import { stringify } from "csv-stringify/sync";
import { flagWord, type LongTable, type Money, type Table } from "../table";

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

function* rowPieces(rows: Table["rows"], language: Language): Generator<Buffer> {
  let [start, characters] = [0, 0];
  for (const [index, row] of rows.entries()) {
    for (const cell of row) if (typeof cell === "string") characters += cell.length;
    const end = index + 1;
    if (end < rows.length && end - start < PIECE.rows && characters < PIECE.characters) continue;
    yield encode(rows.slice(start, end), language, false);
    [start, characters] = [end, 0];
  }
}

const headerOf = ({ columns }: Table, language: Language) => encode([columns], language, true);

/** The file in pieces that are each quick to make, however many and long the rows. */
export async function* csvPieces(table: LongTable, language: Language): AsyncGenerator<Buffer> {
  yield headerOf(table, language);
  yield* rowPieces(table.rows, language);
  for await (const rows of table.parts ?? []) yield* rowPieces(rows, language);
}

/** UTF-8 with a byte-order mark, as a spreadsheet in that language expects. No cell is a formula. */
export const writeCsv = (table: Table, language: Language): Buffer =>
  Buffer.concat([headerOf(table, language), ...rowPieces(table.rows, language)]);
