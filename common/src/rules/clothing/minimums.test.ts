import fc from "fast-check";
import { expect, test } from "vitest";
import { piecesTowardsMinimum } from "./minimums";

const item = fc.record({
  minimumGroup: fc.constantFrom(null, "a", "b"),
  notMade: fc.boolean(),
  orderedQuantity: fc.nat(500),
});

test("one more item counts only towards a minimum that it shares, and only if it is made", () => {
  fc.assert(
    fc.property(item, fc.array(item), item, (own, others, added) => {
      expect(piecesTowardsMinimum(own, [own])).toBe(own.orderedQuantity);
      const counts = own.minimumGroup && own.minimumGroup === added.minimumGroup && !added.notMade;
      expect(piecesTowardsMinimum(own, [added, own, ...others])).toBe(
        piecesTowardsMinimum(own, [own, ...others]) + (counts ? added.orderedQuantity : 0),
      );
    }),
  );
});
