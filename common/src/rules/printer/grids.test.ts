import fc from "fast-check";
import { expect, test } from "vitest";
import { sumOf } from "../arrays";
import { gridsOf, inBands } from "./grids";

const option = (id: string, unavailable = false) => ({ id, name: id, swatch: null, unavailable });
const item: any = {
  id: "hoodie",
  priceCents: 1000,
  minimum: 10,
  minimumGroup: null,
  sizeOptions: [option("S", true), option("M")],
  colourOptions: [option("navy", true), option("grey"), option("black")],
};
const pieces = (sizeId, colourId, quantity) => ({
  itemId: "hoodie",
  sizeId,
  colourId,
  quantity,
  personalised: 0,
});

test("a grid has the ordered colours, its sums and its warnings", () => {
  const orders = [pieces("S", "navy", 1), pieces("S", "black", 2), pieces("M", "black", 4)];
  const withdrawn = { ...item, id: "cap", withdrawn: true };
  expect(gridsOf([withdrawn, item], orders)).toMatchObject([
    {
      rows: [
        { quantities: [1, 0], total: 1 },
        { quantities: [2, 4], total: 6 },
      ],
      ...{ sizeTotals: [3, 4], pieces: 7, valueCents: 7000, shortfall: 3, unavailablePieces: 3 },
    },
  ]);
});

test("bands keep every column in order, and only a lone column may be too wide", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 120 })), (widths) => {
      const bands = inBands(widths, 100);
      expect(bands.flat()).toEqual(widths.map((_, column) => column));
      for (const band of bands.filter(({ length }) => length > 1)) {
        expect(sumOf(band, (column) => widths[column])).toBeLessThanOrEqual(100);
      }
    }),
  );
});
