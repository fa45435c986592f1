import type * as api from "@yearbook/common/endpoints/printer";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { parcelsOf } from "../../exports/printer/snapshot";
import * as handOuts from "../../models/exports/handOuts";
import { activeOrdersOf } from "../../views/activeOrders";
import type { Controller } from "../call";

export const listHandOuts: Controller<typeof api.listHandOuts> = async ({ db, classId }) => {
  const given = await handOuts.handedOutVersions(db, classId);
  const items = parcelsOf(await activeOrdersOf(db, classId)).map(({ owner, orders, sumCents }) => ({
    sumCents,
    ...owner,
    orders: orders.map(({ id, version, item, size, colour, quantity }) => ({
      id,
      version,
      item: item.name,
      size: size.name,
      colour: colour.name,
      quantity,
      handedOut: given.get(id) === version,
    })),
  }));
  return { items };
};

export const tickHandOuts: Controller<typeof api.tickHandOuts> = async ({ db, classId, body }) => {
  const seen = new Map(body.orders.map(({ id, version }) => [id, version]));
  const orders = await handOuts.ordersAmong(db, classId, [...seen.keys()]);
  if (orders.length < seen.size) throw new Refusal("not_found");
  if (!body.handedOut) return handOuts.deleteHandOuts(db, [...seen.keys()]);
  // A tick that was queued offline may be about an order that has changed since.
  const unchanged = orders.filter(({ id, version }) => seen.get(id) === version);
  await handOuts.saveHandOuts(
    db,
    unchanged.map(({ id, version }) => ({ orderId: id, version })),
  );
};
