import { LANGUAGES } from "../../schemas/basics";
import type { Motto } from "../../schemas/mottos";
import { splitDescription } from "./description";
import { fieldOf, type Field } from "./fields";
import { foldWords } from "./fold";
import { tagLabel } from "./themes";

/** How much a word says about a motto, by where it stands. */
export const WEIGHTS = {
  title: 90,
  firstKeyword: 104,
  keyword: 80,
  tag: 60,
  tagline: 50,
  designIdea: 30,
};
/** Keywords come in order of importance; each loses this much, down to the plain weight. */
const KEYWORD_STEP = 6;
/** "Bahn" says less about a motto than "Deutsche Bahn" does. */
const PART_OF_KEYWORD = 0.8;
const CLASSIC_KEYWORDS = ["Klassiker", "klassisch", "classic"];

export interface Entry {
  /** Its place in the archive as given. */
  position: number;
  title: Field;
  /** Folded and without spaces, to tell whether words stand side by side. */
  description: string;
}

export interface SearchIndex {
  entries: Entry[];
  /** For each folded word, the entries that have it and its weight in each. */
  words: Map<string, Map<Entry, number>>;
}

export function searchIndexOf(mottos: readonly Motto[]): SearchIndex {
  const words: SearchIndex["words"] = new Map();
  // Tags and keywords repeat from motto to motto, and folding is most of the work.
  const folded = new Map<string, string[]>();

  function add(entry: Entry, some: readonly string[], weight: number) {
    for (const word of some) {
      let weights = words.get(word);
      if (!weights) words.set(word, (weights = new Map()));
      if (weight > (weights.get(entry) ?? 0)) weights.set(entry, weight);
    }
  }

  function addPhrase(entry: Entry, phrase: string, weight: number) {
    let parts = folded.get(phrase);
    if (!parts) folded.set(phrase, (parts = foldWords(phrase).split(" ")));
    add(entry, [parts.join("")], weight);
    if (parts.length > 1) add(entry, parts, weight * PART_OF_KEYWORD);
  }

  const entries = mottos.map((motto, position) => {
    const lines = splitDescription(motto.description);
    const [tagline, designIdea] = [foldWords(lines.tagline), foldWords(lines.designIdea)];
    const description = (tagline + designIdea).replaceAll(" ", "");
    const entry = { position, title: fieldOf(motto.title), description };
    add(entry, foldWords(motto.title).split(" "), WEIGHTS.title);
    add(entry, tagline.split(" "), WEIGHTS.tagline);
    add(entry, designIdea.split(" "), WEIGHTS.designIdea);
    [...motto.keywords, ...(motto.classic ? CLASSIC_KEYWORDS : [])].forEach((keyword, at) =>
      addPhrase(
        entry,
        keyword,
        Math.max(WEIGHTS.keyword, WEIGHTS.firstKeyword - at * KEYWORD_STEP),
      ),
    );
    for (const tag of motto.tags) {
      for (const name of [tag, ...LANGUAGES.map((language) => tagLabel(tag, language))]) {
        addPhrase(entry, name, WEIGHTS.tag);
      }
    }
    return entry;
  });
  return { entries, words };
}
