import type { Language } from "../schemas/basics";
import { LOCALES } from "./timeZones";

const PLAIN = /^(\d+)(?:[.,](\d{0,2}|-{1,2}|–))?$/;
const GERMAN_GROUPS = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2}|-{1,2}|–)$/;
const ENGLISH_GROUPS = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;

/** Whole cents from an amount as people type it. Null if it is none, or ambiguous like "1.250". */
export function parseEuros(typed: string): number | null {
  const amount = typed.replace(/€|euro?|\s/gi, "");
  const match = PLAIN.exec(amount) ?? GERMAN_GROUPS.exec(amount) ?? ENGLISH_GROUPS.exec(amount);
  if (!match) return null;
  const [euros = "", cents = ""] = match.slice(1).map((part = "") => part.replace(/\D/g, ""));
  const total = Number(euros + cents.padEnd(2, "0"));
  return Number.isSafeInteger(total) ? total : null;
}

const euroFormats: Partial<Record<Language, Intl.NumberFormat>> = {};

export function formatEuros(cents: number, language: Language): string {
  euroFormats[language] ??= new Intl.NumberFormat(LOCALES[language], {
    style: "currency",
    currency: "EUR",
  });
  return euroFormats[language].format(cents / 100);
}
