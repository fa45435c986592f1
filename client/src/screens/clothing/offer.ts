import { OPTION_KINDS, optionsOf } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";

export const available = (options: ItemOption[]) =>
  options.filter(({ unavailable }) => !unavailable);

/** Why an item takes no new order, if it takes none. */
export function hindranceOf(item: ClothingItem) {
  if (item.notMade) return "notMade";
  if (item.withdrawn) return "withdrawn";
  const lacksOptions = OPTION_KINDS.some((kind) => available(optionsOf(item, kind)).length === 0);
  return lacksOptions ? "unavailable" : undefined;
}
