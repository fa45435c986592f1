// All words here are folded, so "Bücher" arrives as "bucher" and needs no rule for its umlaut.

const ENDINGS = ["", ..."s e n es en er em ern in innen ig isch ing ed".split(" ")];
/** Anything shorter joins strangers: "Döner" and "done" would share "don". */
const SHORTEST_STEM = 4;

const takes = (stem: string, ending: string) =>
  stem.length >= SHORTEST_STEM - (ending === "s" ? 1 : 0) &&
  (ending !== "n" || /(e|er|el)$/.test(stem));

/** What may be the same German or English word in another number, case or tense. */
export function wordForms(word: string): Set<string> {
  const stems = ENDINGS.flatMap((ending) => {
    const stem = word.slice(0, word.length - ending.length);
    return word.endsWith(ending) && takes(stem, ending) ? stem : [];
  });
  const forms = [word, ...stems].flatMap((stem) => [
    stem,
    ...ENDINGS.filter((ending) => takes(stem, ending)).map((ending) => stem + ending),
  ]);
  return new Set([
    ...forms,
    word.replace(/(?<=..)ies$/, "y"),
    word.replace(/(?<=..)y$/, "ies"),
    word.replace(/(?<=..)(.)\1(ing|ed)$/, "$1"),
  ]);
}

const FILLERS = new Set(
  `a an and about for in of on or something the to with theme themed motto mottos mottoes slogan
  slogans idea ideas pun puns am das dem den der des die ein eine etwas fur im irgendwas mit oder
  uber und vom von was zu zum zur thema abimotto abimottos spruch spruche idee ideen wortspiel`.split(
    /\s+/,
  ),
);

/** Words that people put around a topic, as in "Motto mit Hund". */
export const isFiller = (word: string): boolean => FILLERS.has(word);
