import type { Language } from "@yearbook/common/schemas/basics";
import { stringify } from "csv-stringify/sync";
import { flagWord, type Money, type Table } from "../table";

export const CSV_TYPE = "text/csv; charset=utf-8";

const DIALECTS = {
  en: { delimiter: ",", decimalMark: "." },
  de: { delimiter: ";", decimalMark: "," },
};

/** UTF-8 with a byte-order mark, as a spreadsheet in that language expects. No cell is a formula. */
export function writeCsv({ columns, rows }: Table, language: Language): Buffer {
  const { delimiter, decimalMark } = DIALECTS[language];
  const figure = (digits: string) => ({
    value: digits.replace(".", decimalMark),
    escape_formulas: false,
    quoted_match: [],
  });
  const text = stringify([columns, ...rows] as unknown[][], {
    bom: true,
    delimiter,
    record_delimiter: "windows",
    escape_formulas: true,
    // Import dialogs often split at several separators at once.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      boolean: (flag) => flagWord(flag, language),
      number: (number) => figure(String(number)),
      object: (money) => figure(((money as unknown as Money).cents / 100).toFixed(2)),
    },
  });
  return Buffer.from(text);
}
