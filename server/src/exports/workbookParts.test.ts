import { Readable } from "node:stream";
import { expect, test } from "vitest";
import { workbookParts } from "./workbookParts";

test.each([
  [0, "", 1],
  [60_000, "x", 1],
  [60_001, "x", 2],
  [400, "x".repeat(20_000), 3],
])("%i rows keep their order and their header in every part", async (count, text, parts) => {
  const rows = Array.from({ length: count }, (_, at) => [text + at]);
  const table = {
    columns: ["Text"],
    rows: rows.slice(0, 10),
    parts: Readable.from([rows.slice(10)]),
  };
  const cut = await Readable.from(workbookParts(table)).toArray();
  expect(cut.map(({ columns }) => columns)).toEqual(Array(parts).fill(["Text"]));
  expect(cut.flatMap((part) => part.rows)).toEqual(rows);
});
