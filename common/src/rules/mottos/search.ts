import { LANGUAGES } from "../../schemas/basics";
import type { Motto } from "../../schemas/mottos";
import { fieldOf, findExactly, isReadable, isWordEdge, type Field } from "./fields";
import { foldWords } from "./fold";
import { tagKey, tagLabel } from "./themes";
import { typoFinder, type Span } from "./typo";

export interface Hit {
  motto: Motto;
  tagKeys: readonly string[];
  /** The folded pieces of its text that matched, for `markMatches`. */
  found: readonly string[];
}

interface Entry extends Omit<Hit, "found"> {
  position: number;
  title: Field;
  tags: Field;
  description: Field;
}

interface Match {
  score: number;
  found: string[];
}
type Matches = Map<Entry, Match>;

const FIELDS = ["title", "tags", "description"] as const;
type FieldName = (typeof FIELDS)[number];

const EXACT_SCORE = { title: 100, tags: 55, description: 40 };
const TYPO_SCORE = { title: 20, tags: 15, description: 5 };
const WORD_START_BONUS = 12;
const WORD_END_BONUS = 6;
const PHRASE_BONUS = 12;
const WHOLE_TITLE_BONUS = 80;
const SHORTEST_WITH_TYPO = 5;
/** A misspelt match that is short, or has exact ones beside it, must be this much of its text. */
const TELLING_SHARE = 0.75;
const MOST_TERMS = 12;

const shareOf = (field: Field, span: Span) => (span.end - span.start) / field.letters.length;

function matchAt(entry: Entry, name: FieldName, span: Span, base: number): Match {
  const field = entry[name];
  const score =
    base +
    (isWordEdge(field, span.start) ? WORD_START_BONUS : 0) +
    (isWordEdge(field, span.end) ? WORD_END_BONUS : 0) +
    (name === "title" ? WHOLE_TITLE_BONUS * shareOf(field, span) ** 2 : 0);
  return { score, found: [field.letters.slice(span.start, span.end)] };
}

function exactMatches(entries: readonly Entry[], term: string): Matches {
  const matches: Matches = new Map();
  for (const entry of entries) {
    for (const name of FIELDS) {
      const span = findExactly(entry[name], term, name === "title");
      if (!span) continue;
      matches.set(entry, matchAt(entry, name, span, EXACT_SCORE[name]));
      break;
    }
  }
  return matches;
}

function matchTerm(entries: readonly Entry[], term: string, titleTyposOnly = false): Matches {
  const matches = exactMatches(entries, term);
  // A number that is one digit off is another number.
  if (/^\d+$/.test(term)) return matches;
  const hasExact = matches.size > 0;
  const find = typoFinder(term);
  for (const name of hasExact || titleTyposOnly ? (["title"] as const) : FIELDS) {
    if (term.length < SHORTEST_WITH_TYPO - (hasExact ? 0 : 1)) break;
    for (const entry of entries) {
      const field = entry[name];
      const isMostOfIt = term.length + 1 >= field.letters.length * TELLING_SHARE;
      if (!isMostOfIt && (hasExact || term.length < SHORTEST_WITH_TYPO)) continue;
      const span = find(field.letters, (each) => name === "title" || isReadable(field, each));
      if (span && !matches.has(entry)) {
        matches.set(entry, matchAt(entry, name, span, TYPO_SCORE[name]));
      }
    }
  }
  return matches;
}

/** Every term must match somewhere; each narrows the entries that the next one looks at. */
function matchAll(entries: readonly Entry[], terms: string[]): Matches {
  let matches: Matches | undefined;
  for (const term of terms.sort((a, b) => b.length - a.length)) {
    const next = matchTerm(matches ? [...matches.keys()] : entries, term);
    next.forEach((match, entry) => {
      const before = matches?.get(entry);
      match.score = match.score / terms.length + (before?.score ?? 0);
      if (before) match.found.push(...before.found);
    });
    matches = next;
  }
  return matches ?? new Map();
}

function matchQuery(entries: readonly Entry[], words: string[]): Matches {
  const matches = matchAll(entries, [...new Set(words)].slice(0, MOST_TERMS));
  if (words.length === 1) return matches;
  // As one term, the query finds a phrase, and forgives a typo in a word too short to have one.
  matchTerm(entries, words.join(""), true).forEach((phrase, entry) => {
    const apart = matches.get(entry);
    if (apart) phrase.score = Math.max(apart.score, phrase.score) + PHRASE_BONUS;
    matches.set(entry, phrase);
  });
  return matches;
}

/** Many mottos have the same tags, so what follows from those is worked out once. */
function oncePerTags<Value>(workOut: (tags: readonly string[]) => Value) {
  const known = new Map<string, Value>();
  return ({ tags }: Motto): Value => {
    const key = tags.join();
    const value = known.get(key) ?? workOut(tags);
    known.set(key, value);
    return value;
  };
}

function entriesOf(everything: readonly Hit[]): Entry[] {
  const names = (tag: string) => [tag, ...LANGUAGES.map((language) => tagLabel(tag, language))];
  const tagField = oncePerTags((tags) => fieldOf(tags.flatMap(names).join(" ")));
  return everything.map(({ motto, tagKeys }, position) => ({
    motto,
    position,
    tagKeys,
    title: fieldOf(motto.title),
    tags: tagField(motto),
    description: fieldOf(motto.description),
  }));
}

export type MottoSearch = (query: string) => readonly Hit[];

/**
 * Hits come best first; ties, and an empty query, keep the order given. The first query prepares
 * the texts, so browsing does not wait for that.
 */
export function mottoSearch(mottos: readonly Motto[]): MottoSearch {
  const tagKeysOf = oncePerTags((tags) => tags.map(tagKey));
  const everything = mottos.map((motto) => ({ motto, tagKeys: tagKeysOf(motto), found: [] }));
  let entries: Entry[] | undefined;
  return (query) => {
    const typed = query.trim();
    if (!typed) return everything;
    const words = foldWords(typed);
    // Folding leaves nothing of a query such as "%" or an emoji.
    if (!words) {
      return everything.filter(({ motto }) => (motto.title + motto.description).includes(typed));
    }
    const ranked: (Hit & { score: number; position: number })[] = [];
    entries ??= entriesOf(everything);
    matchQuery(entries, words.split(" ")).forEach(({ score, found }, entry) => {
      const { motto, tagKeys, position } = entry;
      ranked.push({ motto, tagKeys, found, score, position });
    });
    return ranked.sort((a, b) => b.score - a.score || a.position - b.position);
  };
}
