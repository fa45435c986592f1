import fc from "fast-check";
import { expect, test } from "vitest";
import { matchesFilter } from "./orderFilter";

const SIZES = [
  ["M", "Medium", "m"],
  ["XXL", "2XL", "xxl"],
];
const COLOURS = [
  ["Weiß", "weiss", "WEISS"],
  ["Off-white", "off white", "offwhite"],
];
const choice = fc.record({ item: fc.nat(1), size: fc.nat(1), colour: fc.nat(1) });

test("a filter finds exactly the orders of its item, size and colour, in any spelling", () => {
  fc.assert(
    fc.property(choice, choice, fc.nat(2), (ordered, wanted, spelling) => {
      const named = ({ item, size, colour }: typeof ordered, way: number) => ({
        itemId: `item ${item}`,
        size: SIZES[size]![way]!,
        colour: COLOURS[colour]![way]!,
      });
      const order = { ...named(ordered, 0), personalText: null };
      const { itemId, size, colour } = named(wanted, spelling);
      expect(matchesFilter(order, {})).toBe(true);
      expect(matchesFilter(order, { itemId })).toBe(ordered.item === wanted.item);
      expect(matchesFilter(order, { size, colour })).toBe(
        ordered.size === wanted.size && ordered.colour === wanted.colour,
      );
      expect(matchesFilter(order, { with: "personalText" })).toBe(false);
    }),
  );
});
