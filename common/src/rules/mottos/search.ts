import type { Motto } from "../../schemas/mottos";
import { sumOf } from "../arrays";
import { foldWords } from "./fold";
import { WEIGHTS, searchIndexOf, type SearchIndex } from "./searchIndex";
import { formMatches, phraseMatches, termMatches, type Matches } from "./termMatches";
import { tagKey } from "./themes";
import { isFiller } from "./wordForms";

export interface Hit {
  motto: Motto;
  tagKeys: readonly string[];
  /** The folded pieces of its text that matched, for `markMatches`. */
  found: readonly string[];
  /** No motto matches every word, and this one is about some of them. */
  partly?: boolean;
}

/** For words that stand side by side. A description weighs little, so it gains more. */
const PHRASE_BONUS = { titleOrKeyword: 35, description: 55 };
const MOST_TERMS = 12;

function inAll([first = new Map(), ...others]: Matches[]): Matches {
  const matches: Matches = new Map();
  for (const entry of first.keys()) {
    if (!others.every((each) => each.has(entry))) continue;
    const all = [first, ...others].flatMap((each: Matches) => each.get(entry) ?? []);
    const score = sumOf(all, (match) => match.score) / all.length;
    matches.set(entry, { score, found: all.flatMap(({ found }) => found) });
  }
  return matches;
}

/** Entries that are about at least half of the terms, as typed. A rare term tells more than a common one. */
function inHalf(index: SearchIndex, terms: string[]): Matches {
  const matches: Matches = new Map();
  for (const term of terms) {
    const each = formMatches(index, term);
    const rarity = Math.log(1 + index.entries.length / each.size);
    each.forEach(({ score, found }, entry) => {
      if (score <= WEIGHTS.tagline) return;
      const before = matches.get(entry) ?? { score: 0, found: [] };
      matches.set(entry, {
        score: before.score + score * rarity,
        found: [...before.found, ...found],
      });
    });
  }
  return new Map([...matches].filter(([, { found }]) => found.length * 2 >= terms.length));
}

function matchQuery(index: SearchIndex, words: string[]): { matches: Matches; partly: boolean } {
  const telling = words.filter((word) => !isFiller(word));
  const terms = [...new Set(telling.length > 0 ? telling : words)].slice(0, MOST_TERMS);
  const matches = inAll(terms.map((term) => termMatches(index, term, terms.length > 1)));
  if (words.length === 1) return { matches, partly: false };

  const phrase = words.join("");
  matches.forEach((match, { description }) => {
    if (description.includes(phrase)) match.score += PHRASE_BONUS.description;
  });
  phraseMatches(index, words).forEach(({ score, found }, entry) => {
    const apart = matches.get(entry);
    matches.set(entry, {
      score: Math.max(score, apart?.score ?? 0) + PHRASE_BONUS.titleOrKeyword,
      found: [...found, ...(apart?.found ?? [])],
    });
  });
  if (matches.size > 0) return { matches, partly: false };
  return { matches: inHalf(index, terms), partly: true };
}

export type MottoSearch = (query: string) => readonly Hit[];

/**
 * Hits come best first; ties, and an empty query, keep the order given. The first query builds the
 * index, so browsing does not wait for that.
 */
export function mottoSearch(mottos: readonly Motto[]): MottoSearch {
  const everything = mottos.map((motto) => ({ motto, tagKeys: motto.tags.map(tagKey), found: [] }));
  let index: SearchIndex | undefined;
  return (query) => {
    const typed = query.trim();
    if (!typed) return everything;
    const words = foldWords(typed);
    // Folding leaves nothing of a query such as "%" or an emoji.
    if (!words) {
      return everything.filter(({ motto }) => (motto.title + motto.description).includes(typed));
    }
    index ??= searchIndexOf(mottos);
    const { matches, partly } = matchQuery(index, words.split(" "));
    return [...matches]
      .sort(([a, first], [b, second]) => second.score - first.score || a.position - b.position)
      .flatMap(([{ position }, { found }]) => {
        const hit = everything[position];
        return hit ? { motto: hit.motto, tagKeys: hit.tagKeys, found, partly } : [];
      });
  };
}
