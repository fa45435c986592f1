import fc from "fast-check";
import { expect, test } from "vitest";
import { formatEuros, parseEuros } from "./money";

test.each(["29,90", "29.90", "29,9 €", "€29.9", " 29,90 EUR"])("%s is 2990 cents", (typed) => {
  expect(parseEuros(typed)).toBe(2990);
});

test("whole euros may end in a dash", () => {
  expect(["30", "30,-", "30,"].map(parseEuros)).toEqual([3000, 3000, 3000]);
});

test.each(["", "abc", "-5", "1.250", "1,250", "1,2,3", "1e3"])("%j is no clear amount", (typed) => {
  expect(parseEuros(typed)).toBeNull();
});

test("an amount that was shown reads back the same, in either language", () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom("en", "de"), (cents, language) => {
      expect(parseEuros(formatEuros(cents, language))).toBe(cents);
    }),
  );
});
