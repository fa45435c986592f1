import fc from "fast-check";
import { expect, test } from "vitest";
import { filterHits } from "./filter";
import { foldText } from "./fold";
import { markMatches } from "./marks";
import { nearThemes } from "./nearThemes";
import { mottoSearch } from "./search";
import { similarMottos } from "./similar";
import { typoFinder } from "./typo";

const motto = (title: string, description = "", tags: string[] = [], language = "de"): any => ({
  id: title,
  title,
  description,
  tags,
  keywords: [],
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
  ["lasvegas", ["Abspann", "ABI Vegas"]],
  ["jakcpot", ["ABI Vegas"]],
  ["Serien", ["Abspann", "ABIkalypse"]],
  ["luxury", ["ABI Vegas"]],
  ["dialekt", ["Pens Down"]],
  ["звонок", ["Выпуск 404"]],
  ["%", ["Pens Down"]],
  ["isport", []],
  ["405", []],
  ["vegas quokka quartett", []],
  [".*", []],
])("%s finds %j", (query, expected) => {
  expect(titles(query)).toEqual(expected);
});

const about = (title: string, ...keywords: string[]) => ({ ...motto(title), keywords });
const byTopic = mottoSearch([
  about("Well Done", "burger"),
  about("KebABI", "Döner", "Imbiss"),
  about("Otter Here", "animals", "party"),
  about("ABIruto", "Anime"),
  about("ABI Potter", "Harry Potter", "Buch"),
  about("ABIza", "Strand", "Urlaub", "TikTok"),
  about("Sandbank", "Tante", "Strand"),
  about("ABIpfiff", "Fußball", "Kante"),
]);

test.each([
  ["Döner", ["KebABI"]],
  ["Anime", ["ABIruto"]],
  ["Tante", ["Sandbank"]],
  ["animal", ["Otter Here"]],
  ["parties", ["Otter Here"]],
  ["Bücher", ["ABI Potter"]],
  ["hary poter", ["ABI Potter"]],
  ["Fusbal", ["ABIpfiff"]],
  ["Ball", ["ABIpfiff"]],
  ["tik tok", ["ABIza"]],
  ["Strandurlaub", ["ABIza", "Sandbank"]],
  ["Motto mit Stränden", ["ABIza", "Sandbank"]],
])("by topic, %s finds %j", (query, expected) => {
  expect(byTopic(query)).toMatchObject(
    expected.map((title) => ({ motto: { title }, partly: false })),
  );
});

test("where nothing has every word, what has half of them is offered as such", () => {
  expect(byTopic("Imbiss Quokka")).toMatchObject([{ motto: { title: "KebABI" }, partly: true }]);
});

test("an empty result leads to the themes of its word's parts", () => {
  expect(search("Jackpudding")).toEqual([]);
  expect(nearThemes(search, "Jackpudding")[0]).toBe("travel");
});

test("similar mottos are first those with a rare keyword in common", () => {
  const [own, ...others] = [
    about("A", "funny", "Poker"),
    about("B", "funny"),
    about("C", "poker"),
    about("D", "funny"),
    about("E"),
  ];
  expect(similarMottos(own, others, 5).map(({ title }) => title)).toEqual(["C", "B", "D"]);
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
