import type * as api from "@yearbook/common/endpoints/printer";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { newId } from "../../adapters/ids";
import { parcelsOf } from "../../exports/printer/snapshot";
import { keyOf } from "../../models/clothing/rounds";
import { lock } from "../../models/database/database";
import * as handOuts from "../../models/exports/handOuts";
import { activeOrdersOf } from "../../views/activeOrders";
import type { Controller } from "../call";
import { roundMeant } from "../clothing/roundMeant";

export const listHandOuts: Controller<typeof api.listHandOuts> = async (call) => {
  const all = await activeOrdersOf(call.db, keyOf(await roundMeant(call)));
  const items = parcelsOf(all).map(({ owner, orders, sumCents }) => ({
    sumCents,
    ...owner,
    orders: orders.map(({ id, version, item, size, colour, quantity, personalText, tickId }) => ({
      id,
      version,
      item: item.name,
      size: size.name,
      colour: colour.name,
      quantity,
      itemId: item.id,
      personalText,
      handedOut: tickId !== null,
      tickId: tickId ?? undefined,
    })),
  }));
  return { items };
};

export const tickHandOuts: Controller<typeof api.tickHandOuts> = async ({ db, classId, body }) => {
  // Of two ticks at once, the second has to see the first.
  await lock(db, `hand-outs ${classId}`);
  const asked = new Map(body.orders.map((order) => [order.id, order]));
  const orders = await handOuts.ordersAmong(db, classId, [...asked.keys()]);
  if (orders.length < asked.size) throw new Refusal("not_found");
  const isAnothersTick = ({ id, tickId }: (typeof orders)[number]) =>
    tickId !== null && tickId !== (asked.get(id)?.tickId ?? tickId);

  if (!body.handedOut) {
    if (orders.some(isAnothersTick)) throw new Refusal("tick_changed");
    return handOuts.deleteHandOuts(db, [...asked.keys()]);
  }
  if (orders.some(({ id, version }) => asked.get(id)?.version !== version)) {
    throw new Refusal("order_changed");
  }
  await handOuts.saveHandOuts(
    db,
    orders.map((order) => ({
      orderId: order.id,
      version: order.version,
      // What two people have ticked gets an id that neither knows, so that one's undo leaves it.
      tickId: isAnothersTick(order) ? newId() : (asked.get(order.id)?.tickId ?? newId()),
    })),
  );
};
