/** The first letters of each month's English and German names. */
const MONTHS = [
  /^j[aä]n/,
  /^feb/,
  /^m(ar|är|aer|rz)/,
  /^apr/,
  /^ma[iy]$/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];

const monthNumber = (name: string) => MONTHS.findIndex((month) => month.test(name)) + 1;

function fullYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 2) return year + (year < 50 ? 2000 : 1900);
  return digits.length === 4 ? year : NaN;
}

function isoDate(yearDigits: string, month: string | number, day: string): string[] {
  const year = fullYear(yearDigits);
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() + 1 === Number(month) && date.getUTCDate() === Number(day);
  return exists && year >= 1900 && year < 2200 ? [date.toISOString().slice(0, 10)] : [];
}

/**
 * The days, as ISO dates, that a typed date can mean: none, one, or two for such as 01/02/2009.
 * With dots, the day comes first everywhere.
 */
export function readingsOfDate(typed: string): string[] {
  const text = typed.toLowerCase().replace(/(\d)(st|nd|rd|th)\b( of\b)?/, "$1");
  const parts = text.match(/\d+|\p{L}+/gu) ?? [];
  const [first = "", second = "", third = ""] = parts;
  if (parts.length === 1 && /^\d{8}$/.test(first)) {
    return [
      ...isoDate(first.slice(4), first.slice(2, 4), first.slice(0, 2)),
      ...isoDate(first.slice(0, 4), first.slice(4, 6), first.slice(6)),
    ];
  }
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return isoDate(first, monthNumber(second) || second, third);
  if (monthNumber(first)) return isoDate(third, monthNumber(first), second);
  if (monthNumber(second)) return isoDate(third, monthNumber(second), first);
  const dayFirst = isoDate(third, second, first);
  if (text.includes(".")) return dayFirst;
  return [...new Set([...dayFirst, ...isoDate(third, first, second)])];
}
