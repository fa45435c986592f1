import { foldWords } from "./fold";
import type { Span } from "./typo";

/** Text prepared for searching. Spaces are gone, so words typed together or apart both match. */
export interface Field {
  letters: string;
  /** As long as `letters`, with "^" in place of each word's first letter. */
  starts: string;
}

export function fieldOf(text: string): Field {
  const words = foldWords(text);
  return { letters: words.replaceAll(" ", ""), starts: ` ${words}`.replace(/ \S?/g, "^") };
}

export const isWordEdge = ({ letters, starts }: Field, at: number): boolean =>
  at === letters.length || starts[at] === "^";

/** The best place of `term`: at a word's start, or else the first one. */
export function findExactly(field: Field, term: string): Span | undefined {
  const first = field.letters.indexOf(term);
  if (first < 0) return undefined;
  let start = first;
  while (start >= 0 && !isWordEdge(field, start)) start = field.letters.indexOf(term, start + 1);
  if (start < 0) start = first;
  return { start, end: start + term.length };
}
