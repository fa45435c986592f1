import fc from "fast-check";
import { expect, test } from "vitest";
import { orderSumFor } from "./price";

const cents = fc.nat(1_000_000);
const item = fc.record({
  priceCents: cents,
  notMade: fc.boolean(),
  personalText: fc.option(fc.record({ surchargeCents: cents })),
  sizeOptions: cents.map((surchargeCents) => [{ id: "m" }, { id: "3xl", surchargeCents }]),
});

test("each surcharge is paid once a piece, by those who chose it, for an item that is made", () => {
  fc.assert(
    fc.property(item, fc.integer({ min: 1, max: 10 }), (item: any, quantity) => {
      const sum = (sizeId: string, personalText: string | null) =>
        orderSumFor(item, { sizeId, personalText, quantity });
      const pieces = item.notMade ? 0 : quantity;
      expect(sum("m", null)).toBe(pieces * item.priceCents);
      expect(sum("m", "")).toBe(sum("m", null));
      expect(sum("3xl", "Leni") - sum("m", "Leni")).toBe(
        pieces * item.sizeOptions[1].surchargeCents,
      );
      expect(sum("m", "Leni") - sum("m", null)).toBe(
        pieces * (item.personalText?.surchargeCents ?? 0),
      );
    }),
  );
});
