import fc from "fast-check";
import readWorkbook from "read-excel-file/node";
import { expect, test } from "vitest";
import { tableSheet, writeXlsx } from "./xlsx";

test("any text reads back as typed, also where it looks like markup or a formula", async () => {
  const unit = fc.constantFrom("<r>", "</r>", "<t>", "&amp;", "]]>", '"', "=1", "3/4", "王");
  const texts = [...fc.sample(fc.string({ unit, minLength: 1, maxLength: 4 }), 500), "<r>a</r>"];
  const rows = texts.map((text) => [text]);
  const [sheet] = await readWorkbook(
    await writeXlsx([tableSheet("A", { columns: ["a"], rows })], "en"),
  );
  expect(sheet.data.slice(1)).toEqual(rows);
});
