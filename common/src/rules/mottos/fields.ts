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

/** Letters that begin inside one word and end in the next are chance, as "sport" in "this portal". */
export function isReadable(field: Field, { start, end }: Span): boolean {
  const nextWord = field.starts.indexOf("^", start);
  return nextWord === start || nextWord < 0 || nextWord >= end;
}

/** The best place of `term`: at a word's start, or else the first readable one. */
export function findExactly(field: Field, term: string, anywhere: boolean): Span | undefined {
  const { letters } = field;
  let inside: Span | undefined;
  for (let start = letters.indexOf(term); start >= 0; start = letters.indexOf(term, start + 1)) {
    const span = { start, end: start + term.length };
    if (isWordEdge(field, start)) return span;
    if (!inside && (anywhere || isReadable(field, span))) inside = span;
  }
  return inside;
}
