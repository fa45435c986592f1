import type * as api from "@yearbook/common/endpoints/orders";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { optionById, requireOption } from "@yearbook/common/rules/clothing/options";
import type { OrderChoice } from "@yearbook/common/schemas/orders";
import { newId } from "../../adapters/ids";
import { offerOf, type Item } from "../../models/clothing/items";
import {
  insertOrder,
  lockedOrder,
  orderById,
  replaceOrder,
  type OrderRow,
} from "../../models/clothing/orders";
import { activeOrdersOf } from "../../views/activeOrders";
import { found, requireAuthorOrOrganiser, type Controller, type MemberContext } from "../call";
import { confirmSoon } from "./confirmation";
import { ownerOfNewOrder } from "./owners";

async function itemOnOffer({ db, classId, now }: MemberContext, itemId: string): Promise<Item> {
  const offer = await offerOf(db, classId, itemId);
  if (!offer) throw new Refusal("unknown_item");
  requireOpen(offer.deadline, now);
  return offer.item;
}

/** `held` is how many pieces of this item the order had before; a withdrawn item allows no more. */
function checkChoice(item: Item, choice: Omit<OrderChoice, "itemId">, held: number) {
  const { quantity, seenPriceCents = item.priceCents } = choice;
  if (item.withdrawn && quantity > held) throw new Refusal("item_withdrawn", { name: item.name });
  const size = requireOption(item, "size", choice.size);
  const colour = requireOption(item, "colour", choice.colour);
  if (seenPriceCents !== item.priceCents) throw new Refusal("price_changed");
  return {
    names: { size: size.name, colour: colour.name },
    columns: {
      itemId: item.id,
      sizeId: size.id,
      colourId: colour.id,
      quantity,
      orderedPriceCents: item.priceCents,
    },
  };
}

export const placeOrder: Controller<typeof api.placeOrder> = async (call) => {
  const { db, classId, body, now } = call;
  const { names, columns } = checkChoice(await itemOnOffer(call, body.itemId), body, 0);
  const order: OrderRow = {
    id: newId(),
    classId,
    ...(await ownerOfNewOrder(call, body)),
    ...columns,
    status: "active",
    version: 1,
    updatedAt: now,
  };
  await insertOrder(db, order);
  await confirmSoon(call, order.userId);
  return { ...order, ...names };
};

function withNames(order: OrderRow, item: Item) {
  // A cancelled order does not keep its size or colour from being removed.
  const nameOf = (optionId: string) => optionById(item, optionId)?.option.name ?? "";
  return { ...order, size: nameOf(order.sizeId), colour: nameOf(order.colourId) };
}

async function orderToChange(call: MemberContext, id: string) {
  const order = found(await lockedOrder(call.db, id));
  requireAuthorOrOrganiser(call, order.userId);
  return { order, item: await itemOnOffer(call, order.itemId) };
}

async function saveChange(
  call: MemberContext,
  before: OrderRow,
  seenVersion: number | undefined,
  change: Partial<OrderRow>,
) {
  if ((seenVersion ?? before.version) !== before.version) throw new Refusal("order_changed");
  const enteredBy = before.userId === call.userId ? before.enteredBy : call.userId;
  const after = {
    ...before,
    ...change,
    enteredBy,
    version: before.version + 1,
    updatedAt: call.now,
  };
  await replaceOrder(call.db, before, after);
  await confirmSoon(call, after.userId);
  return after;
}

export const updateOrder: Controller<typeof api.updateOrder> = async (call) => {
  const { body, params } = call;
  const { order, item } = await orderToChange(call, params.id);
  if (order.status === "cancelled") throw new Refusal("order_cancelled");
  if (body.status === "cancelled") {
    return withNames(await saveChange(call, order, body.version, { status: "cancelled" }), item);
  }
  const { size, colour, quantity } = withNames(order, item);
  const choice = { size, colour, quantity, ...body };
  const { names, columns } =
    body.itemId && body.itemId !== item.id
      ? checkChoice(await itemOnOffer(call, body.itemId), choice, 0)
      : checkChoice(item, choice, quantity);
  return { ...(await saveChange(call, order, body.version, columns)), ...names };
};

export const cancelOrder: Controller<typeof api.cancelOrder> = async (call) => {
  const { order } = await orderToChange(call, call.params.id);
  if (order.status === "cancelled") return;
  await saveChange(call, order, call.query.version, { status: "cancelled" });
};

export const getOrder: Controller<typeof api.getOrder> = async (call) => {
  const order = found((await orderById(call.db, call.params))[0]);
  requireAuthorOrOrganiser(call, order.userId);
  const { item } = found(await offerOf(call.db, call.classId, order.itemId));
  return withNames(order, item);
};

export const listOrders: Controller<typeof api.listOrders> = async (call) => {
  const everyones = call.role === "organiser" && call.query.whose !== "mine";
  const orders = await activeOrdersOf(call.db, call.classId, everyones ? undefined : call.userId);
  return {
    items: orders.map((order) => {
      const { size, colour, owner } = order;
      return Object.assign(order, {
        size: size.name,
        colour: colour.name,
        ownerName: owner.distinctName,
      });
    }),
  };
};
