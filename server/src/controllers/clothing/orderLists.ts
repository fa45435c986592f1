import type * as api from "@yearbook/common/endpoints/orders";
import { unavailableAmong } from "@yearbook/common/rules/clothing/options";
import { matchesFilter } from "@yearbook/common/rules/clothing/orderFilter";
import { standingOf } from "@yearbook/common/rules/clothing/progress";
import type { NamedOrder, Order } from "@yearbook/common/schemas/orders";
import { offerOf } from "../../models/clothing/items";
import { orderById } from "../../models/clothing/orders";
import { keyOf, type RoundRow } from "../../models/clothing/rounds";
import { giveWay } from "../../models/database/database";
import { nameLookup, shownName } from "../../models/members";
import { activeOrdersOf, priced, pricedOrdersOf, type PricedOrder } from "../../views/activeOrders";
import {
  found,
  requireAuthorOrOrganiser,
  type Call,
  type Controller,
  type MemberContext,
} from "../call";
import { roundMeant } from "./roundMeant";

/** Field by field, which for a long list is several times as fast as spreading. */
export const orderReply = (order: PricedOrder): Order => ({
  id: order.id,
  classId: order.classId,
  userId: order.userId,
  guestId: order.guestId,
  itemId: order.itemId,
  sizeId: order.sizeId,
  colourId: order.colourId,
  quantity: order.quantity,
  personalText: order.personalText,
  status: order.status,
  orderedPriceCents: order.orderedPriceCents,
  unitPriceCents: order.unitPriceCents,
  sumCents: order.sumCents,
  version: order.version,
  updatedAt: order.updatedAt,
  roundId: order.item.roundId,
  size: order.size.name,
  colour: order.colour.name,
  unavailable: unavailableAmong(order.size, order.colour),
});

export const getOrder: Controller<typeof api.getOrder> = async (call) => {
  const order = found((await orderById(call.db, call.params))[0]);
  requireAuthorOrOrganiser(call, order.userId);
  const { item } = found(await offerOf(call.db, call.classId, order.itemId));
  return orderReply(priced(order, item));
};

/** With those that are not being made, so that their owner sees what became of them. */
async function ownOrders(
  { db, classId, userId }: MemberContext,
  round: RoundRow,
): Promise<NamedOrder[]> {
  const orders = await pricedOrdersOf(db, keyOf(round), userId);
  if (orders.length === 0) return [];
  // The names of the whole class are read only for the rare order that an organiser entered.
  const nameOf = orders.some(({ enteredBy }) => enteredBy) ? await nameLookup(db, classId) : null;
  const ownerName = (await shownName(db, classId, userId)) ?? "";
  return orders.map((order) =>
    Object.assign(orderReply(order), {
      standing: standingOf(order, round),
      ownerName,
      enteredByName: nameOf?.(order.enteredBy) ?? null,
    }),
  );
}

async function everyonesOrders({ db }: MemberContext, round: RoundRow): Promise<NamedOrder[]> {
  const orders = await activeOrdersOf(db, keyOf(round));
  await giveWay(db);
  return orders.map((order) =>
    Object.assign(orderReply(order), {
      standing: standingOf(order, round),
      ownerName: order.owner.distinctName,
      guest: order.guestId
        ? { firstName: order.owner.firstName, surname: order.owner.surname }
        : undefined,
      enteredByName: order.enteredByName,
    }),
  );
}

export const isForEveryone = ({ role, query }: Call<typeof api.listOrders>) =>
  role === "organiser" && query.whose !== "mine";

export const listOrders: Controller<typeof api.listOrders> = async (call) => {
  const list = isForEveryone(call) ? everyonesOrders : ownOrders;
  const orders = await list(call, await roundMeant(call));
  return { items: orders.filter((order) => matchesFilter(order, call.query)) };
};
