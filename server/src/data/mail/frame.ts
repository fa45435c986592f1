import type { Language } from "@yearbook/common/schemas/basics";

export interface Wording {
  subject: string;
  /** Plain text, so that nothing a person typed can become markup. */
  body: string;
}

/** A mail template: the same message in every language. */
export type Wordings = Record<Language, Wording>;

export interface ClassName {
  school: string;
  year: number;
  label: string;
}

const className = ({ label, school, year }: ClassName) => `${label}, ${school} (${year})`;

const OPEN = { en: "Open the app:", de: "Zur App:" };

export const framed = (body: string, language: Language, link: string, from: ClassName) =>
  `${body}\n\n${OPEN[language]} ${link}\n\n-- \nYearbook Planner · ${className(from)}\n`;
