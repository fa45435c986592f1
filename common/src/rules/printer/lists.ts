import type { Grid, ListChanges } from "../../schemas/printer";
import { variantOf, type Pieces } from "./grids";

/** All that a stored list keeps: pieces per item, size and colour, as they were called then. */
export interface ListCount extends Pieces {
  item: string;
  size: string;
  colour: string;
}

export const listCountsOf = (grids: readonly Grid[]): ListCount[] =>
  grids.flatMap(({ itemId, name, sizes, rows }) =>
    rows.flatMap(({ colour, quantities }) =>
      sizes.flatMap((size, column) => {
        const quantity = quantities[column] ?? 0;
        const ids = { itemId, sizeId: size.id, colourId: colour.id };
        const names = { item: name, size: size.name, colour: colour.name };
        return quantity > 0 ? [{ ...ids, ...names, quantity }] : [];
      }),
    ),
  );

function renamings(pairs: readonly [ListCount, ListCount][]): ListChanges["renamed"] {
  const renamed = new Map<string, { from: string; to: string }>();
  for (const [before, after] of pairs) {
    if (before.item !== after.item) {
      renamed.set(after.itemId, { from: before.item, to: after.item });
    }
    for (const part of ["size", "colour"] as const) {
      if (before[part] === after[part]) continue;
      const names = { from: `${after.item}, ${before[part]}`, to: `${after.item}, ${after[part]}` };
      renamed.set(`${after.itemId} ${after[`${part}Id`]}`, names);
    }
  }
  return [...renamed.values()];
}

/** What to add to one list, and then what to take from it, to get the next. */
export function changesBetween(
  before: readonly ListCount[],
  after: readonly ListCount[],
): ListChanges {
  const gone = new Map(before.map((count) => [variantOf(count), count]));
  const kept: [ListCount, ListCount][] = [];
  const change = ({ item, size, colour }: ListCount, difference: number) => ({
    item,
    size,
    colour,
    difference,
  });
  const changes = after.map((count) => {
    const earlier = gone.get(variantOf(count));
    gone.delete(variantOf(count));
    if (earlier) kept.push([earlier, count]);
    return change(count, count.quantity - (earlier?.quantity ?? 0));
  });
  for (const count of gone.values()) changes.push(change(count, -count.quantity));
  return {
    quantities: [
      ...changes.filter(({ difference }) => difference > 0),
      ...changes.filter(({ difference }) => difference < 0),
    ],
    renamed: renamings(kept),
  };
}

export const variantName = (variant: { item: string; size: string; colour: string }): string =>
  `${variant.item}, ${variant.size}, ${variant.colour}`;

export const signed = (difference: number): string =>
  difference > 0 ? `+${difference}` : `−${-difference}`;
