import type { NameOrder } from "../../schemas/backPrint";
import { compareText, filedUnder, type PersonName } from "../names";
import { hasTitle, looseWords } from "./nameParts";

/** Model-written: frequent first names at German- and English-speaking schools that are rare as surnames. */
const FIRST_NAMES = `aaron alexander alina amelie amelia amy andreas anna annika anton antonia ava ben
  benjamin carla charlotte chiara chloe christian clara daniel david dominik elena elias elif elisa
  ella emil emilia emily emma eric erik ethan eva fabian fatima felix finn florian franziska frieda
  greta hanna hannah harry henri ida isabel isabella jack jakob jan jana jannik jasmin jessica johanna
  johannes john jonas jonathan josephine joshua julia julian justus katharina kevin lara laura lea
  lena leo leon leonie liam lilly lily lina linus lisa louis luca lucas lucy luis luisa lukas maja mara
  maria marie marlene mary mats max maximilian maya mehmet melina mia michael mila mohammed moritz nele
  nico niklas nina noah nora ole oliver olivia oskar paul paula pauline philipp pia sabine samuel sara
  sarah sebastian sofia sophia sophie stefan theo tim tobias tom valentin vanessa victoria vincent zeynep zoe`;

const firstWord = (name: string) => looseWords(name)[0] ?? "";

const isSorted = (cells: readonly string[], keyOf: (cell: string) => string) =>
  cells.every((cell, at) => at === 0 || compareText(keyOf(cells[at - 1]!), keyOf(cell)) <= 0);

/** So many rows are not in alphabetical order by chance. */
const SORTED_ROWS = 6;

/**
 * Which half of these pairs is the surname, as far as they show it: by first names, titles and
 * particles, by the people who are known already, or else by the column that they are sorted on.
 */
export function evidentOrder(
  pairs: readonly (readonly [string, string])[],
  known: readonly PersonName[],
): { order: NameOrder; signs: number } | null {
  const firstNames = new Set([
    ...looseWords(FIRST_NAMES),
    ...known.map(({ firstName }) => firstWord(firstName)),
  ]);
  const surnames = new Set(known.map(({ surname }) => firstWord(surname)));
  const leaning = (cell: string) =>
    Number(firstNames.has(firstWord(cell)) || hasTitle(cell)) -
    Number(surnames.has(firstWord(cell)) || filedUnder(cell) !== cell);
  const votes = pairs.map(([left, right]) => leaning(right) - leaning(left));
  const forSurname = votes.filter((vote) => vote > 0).length;
  const against = votes.filter((vote) => vote < 0).length;
  if (forSurname > 3 * against) return { order: "surnameFirst", signs: forSurname };
  if (against > 3 * forSurname) return { order: "firstNameFirst", signs: against };

  if (pairs.length < SORTED_ROWS) return null;
  const [left, right] = [0, 1].map((side) => {
    const cells = pairs.map((pair) => pair[side]!);
    return isSorted(cells, filedUnder) || isSorted(cells, String);
  });
  return left === right ? null : { order: left ? "surnameFirst" : "firstNameFirst", signs: 0 };
}
