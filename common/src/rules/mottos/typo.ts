export interface Span {
  start: number;
  end: number;
}

/** Where `term` ends if it stands at `start` with at most one typo, else -1. */
function endWithOneTypo(text: string, start: number, term: string): number {
  if (start < 0) return -1;
  let same = 0;
  while (same < term.length && text[start + same] === term[same]) same++;
  const at = start + same;
  const end = start + term.length;
  if (same === term.length) return end;

  const swapped = text[at] === term[same + 1] && text[at + 1] === term[same];
  if (swapped && text.startsWith(term.slice(same + 2), at + 2)) return end;
  if (same > 0 && text.startsWith(term.slice(same), at + 1)) return end + 1;
  const rest = term.slice(same + 1);
  if (at < text.length && text.startsWith(rest, at + 1)) return end;
  return text.startsWith(rest, at) ? end - 1 : -1;
}

export const isOneTypoFrom = (word: string, term: string): boolean =>
  Math.abs(word.length - term.length) <= 1 &&
  (endWithOneTypo(word, 0, term) === word.length || endWithOneTypo(term, 0, word) === term.length);

/**
 * Finds a term of three or more letters despite one wrong, missing, extra or swapped letter. One
 * typo cannot touch both sides of the middle letter, so only the places of those two are examined.
 */
export function typoFinder(term: string) {
  const middle = term.length >> 1;
  const anchors = [
    { part: term.slice(0, middle), offsets: [0] },
    { part: term.slice(middle + 1), offsets: [middle + 1, middle + 2, middle] },
  ];
  return (text: string): Span | undefined => {
    for (const { part, offsets } of anchors) {
      for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
        for (const offset of offsets) {
          const start = at - offset;
          const end = endWithOneTypo(text, start, term);
          if (end >= 0) return { start, end };
        }
      }
    }
    return undefined;
  };
}
