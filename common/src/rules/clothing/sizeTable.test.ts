import fc from "fast-check";
import { expect, test } from "vitest";
import { sizeTableSchema } from "../../schemas/clothing";
import { SIZE_PRESETS } from "./sizes";
import { parseSizeTable, readMeasurement } from "./sizeTable";

const rows = [
  { size: "S", chest: "51", length: "67.5" },
  { size: "M", chest: "56", length: "70" },
  { size: "3XL", chest: "74", length: "82" },
];

test.each([
  ["a spreadsheet", "Size\tChest\tLength\r\nS\t51\t67.5\r\nM\t56\t70\r\n3XL\t74\t82\r\n"],
  [
    "headings of two lines",
    'Size\t"Chest\n(cm)"\t"Length\n(cm)"\nS\t51\t67.5\nM\t56\t70\n3XL\t74\t82',
  ],
  ["no header", "s\t51\t67,5\nm\t56\t70\n3xl\t74\t82"],
  [
    "a title, gaps and other columns",
    "Größentabelle Hoodie\n\n\tGröße\tÄrmellänge\tLänge (cm)\t½ Brustweite\n\tS\t60\t67,5\t51\n\t\t\t\t\n\tM\t61\t70\t56\n\t3XL\t65\t82\t74\nAlle Angaben ohne Gewähr",
  ],
  ["a CSV file", '\ufeffSize,Chest,Length\nS,51,"67,5"\nM,56,70\n3XL,74,82'],
  ["semicolons", "Größe;Breite;Länge\nS;51 cm;67,5 cm\nM;56 cm;70 cm\n3XL;74 cm;82 cm"],
  [
    "sizes across the top",
    "\tS\tM\t3XL\nSleeve length\t60\t61\t65\nBody length\t67.5\t70\t82\nChest\t51\t56\t74",
  ],
  [
    "the same with spaces",
    "Size guide\nS M 3XL\nChest width (cm) 51 56 74\nBody length (cm) 67 1/2 70 82",
  ],
  [
    "a page with spaces",
    "Size Chest width Body length\nS 51 cm 67,5 cm\nM 56 cm 70 cm\n3XL 74 cm 82 cm",
  ],
  ["no heading over the sizes", "Length Chest\nS 67½ 51\nM 70 56\n3XL 82 74"],
  [
    "bars",
    "| Size | Chest | Length |\n|---|---|---|\n| S | 51 | 67.5 |\n| M | 56 | 70 |\n| 3XL | 74 | 82 |",
  ],
  ["a cell a line", "Size\nChest\nLength\nS\n51\n67.5\nM\n56\n70\n3XL\n74\n82"],
  ["a cell a line, across", "Size\nS\nM\n3XL\nChest\n51\n56\n74\nLength\n67.5\n70\n82"],
  [
    "both units",
    "Size\tChest (in)\tChest (cm)\tLength (in)\tLength (cm)\nS\t20\t51\t26\t67.5\nM\t22\t56\t27\t70\n3XL\t29\t74\t32\t82",
  ],
])("a table is read from %s", (_, pasted) => {
  expect(parseSizeTable(pasted)).toEqual({ unit: "cm", rows });
});

test("inches, ranges, gaps and children's sizes are kept", () => {
  expect(
    parseSizeTable('Size\tChest to fit\tLength\n9-11\t30" - 32"\t22 ¾"\n128\t34/36\t–'),
  ).toEqual({
    unit: "in",
    rows: [
      { size: "9-11", chest: "30–32", length: "22.75" },
      { size: "128", chest: "34–36", length: "" },
    ],
  });
});

test.each([
  ["Dear customer, thank you", "No size table was found"],
  ["S\t51\t67\t60\nM\t56\t70\t61", "not clear which"],
  ["Size Chest Length\nWomen S 44 60\nWomen M 47 62", "not clear which"],
  ["Size\tChest\tLength\nS\tabout 50\t67\nM\t56\t70", "“about 50” at size S"],
  ["S\t51\t67\n".repeat(41), "at most 40 sizes"],
  ["S".repeat(5001), "too much"],
])("what cannot be read names its cause (%#)", (pasted, cause) => {
  expect(() => parseSizeTable(pasted)).toThrow(cause);
});

test("a number that may hold a thousands mark is no measurement", () => {
  expect(["1.234", "-5", "5-6-7"].map(readMeasurement)).toEqual([null, null, null]);
});

test("any table reads back the same, whichever way it lies and is separated", () => {
  const measurement = fc.integer({ min: 60, max: 300 }).map((halves) => String(halves / 2));
  const table = fc
    .subarray(SIZE_PRESETS.adults, { minLength: 2 })
    .chain((sizes) =>
      fc.tuple(
        ...sizes.map((size) =>
          fc.record({ size: fc.constant(size), chest: measurement, length: measurement }),
        ),
      ),
    );
  const separator = fc.constantFrom("\t", ";", ",", " ", "   ", " | ", "\n");
  fc.assert(
    fc.property(table, separator, fc.boolean(), (rows, between, across) => {
      const cells = [
        ["Size", "Chest", "Length"],
        ...rows.map((row) => [row.size, row.chest, row.length]),
      ];
      const laid = across ? [0, 1, 2].map((column) => cells.map((row) => row[column])) : cells;
      const read = parseSizeTable(laid.map((row) => row.join(between)).join("\n"));
      expect(sizeTableSchema.parse(read)).toEqual({ unit: "cm", rows });
    }),
  );
});
