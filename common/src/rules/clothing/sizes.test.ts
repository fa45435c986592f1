import fc from "fast-check";
import { expect, test } from "vitest";
import { sortSizes } from "./sizes";

const sorted = (names: string[]) =>
  sortSizes(names.map((name) => ({ name }))).map(({ name }) => name);

test.each([
  "S, M, L, XL, 2X, 3X, 4XL",
  "XS/S, M/L, XL/XXL, 3XL",
  "S (36/38), L (44/46), XL",
  "S 36/38, M 40/42, XL, One size",
  "Women XS, Women S, Women L, Women XXL",
  "Women's Small, Women's Large, Women's X-Large, Women's 2X-Large",
  "YXS, YS, YM, YL, YXL",
  "S, M, YS, YM",
  "104, 116, 128",
  "5-6 years, 7-8 years, 9-11 years",
])("%s sort like this from any order", (list) => {
  const sizes = list.split(", ");
  fc.assert(
    fc.property(fc.shuffledSubarray(sizes, { minLength: sizes.length }), (typed) => {
      expect(sorted(typed)).toEqual(sizes);
    }),
  );
});

test("cuts stay together, in the order in which they were first given", () => {
  expect(sorted(["Women L", "Men L", "Women S", "M", "Men S"])).toEqual([
    "M",
    "Women S",
    "Women L",
    "Men S",
    "Men L",
  ]);
});

test("sorting loses no size, and a second time changes nothing", () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[SMLXY2/ (-]{1,5}$/)), (names) => {
      expect(sorted(names).toSorted()).toEqual(names.toSorted());
      expect(sorted(sorted(names))).toEqual(sorted(names));
    }),
  );
});
