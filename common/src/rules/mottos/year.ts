import { SCHOOL_YEARS } from "../../schemas/accounts";
import type { Motto } from "../../schemas/mottos";

export interface ClassYears {
  year: number;
  schoolYears?: number | null;
}

const USUAL_SCHOOL_YEARS = 13;
/** Whoever types the number that is usual elsewhere means the same mottos. */
const SCHOOL_YEARS_KEYWORDS = [...SCHOOL_YEARS.map((count) => `${count} Jahre`), "G8", "G9"];

/** Archive entries write `{year}` for 2027, `{yy}` for 27, and `{years}` for the years at school. */
export const fillYears = (text: string, { year, schoolYears }: ClassYears): string =>
  text.replace(/\{(years|year|yy)\}/g, (_, name) =>
    name === "years"
      ? String(schoolYears ?? USUAL_SCHOOL_YEARS)
      : String(year).slice(name === "yy" ? -2 : 0),
  );

/** A stored entry as one class reads it. */
export function forClass(motto: Motto, years: ClassYears): Motto {
  const countsYears = (motto.title + motto.description).includes("{years}");
  return {
    ...motto,
    title: fillYears(motto.title, years),
    description: fillYears(motto.description, years),
    keywords: [
      ...motto.keywords.map((keyword) => fillYears(keyword, years)),
      ...(countsYears ? SCHOOL_YEARS_KEYWORDS : []),
    ],
  };
}

/** For a reader without a class: the next summer's leavers. */
export function comingGraduationYear(now: string): number {
  const date = new Date(now);
  return date.getUTCFullYear() + (date.getUTCMonth() >= 7 ? 1 : 0);
}
