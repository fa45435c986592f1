import fc from "fast-check";
import { expect, test } from "vitest";
import { filterHits } from "./filter";
import { foldText } from "./fold";
import { markMatches } from "./marks";
import { mottoSearch } from "./search";
import { similarMottos } from "./similar";
import { typoFinder } from "./typo";

const motto = (title: string, description = "", tags: string[] = [], language = "de"): any => ({
  id: title,
  title,
  description,
  tags,
  language,
  trademark: false,
});
const ARCHIVE = [
  motto("Abspann", "Viva Las Vegas, sagen die Überlebenden.", ["film", "travel"]),
  motto("ABI Vegas", "Jackpot geknackt.", ["travel", "luxury"]),
  motto("ABIkalypse", "Große Stille.", ["film"]),
  motto("Pens Down", "Mind this portal, 100 %.", ["Dialekt", "travel"], "en"),
  motto("Выпуск 404", "Последний звонок"),
];
const search = mottoSearch(ARCHIVE);
const titles = (query: string) => search(query).map((hit) => hit.motto.title);
const marked = (text: string, query: string) =>
  markMatches(text, mottoSearch([motto(text)])(query)[0]!.found)
    .map((part) => (part.marked ? `[${part.text}]` : part.text))
    .join("");

test.each([
  ["vegas", ["ABI Vegas", "Abspann"]],
  ["vegas abi", ["ABI Vegas"]],
  ["aib vegas", ["ABI Vegas"]],
  ["abi kalypse", ["ABIkalypse"]],
  ["GROSSE", ["ABIkalypse"]],
  ["lasvegas", ["Abspann"]],
  ["jakcpot", ["ABI Vegas"]],
  ["Serien", ["Abspann", "ABIkalypse"]],
  ["luxury", ["ABI Vegas"]],
  ["dialekt", ["Pens Down"]],
  ["звонок", ["Выпуск 404"]],
  ["%", ["Pens Down"]],
  ["isport", []],
  ["405", []],
  ["vegas stille", []],
  [".*", []],
])("%s finds %j", (query, expected) => {
  expect(titles(query)).toEqual(expected);
});

test("marks the text as it is written", () => {
  expect(marked("Die Überlebenden", "ueberleb")).toBe("Die [Überleb]enden");
  expect(marked("ABI Vegas!", "abivegas")).toBe("[ABI Vegas]!");
  expect(marked("Große Abenteuer, ja", "teuer gross")).toBe("[Groß]e Aben[teuer], ja");
  expect(marked("ABIkalypse", "kalipse")).toBe("ABI[kalypse]");
});

test("each count says what choosing that filter would show", () => {
  const { hits, tagCounts, languageCounts } = filterHits(search(""), {
    tag: "Reisen",
    language: "de",
  });
  expect(hits.map((hit) => hit.motto.title)).toEqual(["Abspann", "ABI Vegas"]);
  expect(Object.fromEntries(tagCounts)).toEqual({ film: 2, travel: 2, luxury: 1 });
  expect(languageCounts).toEqual({ de: 2, en: 1 });
});

test("similar mottos share a theme and the language, the main theme first", () => {
  const similar = similarMottos(ARCHIVE[0], ARCHIVE, 5);
  expect(similar.map(({ title }) => title)).toEqual(["ABIkalypse", "ABI Vegas"]);
});

const letters = (alphabet: string, minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength });

test("a term is found exactly when some one-typo spelling of it occurs", () => {
  const spellings = (term: string) =>
    [...term].flatMap((letter, at) => {
      const [before, after] = [term.slice(0, at), term.slice(at + 1)];
      const swapped = before + after.slice(0, 1) + letter + after.slice(1);
      return [`${before}.?${after}`, `${before}${letter}.${after}`, swapped];
    });
  fc.assert(
    fc.property(letters("abc", 3, 7), letters("abc", 0, 14), (term, text) => {
      const occurs = new RegExp(spellings(term).join("|")).test(text);
      expect(typoFinder(term)(text) !== undefined).toBe(occurs);
    }),
    { numRuns: 3000 },
  );
});

test("any piece of a title finds it, in any case and spelling of its umlauts", () => {
  fc.assert(
    fc.property(letters("abnstäöüß ", 1, 20), fc.nat(19), fc.nat(19), (title, start, length) => {
      const piece = title.slice(start, start + length + 1);
      const spelt = piece.replaceAll("ä", "ae").replaceAll("ö", "o").toUpperCase();
      expect(foldText(spelt)).toBe(foldText(piece));
      expect(mottoSearch([motto(title)])(spelt)).toHaveLength(1);
    }),
  );
});

test("marking never changes the text, whatever is typed", () => {
  const anyText = fc.string({ unit: "binary", maxLength: 30 });
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, query, after) => {
      const text = `${before} ${query} ${after}`;
      for (const { found } of mottoSearch([motto(text)])(query)) {
        expect(markMatches(text, found).reduce((all, part) => all + part.text, "")).toBe(text);
      }
    }),
  );
});
