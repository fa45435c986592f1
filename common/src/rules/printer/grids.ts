import type { ClothingItem } from "../../schemas/clothing";
import type { Grid } from "../../schemas/printer";
import { partnersOf, piecesTowardsMinimum } from "../clothing/minimums";
import { unitPriceOf } from "../clothing/price";

type Item = Pick<
  ClothingItem,
  | "id"
  | "name"
  | "garment"
  | "priceCents"
  | "articleNumber"
  | "printNote"
  | "minimum"
  | "personalText"
  | "sizeOptions"
  | "colourOptions"
  | "withdrawn"
  | "notMade"
  | "readyAt"
> & { minimumGroup: string | null };

export interface Variant {
  itemId: string;
  sizeId: string;
  colourId: string;
}

export interface Count extends Variant {
  quantity: number;
  /** Those of them with a personal text. */
  personalised: number;
}

export const variantOf = ({ itemId, sizeId, colourId }: Variant): string =>
  `${itemId} ${sizeId} ${colourId}`;

function gridOf(item: Item, counts: readonly Count[]): Grid {
  const { name, garment, priceCents, articleNumber, printNote, minimum, personalText } = item;
  const sizes = item.sizeOptions;
  const grid: Grid = {
    itemId: item.id,
    name,
    garment,
    priceCents,
    articleNumber,
    printNote,
    minimum,
    personalText,
    sizes,
    rows: item.colourOptions.map((colour) => ({
      colour,
      quantities: sizes.map(() => 0),
      total: 0,
    })),
    sizeTotals: sizes.map(() => 0),
    pieces: 0,
    valueCents: 0,
    personalised: 0,
    sharesMinimumWith: [],
    shortfall: 0,
    unavailablePieces: 0,
    ready: item.readyAt !== null,
  };
  for (const { sizeId, colourId, quantity, personalised } of counts) {
    const column = sizes.findIndex(({ id }) => id === sizeId);
    const size = sizes[column];
    const row = grid.rows.find(({ colour }) => colour.id === colourId);
    // Outside a transaction, an option may have come between the queries.
    if (!size || !row) continue;
    row.quantities[column]! += quantity;
    row.total += quantity;
    grid.sizeTotals[column]! += quantity;
    grid.pieces += quantity;
    grid.personalised += personalised;
    grid.valueCents +=
      (quantity - personalised) * unitPriceOf(item, size) +
      personalised * unitPriceOf(item, size, true);
    if (size.unavailable || row.colour.unavailable) grid.unavailablePieces += quantity;
  }
  grid.rows = grid.rows.filter(({ total }) => total > 0);
  return grid;
}

/** A grid for each item that is being made, in order, except withdrawn ones that nobody ordered. */
export function gridsOf(items: readonly Item[], counts: readonly Count[]): Grid[] {
  const byItem = new Map(items.map(({ id }) => [id, [] as Count[]]));
  for (const count of counts) byItem.get(count.itemId)?.push(count);
  const counted = items.flatMap((item) => {
    const { minimumGroup, notMade, withdrawn } = item;
    const grid = gridOf(item, byItem.get(item.id) ?? []);
    if (notMade || (withdrawn && grid.pieces === 0)) return [];
    return [{ grid, minimumGroup, notMade, orderedQuantity: grid.pieces }];
  });
  return counted.map((entry) =>
    Object.assign(entry.grid, {
      sharesMinimumWith: partnersOf(entry, counted).map(({ grid }) => grid.name),
      shortfall: Math.max(0, (entry.grid.minimum ?? 0) - piecesTowardsMinimum(entry, counted)),
    }),
  );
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
