import fc from "fast-check";
import { expect, test } from "vitest";
import { sameTextKey } from "./fold";
import { likeness, lookAlikeFinder } from "./likeness";
import { comingGraduationYear, fillYears } from "./year";

const find = lookAlikeFinder(["ABIkalypse", "ABI Vegas", "HawABI", "🎓🎉"], (title) => title);

test.each([
  ["abikalipse", ["ABIkalypse"]],
  ["Abi Vegas – um jeden Punkt gepokert", ["ABI Vegas"]],
  ["🎓 🎉", ["🎓🎉"]],
  ["HarABI", []],
  ["ABI", []],
  ["", []],
])("%s looks like %j", (text, expected) => {
  expect(find(text)).toEqual(expected);
});

test("likeness is symmetric, between 0 and 1, and full for the same text", () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (one, other) => {
      expect(likeness(one, other)).toBe(likeness(other, one));
      expect(likeness(one, other)).toBeGreaterThanOrEqual(0);
      expect(likeness(one, other)).toBeLessThanOrEqual(1);
      expect(likeness(`x${one}`, `X${one}`)).toBe(1);
    }),
  );
});

test("case and spacing make no other text, but an umlaut does", () => {
  expect(sameTextKey("Große  Pause")).toBe(sameTextKey("GROSSEPAUSE"));
  expect(sameTextKey("schön")).not.toBe(sameTextKey("schon"));
});

test("the year fills both placeholders and nothing else", () => {
  expect(fillYears("{yy} {year} {years} {name}", { year: 2031 })).toBe("31 2031 13 {name}");
  expect(fillYears("{years} Jahre", { year: 2031, schoolYears: 12 })).toBe("12 Jahre");
  expect(comingGraduationYear("2027-06-30T00:00:00Z")).toBe(2027);
  expect(comingGraduationYear("2027-09-01T00:00:00Z")).toBe(2028);
});
