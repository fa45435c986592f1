import type * as api from "@yearbook/common/endpoints/orders";
import { variantOf } from "@yearbook/common/rules/printer/grids";
import { countsOf } from "../../models/clothing/counts";
import { itemsOf } from "../../models/clothing/items";
import type { Controller } from "../call";
import { roundMeant } from "./roundMeant";

/** In the collection's order: by item, then size, then colour. */
export const orderTotals: Controller<typeof api.orderTotals> = async (call) => {
  const { id: roundId } = await roundMeant(call);
  const counts = await countsOf(call.db, { roundId });
  const quantities = new Map(counts.map((count) => [variantOf(count), count.quantity]));
  const items = (await itemsOf(call.db, roundId)).flatMap(
    ({ id: itemId, sizeOptions, colourOptions }) =>
      sizeOptions.flatMap((size) =>
        colourOptions.flatMap((colour) => {
          const quantity = quantities.get(
            variantOf({ itemId, sizeId: size.id, colourId: colour.id }),
          );
          return quantity ? [{ itemId, size: size.name, colour: colour.name, quantity }] : [];
        }),
      ),
  );
  return { items };
};
