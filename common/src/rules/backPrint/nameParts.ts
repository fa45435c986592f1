import { foldWords } from "../mottos/fold";
import { filedUnder, type PersonName } from "../names";

const TITLE = /^(?:herrn?|frau|hr|fr|mrs?|ms|miss|mx|sir|dr|prof)(?:\.|\s|$)/i;

/** "Frau Dr." is no first name, so a teacher's name is never shortened to it. */
export const hasTitle = (name: string): boolean => TITLE.test(name);

/** The last word is the surname, with the particles before it: "Max | von der Heide". */
export function splitName(name: string): PersonName {
  const words = name.split(" ");
  let start = words.length - 1;
  while (start > 1 && filedUnder(words.slice(start - 1).join(" ")) === words.at(-1)) start--;
  return { firstName: words.slice(0, start).join(" "), surname: words.slice(start).join(" ") };
}

/** Equal for names that differ only in case or in the shape of an apostrophe. */
export const nameKey = (name: string): string => name.toLowerCase().replace(/[’‘`´]/g, "'");

/** A name's words, equal for Müller, Mueller and MULLER. */
export const looseWords = (name: string): string[] => foldWords(name).split(" ").filter(Boolean);

/** Equal for spellings of one name, in any order of its words. */
export const looseKey = (name: string): string => looseWords(name).sort().join(" ");

export function countBy<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const counts = new Map<string, number>();
  for (const key of items.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
