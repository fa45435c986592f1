import fc from "fast-check";
import { expect, test } from "vitest";
import { ambiguousAmount, CURRENCIES, formatMoney, parseMoney } from "./money";

test.each(["29,90", "29.90", "29,9 €", "€29.9", " 29,90 EUR"])("%s is 2990 cents", (typed) => {
  expect(parseMoney(typed, "EUR")).toBe(2990);
});

test("francs may be typed the Swiss way", () => {
  expect(parseMoney("Fr. 1’250.–", "CHF")).toBe(125_000);
});

test("whole euros may end in a dash", () => {
  expect(["30", "30,-", "30,"].map((typed) => parseMoney(typed, "EUR"))).toEqual([
    3000, 3000, 3000,
  ]);
});

test.each(["", "abc", "-5", "1.250", "1,250", "1,2,3", "1e3", "£30"])(
  "%j is no clear amount",
  (typed) => {
    expect(parseMoney(typed, "EUR")).toBeNull();
  },
);

test("an amount that was shown reads back the same, in either language", () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom("en", "de"),
      fc.constantFrom(...CURRENCIES),
      (cents, language, currency) => {
        expect(parseMoney(formatMoney(cents, currency, language), currency)).toBe(cents);
      },
    ),
  );
});

test("an amount with only a thousands mark is ambiguous, and nothing else is", () => {
  for (const typed of ["1.000", "1,000", "€ 1.000"])
    expect(ambiguousAmount(typed, "EUR")).toBe("1000");
  for (const typed of ["1000", "1.000,00", "1.00", "0.125", "ten"]) {
    expect(ambiguousAmount(typed, "EUR")).toBeNull();
  }
});
