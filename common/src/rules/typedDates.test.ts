import fc from "fast-check";
import { expect, test } from "vitest";
import { readingsOfDate } from "./typedDates";

const days = fc.date({
  min: new Date("1950-01-01"),
  max: new Date("2049-12-31"),
  noInvalidDate: true,
});
const spell = (date: Date, locale: string, dateStyle: "short" | "medium" | "long") =>
  date.toLocaleDateString(locale, { dateStyle, timeZone: "UTC" });
const iso = (date: Date) => date.toISOString().slice(0, 10);

test("every usual English and German spelling gives the same day", () => {
  fc.assert(
    fc.property(days, (date) => {
      const spellings = ["de", "de-AT", "en-GB", "en-US"].flatMap((locale) => [
        spell(date, locale, "medium"),
        spell(date, locale, "long"),
      ]);
      for (const typed of [...spellings, spell(date, "de", "short"), iso(date)]) {
        expect(readingsOfDate(typed), typed).toEqual([iso(date)]);
      }
    }),
  );
});

test("a date with slashes is never read as another day alone", () => {
  fc.assert(
    fc.property(days, fc.constantFrom("en-GB", "en-US"), (date, locale) => {
      expect(readingsOfDate(spell(date, locale, "short"))).toContain(iso(date));
    }),
  );
});

test.each([
  ["14th of March 2009", ["2009-03-14"]],
  [" 14. 3. 09 ", ["2009-03-14"]],
  ["14032009", ["2009-03-14"]],
  ["01/02/2009", ["2009-02-01", "2009-01-02"]],
  ["29.2.2009", []],
  ["14.3.", []],
  ["14.3.209", []],
  ["soon", []],
])("%s reads as %j", (typed, readings) => {
  expect(readingsOfDate(typed)).toEqual(readings);
});
