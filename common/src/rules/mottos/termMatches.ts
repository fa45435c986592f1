import { findExactly, isWordEdge } from "./fields";
import { WEIGHTS, type Entry, type SearchIndex } from "./searchIndex";
import { isOneTypoFrom, typoFinder, type Span } from "./typo";
import { wordForms } from "./wordForms";

export interface Match {
  score: number;
  /** The folded pieces of text that matched. */
  found: string[];
}
export type Matches = Map<Entry, Match>;

/** How much of a word's weight counts, by how the term relates to it. */
const SHARES = { same: 1, form: 0.9, start: 0.55, end: 0.5, inside: 0.3, typo: 0.7, half: 0.45 };
const TITLE_SCORES = { piece: 25, typo: 15, wordStart: 12, wordEnd: 6, whole: 130 };

/** In letters. Below these, a match is chance more often than not. */
const SHORTEST = { end: 4, inside: 6, typo: 5, freeTypo: 7, typoInDesign: 9, half: 3 };
/** A short misspelt term must be this much of a title. */
const TELLING_SHARE = 0.75;

function keepBest(matches: Matches, entry: Entry, score: number, ...found: string[]) {
  if (score > (matches.get(entry)?.score ?? 0)) matches.set(entry, { score, found });
}

function addWord(index: SearchIndex, matches: Matches, word: string, share: number, piece = word) {
  index.words
    .get(word)
    ?.forEach((weight, entry) => keepBest(matches, entry, weight * share, piece));
}

function addTitle(matches: Matches, entry: Entry, span: Span, base: number) {
  const { title } = entry;
  const score =
    base +
    (isWordEdge(title, span.start) ? TITLE_SCORES.wordStart : 0) +
    (isWordEdge(title, span.end) ? TITLE_SCORES.wordEnd : 0) +
    TITLE_SCORES.whole * ((span.end - span.start) / title.letters.length) ** 2;
  keepBest(matches, entry, score, title.letters.slice(span.start, span.end));
}

const knownForms = ({ words }: SearchIndex, term: string) =>
  [...wordForms(term)].filter((form) => words.has(form));

export function formMatches(index: SearchIndex, term: string): Matches {
  const matches: Matches = new Map();
  for (const form of knownForms(index, term)) {
    const piece = form.startsWith(term) ? term : form;
    addWord(index, matches, form, form === term ? SHARES.same : SHARES.form, piece);
  }
  return matches;
}

/** The term as a part of longer words: still being typed, or one half of a compound. */
function addPieces(index: SearchIndex, matches: Matches, term: string) {
  for (const word of index.words.keys()) {
    if (word.length <= term.length || !word.includes(term)) continue;
    if (word.startsWith(term)) addWord(index, matches, word, SHARES.start, term);
    else if (word.endsWith(term) && term.length >= SHORTEST.end) {
      addWord(index, matches, word, SHARES.end, term);
    } else if (term.length >= SHORTEST.inside) addWord(index, matches, word, SHARES.inside, term);
  }
  for (const entry of index.entries) {
    const span = findExactly(entry.title, term);
    if (span) addTitle(matches, entry, span, TITLE_SCORES.piece);
  }
}

const withoutDoubles = (word: string) => word.replace(/(.)\1/g, "$1");

/** Short words have many real neighbours, so they need their first letter and a weighty place. */
function addMisspeltWords(index: SearchIndex, matches: Matches, term: string) {
  const isLong = term.length >= SHORTEST.freeTypo;
  const leastWeight =
    term.length >= SHORTEST.typoInDesign ? 0 : isLong ? WEIGHTS.tagline : WEIGHTS.tag;
  const single = withoutDoubles(term);
  index.words.forEach((weights, word) => {
    const isNear =
      word[0] === term[0]
        ? isOneTypoFrom(word, term) || withoutDoubles(word) === single
        : isLong && isOneTypoFrom(word, term);
    if (!isNear) return;
    weights.forEach((weight, entry) => {
      if (weight >= leastWeight) keepBest(matches, entry, weight * SHARES.typo, word);
    });
  });
}

function addMisspeltTitles(index: SearchIndex, matches: Matches, term: string, anyPiece: boolean) {
  const find = typoFinder(term);
  for (const entry of index.entries) {
    const { letters } = entry.title;
    if (!anyPiece && term.length < letters.length * TELLING_SHARE) continue;
    const span = find(letters);
    if (span) addTitle(matches, entry, span, TITLE_SCORES.typo);
  }
}

/** "Strandurlaub" finds "Strand" and "Urlaub", and first what has both. */
function addHalves(index: SearchIndex, matches: Matches, term: string) {
  for (let at = SHORTEST.half; at <= term.length - SHORTEST.half; at++) {
    const [left, right] = [term.slice(0, at), term.slice(at)];
    const halves = [formMatches(index, left), formMatches(index, right)] as const;
    const bothKnown = halves.every(({ size }) => size > 0);
    halves[0].forEach((first, entry) => {
      const second = halves[1].get(entry);
      if (second) keepBest(matches, entry, (first.score + second.score) / 2, left, right);
    });
    [left, right].forEach((half, side) => {
      // Beside letters that mean nothing, only a long word is more than chance.
      if (half.length < (bothKnown ? SHORTEST.end : SHORTEST.inside)) return;
      halves[side]?.forEach(({ score, found }, entry) => {
        if (score > WEIGHTS.tagline) keepBest(matches, entry, score * SHARES.half, ...found);
      });
    });
  }
}

const LONGEST_COMPOUND = 40;

/**
 * Where one folded term matches. A word that the archive knows is taken as meant, and gets no hits
 * by typo. `amongOthers` says that other terms narrow the result, which makes a short typo safe.
 */
export function termMatches(index: SearchIndex, term: string, amongOthers = false): Matches {
  const matches = formMatches(index, term);
  const isKnown = matches.size > 0;
  addPieces(index, matches, term);
  // A number that is one digit off is another number.
  if (isKnown || /^\d+$/.test(term) || term.length < SHORTEST.typo - 1) return matches;

  const isPiece = matches.size > 0;
  if (amongOthers || term.length >= SHORTEST.typo) addMisspeltWords(index, matches, term);
  addMisspeltTitles(index, matches, term, !isPiece && term.length >= SHORTEST.freeTypo);
  if (matches.size === 0 && term.length <= LONGEST_COMPOUND) addHalves(index, matches, term);
  return matches;
}

/** Where several words match as one: a title with at most one typo, or a keyword such as "TikTok". */
export function phraseMatches(index: SearchIndex, words: readonly string[]): Matches {
  const phrase = words.join("");
  const matches = formMatches(index, phrase);
  const isKnown = matches.size > 0;
  for (const entry of index.entries) {
    const span = findExactly(entry.title, phrase);
    if (span) addTitle(matches, entry, span, TITLE_SCORES.piece);
  }
  if (!isKnown && phrase.length >= SHORTEST.typo && !/\d/.test(words.at(-1) ?? "")) {
    addMisspeltTitles(
      index,
      matches,
      phrase,
      matches.size === 0 && phrase.length > SHORTEST.freeTypo,
    );
    if (phrase.length >= SHORTEST.freeTypo) addMisspeltWords(index, matches, phrase);
  }
  return matches;
}
