import type { Language } from "../schemas/basics";
import { LOCALES } from "./timeZones";

export const CURRENCIES = ["EUR", "GBP", "USD", "CHF"] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SIGNS = { EUR: "€", GBP: "£", USD: "$", CHF: "CHF" } as const;

// Only the class's own: "£30" typed in a euro class is no price.
const SPELLINGS = { EUR: /€|euro?/gi, GBP: /£|gbp/gi, USD: /(us)?\$|usd/gi, CHF: /chf|s?fr\.?/gi };
const SWISS_GROUPS = /(\d)['’](?=\d{3})/g;
const PLAIN = /^(\d+)(?:[.,](\d{0,2}|-{1,2}|–))?$/;
const GERMAN_GROUPS = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2}|-{1,2}|–)$/;
const ENGLISH_GROUPS = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;
const BARE_GROUPS = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;

const figuresIn = (typed: string, currency: Currency) =>
  typed.replace(SPELLINGS[currency], "").replace(/\s/g, "").replace(SWISS_GROUPS, "$1");

/** "1.000" may be a thousand or one. Gives the thousand, as it can be typed, or else null. */
export function ambiguousAmount(typed: string, currency: Currency): string | null {
  const amount = figuresIn(typed, currency);
  return BARE_GROUPS.test(amount) ? amount.replace(/\D/g, "") : null;
}

/** Whole cents from an amount as people type it. Null if it is none, or ambiguous like "1.250". */
export function parseMoney(typed: string, currency: Currency): number | null {
  const amount = figuresIn(typed, currency);
  const match = PLAIN.exec(amount) ?? GERMAN_GROUPS.exec(amount) ?? ENGLISH_GROUPS.exec(amount);
  if (!match) return null;
  const [whole = "", cents = ""] = match.slice(1).map((part = "") => part.replace(/\D/g, ""));
  const total = Number(whole + cents.padEnd(2, "0"));
  return Number.isSafeInteger(total) ? total : null;
}

// Making a formatter costs far more than using one.
const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: Currency, language: Language): string {
  const key = `${currency} ${language}`;
  const format =
    formats.get(key) ?? new Intl.NumberFormat(LOCALES[language], { style: "currency", currency });
  formats.set(key, format);
  return format.format(cents / 100);
}
