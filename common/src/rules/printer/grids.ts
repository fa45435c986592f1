import type { ClothingItem } from "../../schemas/clothing";
import type { Grid } from "../../schemas/printer";

type Item = Omit<ClothingItem, "sizes" | "colours" | "orderedQuantity">;

export interface Pieces {
  itemId: string;
  sizeId: string;
  colourId: string;
  quantity: number;
}

export const sumOf = <Entry>(entries: readonly Entry[], amount: (entry: Entry) => number): number =>
  entries.reduce((sum, entry) => sum + amount(entry), 0);

export const variantOf = ({ itemId, sizeId, colourId }: Omit<Pieces, "quantity">): string =>
  `${itemId} ${sizeId} ${colourId}`;

function gridOf(item: Item, counted: ReadonlyMap<string, number>): Grid {
  const { id: itemId, name, garment, priceCents, articleNumber, printNote, minimum } = item;
  const sizes = item.sizeOptions;
  const rows = item.colourOptions.flatMap((colour) => {
    const quantities = sizes.map(
      (size) => counted.get(variantOf({ itemId, sizeId: size.id, colourId: colour.id })) ?? 0,
    );
    const total = sumOf(quantities, (quantity) => quantity);
    return total > 0 ? [{ colour, quantities, total }] : [];
  });
  const pieces = sumOf(rows, ({ total }) => total);
  const unavailablePieces = sumOf(rows, ({ colour, quantities, total }) =>
    colour.unavailable
      ? total
      : quantities.reduce(
          (sum, count, column) => sum + (sizes[column]?.unavailable ? count : 0),
          0,
        ),
  );
  return {
    ...{ itemId, name, garment, priceCents, articleNumber, printNote, minimum },
    sizes,
    rows,
    sizeTotals: sizes.map((_, column) => sumOf(rows, (row) => row.quantities[column] ?? 0)),
    pieces,
    valueCents: pieces * priceCents,
    shortfall: Math.max(0, (minimum ?? 0) - pieces),
    unavailablePieces,
  };
}

/** A grid for each item in the collection's order, except withdrawn ones that nobody ordered. */
export function gridsOf(items: readonly Item[], orders: readonly Pieces[]): Grid[] {
  const counted = new Map<string, number>();
  for (const order of orders) {
    const variant = variantOf(order);
    counted.set(variant, (counted.get(variant) ?? 0) + order.quantity);
  }
  return items.flatMap((item) => {
    const grid = gridOf(item, counted);
    return item.withdrawn && grid.pieces === 0 ? [] : [grid];
  });
}

/** Splits columns that are too wide for one table into as few tables as fit, by their indexes. */
export function inBands(widths: readonly number[], available: number): number[][] {
  const bands: number[][] = [];
  let used = Infinity;
  widths.forEach((width, column) => {
    if (used + width > available) {
      bands.push([]);
      used = 0;
    }
    bands[bands.length - 1]?.push(column);
    used += width;
  });
  return bands;
}
