import type * as api from "@yearbook/common/endpoints/orders";
import { variantOf } from "@yearbook/common/rules/printer/grids";
import type { OrderTotal } from "@yearbook/common/schemas/orders";
import { countsOf } from "../../models/clothing/counts";
import { itemsOf } from "../../models/clothing/items";
import type { Controller } from "../call";

/** In the collection's order: by item, then size, then colour. */
export const orderTotals: Controller<typeof api.orderTotals> = async ({ db, classId }) => {
  const counts = await countsOf(db, { classId });
  const quantities = new Map(counts.map((count) => [variantOf(count), count.quantity]));
  const items: OrderTotal[] = [];
  for (const { id: itemId, sizeOptions, colourOptions } of await itemsOf(db, classId)) {
    for (const { id: sizeId, name: size } of sizeOptions) {
      for (const { id: colourId, name: colour } of colourOptions) {
        const quantity = quantities.get(variantOf({ itemId, sizeId, colourId }));
        if (quantity) items.push({ itemId, size, colour, sizeId, colourId, quantity });
      }
    }
  }
  return { items };
};
