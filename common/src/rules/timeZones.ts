import type { Language } from "../schemas/basics";

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const LOCALES = { en: "en-GB", de: "de-DE" } as const;

/** A language, or English as a region writes it, such as "en-US". */
export type DateLocale = Language | `en-${string}`;

export const localeTag = (locale: DateLocale): string =>
  locale === "en" || locale === "de" ? LOCALES[locale] : locale;

/** For a region with no English of its own, `Intl` would fall back on American dates. */
export function englishIn(region?: string | null): DateLocale {
  if (!region) return "en";
  const locale = `en-${region}` as const;
  return new Intl.DateTimeFormat(locale).resolvedOptions().locale.startsWith(locale)
    ? locale
    : "en";
}

const FULL = {
  weekday: "long",
  day: "numeric",
  month: "long",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
} as const;

const STYLES = {
  full: FULL,
  /** For a reader who may be in another zone. */
  zoned: { ...FULL, timeZoneName: "short" },
  short: { day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" },
  weekday: { weekday: "long", hour: "2-digit", minute: "2-digit" },
  date: { day: "numeric", month: "long", year: "numeric" },
  digits: {
    day: "numeric",
    month: "numeric",
    year: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function newFormatter(locale: DateLocale, options: Intl.DateTimeFormatOptions) {
  const tag = localeTag(locale);
  const formatter = new Intl.DateTimeFormat(tag, options);
  // "8:00 PM" has no leading zero, though "08:00" has.
  return formatter.resolvedOptions().hour12
    ? new Intl.DateTimeFormat(tag, { ...options, hour: "numeric" })
    : formatter;
}

/** An instant as the class's wall clock shows it. */
export function formatInstant(
  instant: string,
  timeZone: string,
  locale: DateLocale,
  style: keyof typeof STYLES = "full",
): string {
  const key = `${timeZone.toLowerCase()} ${locale} ${style}`;
  const formatter = formatters.get(key) ?? newFormatter(locale, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}
