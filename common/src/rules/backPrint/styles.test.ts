import fc from "fast-check";
import { expect, test } from "vitest";
import { changedNames } from "./changes";
import { doubtsAboutNames } from "./doubts";
import { splitName } from "./nameParts";
import { styledNames } from "./styles";

const person = (name: string) => ({ ...splitName(name), spelling: null, verbatim: 0 as const });
const styled = (style, ...names: string[]) => styledNames(names.map(person), style);

test("a style shortens as far as namesakes allow", () => {
  expect(styled("first", "Lena Kunz", "Lena Müller", "Ben Zimmer")).toEqual([
    "Lena K.",
    "Lena M.",
    "Ben",
  ]);
  expect(styled("initial", "Max von der Heide", "Ida Özdemir", "Jo Li", "伟 王", "Cher")).toEqual([
    "Max von der H.",
    "Ida Ö.",
    "Jo L.",
    "伟 王",
    "Cher",
  ]);
  expect(styled("first", "Tim Schmidt", "Tim Schmitt", "Herr Adler")).toEqual([
    "Tim Schmidt",
    "Tim Schmitt",
    "Herr Adler",
  ]);
});

test("different people never look alike, in any style and any order", () => {
  const name = fc
    .tuple(
      fc.constantFrom("Lena", "Ben", "Lena M.", "Anna Lena"),
      fc.constantFrom("Müller", "Müller-Lee", "Meier", "Mey", "M", "von Mey", "O'Neil", "王"),
    )
    .map((parts) => parts.join(" "));
  fc.assert(
    fc.property(
      fc.uniqueArray(name),
      fc.constantFrom("full", "initial", "first"),
      (names, style) => {
        const printed = styled(style, ...names);
        expect(new Set(printed).size).toBe(names.length);
        expect(styled(style, ...names.toReversed())).toEqual(printed.toReversed());
        printed.forEach((each, at) => expect(names[at]).toContain(each.replace(/\.$/, "")));
      },
    ),
    { seed: 14 },
  );
});

test.each([
  ["lena müller", ["lowerCase"]],
  ["Lena MÜLLER", ["upperCase"]],
  ["Lena 🇩🇪", ["emoji"]],
  ...["Max von Arnim", "Lena M.", "John Smith III", "王伟", "محمد علي", "ნინო ბერიძე"].map(
    (name) => [name, []],
  ),
])("%s raises %j", (name: string, doubts) => {
  expect(doubtsAboutNames([{ name, whole: name, accountName: null }])).toEqual([doubts]);
});

test("the changes of names lead from the old list to the new one", () => {
  const list = fc.uniqueArray(
    fc.record({ id: fc.constantFrom(..."abcdef"), name: fc.constantFrom("Ben", "Lena", "Mia") }),
    { selector: ({ id }) => id },
  );
  fc.assert(
    fc.property(list, list, (before, after) => {
      const names = before.map(({ name }): string => name);
      for (const { from, to } of changedNames(before, after).slice(1)) {
        if (from) names.splice(names.indexOf(from), 1);
        if (to) names.push(to);
      }
      expect(names.sort()).toEqual(after.map(({ name }) => name).sort());
    }),
    { seed: 14 },
  );
});
