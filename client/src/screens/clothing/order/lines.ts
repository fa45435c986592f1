import { optionById, unavailableAmong } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { useClothingText } from "../../../translations/clothing";

export interface Line {
  order: NamedOrder;
  item: ClothingItem;
}

export function withItems(orders: NamedOrder[], items: ClothingItem[]): Line[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  return orders.flatMap((order) => {
    const item = byId.get(order.itemId);
    return item ? [{ order, item }] : [];
  });
}

export function useOwnerName() {
  const t = useClothingText();
  return ({ guestId, ownerName }: NamedOrder) =>
    guestId ? t("line.guest", { name: ownerName }) : ownerName;
}

/** Says which of an order's size and colour the printer cannot supply, while that still matters. */
export function useUnavailableText() {
  const t = useClothingText();
  return ({ order, item }: Line) => {
    if (["notMade", "ready", "collected"].includes(order.standing)) return undefined;
    const options = [order.sizeId, order.colourId].map((id) => optionById(item, id)?.option);
    const [name, other] = unavailableAmong(...options);
    return (
      name && (other ? t("line.bothUnavailable", { name, other }) : t("line.unavailable", { name }))
    );
  };
}
