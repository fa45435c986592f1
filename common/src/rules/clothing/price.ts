import type { ClothingItem, ItemOption } from "../../schemas/clothing";

type PricedItem = Pick<ClothingItem, "priceCents" | "personalText">;

/** What one piece costs. Every screen, mail and file prices with this. */
export const unitPriceOf = (
  item: PricedItem,
  size: Pick<ItemOption, "surchargeCents"> | undefined,
  personalText?: string | boolean | null,
): number =>
  item.priceCents +
  (size?.surchargeCents ?? 0) +
  (personalText ? (item.personalText?.surchargeCents ?? 0) : 0);
