import { Refusal } from "../../refusals/refusal";
import type { ClothingItem } from "../../schemas/clothing";

export interface Counted {
  /** The same for items that share their minimum. */
  minimumGroup: string | null;
  notMade: boolean;
  orderedQuantity: number;
}

/** The other items whose pieces count towards this one's minimum. */
export const partnersOf = <Item extends Pick<Counted, "minimumGroup">>(
  item: Item,
  items: readonly Item[],
): Item[] =>
  item.minimumGroup === null
    ? []
    : items.filter((other) => other !== item && other.minimumGroup === item.minimumGroup);

export const piecesTowardsMinimum = (item: Counted, items: readonly Counted[]): number =>
  partnersOf(item, items).reduce(
    (sum, { notMade, orderedQuantity }) => sum + (notMade ? 0 : orderedQuantity),
    item.orderedQuantity,
  );

export function requireMade({ name, notMade }: Pick<ClothingItem, "name" | "notMade">): void {
  if (notMade) throw new Refusal("item_not_made", { name });
}
