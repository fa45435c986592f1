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

/** The same for an order, or a form's choice, that names its size by id. */
export const unitPriceFor = (
  item: PricedItem & Pick<ClothingItem, "sizeOptions">,
  { sizeId, personalText }: { sizeId: string; personalText?: string | null },
): number =>
  unitPriceOf(
    item,
    item.sizeOptions.find(({ id }) => id === sizeId),
    personalText,
  );

/** What all pieces of an order cost: nothing if its item is not being made. */
export const orderSumOf = (
  { notMade }: Pick<ClothingItem, "notMade">,
  quantity: number,
  unitPriceCents: number,
): number => (notMade ? 0 : quantity * unitPriceCents);

export const orderSumFor = (
  item: ClothingItem,
  order: Parameters<typeof unitPriceFor>[1] & { quantity: number },
): number => orderSumOf(item, order.quantity, unitPriceFor(item, order));
