import fc from "fast-check";
import { expect, test } from "vitest";
import { compareNames, fullName, numberNamesakes, withNamesakeNumber } from "./names";

const name = fc.record({
  firstName: fc.constantFrom("Lena", "Léna", "Ömer", "王"),
  surname: fc.constantFrom("Müller", "Muller", "von Arnim", "Arnim", "de la Cruz", "von", "علي"),
});

test("surnames sort in German dictionary order, skipping particles", () => {
  const surnames = ["Zimmer", "Özdemir", "Kunz", "Kühn", "von Arnim", "van Leeuwen", "Meyer"];
  const sorted = surnames.map((surname) => ({ firstName: "A", surname })).sort(compareNames);
  expect(sorted.map(({ surname }) => surname).join(", ")).toBe(
    "von Arnim, Kühn, Kunz, van Leeuwen, Meyer, Özdemir, Zimmer",
  );
});

test("the order does not depend on the order given", () => {
  fc.assert(
    fc.property(fc.array(name), (names) => {
      expect([...names].reverse().sort(compareNames)).toEqual([...names].sort(compareNames));
    }),
  );
});

test("namesakes can always be told apart", () => {
  fc.assert(
    fc.property(fc.array(name), (names) => {
      const shown = numberNamesakes(names).map((n) =>
        withNamesakeNumber(fullName(n), n.namesakeNumber),
      );
      expect(new Set(shown).size).toBe(names.length);
    }),
  );
});
