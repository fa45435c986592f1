import type { Order, OrderFilter } from "../../schemas/orders";
import { optionKey, OPTION_KINDS } from "./options";

/** A size or colour is named, so that it matches across items and in any spelling. */
export const matchesFilter = (
  order: Pick<Order, "itemId" | "size" | "colour" | "personalText">,
  filter: OrderFilter,
): boolean =>
  (filter.itemId ?? order.itemId) === order.itemId &&
  (filter.with !== "personalText" || order.personalText !== null) &&
  OPTION_KINDS.every((kind) => {
    const wanted = filter[kind];
    return wanted === undefined || optionKey(kind, wanted) === optionKey(kind, order[kind]);
  });
