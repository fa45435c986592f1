import { foldText, sameTextKey } from "./fold";

/** From this likeness on, a person would ask "isn't that the same one?". */
export const LOOK_ALIKE = 0.7;

const SHORTEST_TELLING_PART = 6;

interface Shape {
  letters: string;
  pairs: Set<string>;
}

function shapeOf(text: string): Shape {
  const letters = foldText(text) || sameTextKey(text);
  // Nearly every German motto contains "abi", so it counts as one letter.
  const padded = ` ${letters.replaceAll("abi", "*")} `;
  const pairs = new Set<string>();
  for (let at = 0; at < padded.length - 1; at++) pairs.add(padded.slice(at, at + 2));
  return { letters, pairs };
}

function compare(one: Shape, other: Shape): number {
  const [short, long] = one.letters.length <= other.letters.length ? [one, other] : [other, one];
  if (!short.letters) return 0;
  let shared = 0;
  for (const pair of short.pairs) if (long.pairs.has(pair)) shared++;
  const overlap = (2 * shared) / (short.pairs.size + long.pairs.size);
  const contained =
    short.letters.length >= SHORTEST_TELLING_PART && long.letters.includes(short.letters);
  return contained ? Math.max(overlap, LOOK_ALIKE) : overlap;
}

/** From 0 to 1: the share of letter pairs in common, and a look-alike if one contains the other. */
export const likeness = (one: string, other: string): number =>
  compare(shapeOf(one), shapeOf(other));

/** Prepares the entries once, for a form that asks at every keystroke. Closest first. */
export function lookAlikeFinder<Entry>(
  entries: readonly Entry[],
  textOf: (entry: Entry) => string,
) {
  const shapes = entries.map((entry) => ({ entry, shape: shapeOf(textOf(entry)) }));
  return (text: string, limit = 3): Entry[] => {
    const typed = shapeOf(text);
    return shapes
      .map(({ entry, shape }) => ({ entry, score: compare(typed, shape) }))
      .filter(({ score }) => score >= LOOK_ALIKE)
      .sort((a, b) => b.score - a.score)
      .slice(0, limit)
      .map(({ entry }) => entry);
  };
}
