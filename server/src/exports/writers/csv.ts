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

/** UTF-8 with a byte-order mark, as a spreadsheet in that language expects. No cell is a formula. */
export function writeCsv({ columns, rows }: Table, language: Language): Buffer {
  const { delimiter, decimalMark } = DIALECTS[language];
  // A cell that brings its own options costs ten plain ones, so only those that need them do.
  function figure(digits: string) {
    const value = digits.replace(".", decimalMark);
    return value.startsWith("-") ? { value, escape_formulas: false } : value;
  }
  const text = stringify([columns, ...rows] as unknown[][], {
    bom: true,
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
