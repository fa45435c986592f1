import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { expect, test } from "vitest";
import { writeCsv } from "./csv";

test("numbers, money and flags follow the language", () => {
  const table = { columns: ["a"], rows: [[-1.5, { cents: 2990 }, true, null]] };
  expect(String(writeCsv(table, "en"))).toBe("\ufeffa\r\n-1.5,29.90,yes,\r\n");
  expect(String(writeCsv(table, "de"))).toBe("\ufeffa\r\n-1,5;29,90;ja;\r\n");
});

test("any text reads back as one cell, and none as a formula", () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n",;a1 ü'), maxLength: 6 });
  fc.assert(
    fc.property(text, fc.constantFrom("en", "de"), (typed, language) => {
      const csv = writeCsv({ columns: [typed, "b"], rows: [["a", typed]] }, language);
      const cell = /^[=+\-@\t\r]/.test(typed) ? `'${typed}` : typed;
      const options = {
        bom: true,
        delimiter: [",", ";", "\t"],
        record_delimiter: ["\r\n", "\n", "\r"],
      };
      expect(parse(csv, options)).toEqual([
        [cell, "b"],
        ["a", cell],
      ]);
    }),
    { numRuns: 500 },
  );
});
