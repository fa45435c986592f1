import fc from "fast-check";
import { expect, test } from "vitest";
import { changesBetween, hasChanges, variantName, type ListCount } from "./lists";

const count = fc
  .tuple(
    fc.constantFrom("Hoodie", "Bag"),
    fc.constantFrom("S", "M"),
    fc.integer({ min: 1, max: 3 }),
  )
  .map(([item, size, quantity]) => ({
    ...{ item, size, colour: "Navy", quantity },
    ...{ itemId: item, sizeId: size, colourId: "navy" },
  }));
const listOf = (counts: ListCount[]) => ({ counts, facts: [], texts: [], names: [] });

function pieces(lines: Pick<ListCount, "item" | "size" | "colour" | "quantity">[]) {
  const sums: Record<string, number> = {};
  for (const line of lines)
    sums[variantName(line)] = (sums[variantName(line)] ?? 0) + line.quantity;
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

test("a printer who applies the changes to the last list has the new one", () => {
  fc.assert(
    fc.property(fc.array(count), fc.array(count), (before, after) => {
      const { quantities } = changesBetween(listOf(before), listOf(after));
      const changes = quantities.map((line) => ({ ...line, quantity: line.difference }));
      expect(pieces([...before, ...changes])).toEqual(pieces(after));
    }),
  );
});

test("reordering is no change, and renaming moves no piece", () => {
  fc.assert(
    fc.property(fc.array(count, { minLength: 1 }), (counts) => {
      expect(hasChanges(changesBetween(listOf(counts), listOf([...counts].reverse())))).toBe(false);
      const renamed = counts.map((line) => ({ ...line, item: `New ${line.item}` }));
      const changes = changesBetween(listOf(counts), listOf(renamed));
      expect(changes.quantities).toEqual([]);
      expect(changes.renamed).toHaveLength(new Set(counts.map(({ itemId }) => itemId)).size);
    }),
  );
});
