import type * as api from "@yearbook/common/endpoints/orders";
import { takeSums } from "../../exports/printer/snapshot";
import type { Controller } from "../call";
import { roundMeant } from "./roundMeant";

/** In the collection's order: by item, then size, then colour. */
export const orderTotals: Controller<typeof api.orderTotals> = async (call) => {
  const { grids } = await takeSums(call.db, (await roundMeant(call)).id);
  const items = [];
  for (const { itemId, sizes, rows } of grids) {
    for (const [column, size] of sizes.entries()) {
      for (const { colour, quantities } of rows) {
        const quantity = quantities[column];
        if (quantity) items.push({ itemId, size: size.name, colour: colour.name, quantity });
      }
    }
  }
  return { items };
};
