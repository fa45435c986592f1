import { foldWords } from "./fold";
import type { MottoSearch } from "./search";
import { themeOf, type Theme } from "./themes";
import { isFiller } from "./wordForms";

const PIECE = 5;
const WORDS_TRIED = 3;
const HITS_COUNTED = 5;
const WIDE_THEMES: Theme[] = ["selfMockery", "party", "film", "farewell"];

/** For a query without hits: the themes that its words' beginnings and ends lead to, then wide ones. */
export function nearThemes(search: MottoSearch, query: string): Theme[] {
  const words = foldWords(query)
    .split(" ")
    .filter((word) => word && !isFiller(word))
    .slice(0, WORDS_TRIED);
  const pieces = new Set(words.flatMap((word) => [word, word.slice(0, PIECE), word.slice(-PIECE)]));
  const votes = new Map<Theme, number>();
  for (const { motto } of [...pieces].flatMap((piece) => search(piece).slice(0, HITS_COUNTED))) {
    const theme = motto.tags.map(themeOf).find(Boolean);
    if (theme) votes.set(theme, (votes.get(theme) ?? 0) + 1);
  }
  const near = [...votes].sort(([, a], [, b]) => b - a).map(([theme]) => theme);
  return [...new Set([...near, ...WIDE_THEMES])].slice(0, WIDE_THEMES.length);
}
