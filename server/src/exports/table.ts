import type { Currency } from "@yearbook/common/rules/money";
import type { Language } from "@yearbook/common/schemas/basics";

export interface Money {
  cents: number;
  currency: Currency;
}

/** A string always stays text, whatever it looks like. A flag reads "yes" or "no". */
export type Cell = string | number | boolean | Money | null;

export interface Table {
  columns: readonly string[];
  rows: readonly (readonly Cell[])[];
}

/** With `parts` where its rows are too many to hold at once. They follow `rows`. */
export interface LongTable extends Table {
  parts?: AsyncIterable<Table["rows"]>;
}

const FLAG_WORDS = { en: ["no", "yes"], de: ["nein", "ja"] } as const;

export const flagWord = (flag: boolean, language: Language): string =>
  FLAG_WORDS[language][flag ? 1 : 0];
