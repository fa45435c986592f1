import { fieldOf, findExactly } from "./fields";
import { foldText } from "./fold";

export interface TextPart {
  text: string;
  marked: boolean;
}

/** The last index in `text` before which no more than `count` folded letters stand. */
function indexAfter(text: string, count: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (foldText(text.slice(0, middle)).length <= count) low = middle;
    else high = middle - 1;
  }
  return low;
}

const TRAILING_GAP = /[^\p{L}\p{N}\p{M}]+$/u;

/** Splits text as written at the places where a hit's folded pieces stand. */
export function markMatches(text: string, found: readonly string[]): TextPart[] {
  if (found.length === 0) return [{ text, marked: false }];
  const field = fieldOf(text);
  const spans = found.flatMap((piece) => findExactly(field, piece) ?? []);
  const parts: TextPart[] = [];
  let done = 0;
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const start = Math.max(done, indexAfter(text, span.start));
    const marked = text.slice(start, indexAfter(text, span.end)).replace(TRAILING_GAP, "");
    if (!marked) continue;
    parts.push({ text: text.slice(done, start), marked: false }, { text: marked, marked: true });
    done = start + marked.length;
  }
  return [...parts, { text: text.slice(done), marked: false }].filter((part) => part.text);
}
