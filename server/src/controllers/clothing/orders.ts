import type * as api from "@yearbook/common/endpoints/orders";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { requireMade } from "@yearbook/common/rules/clothing/minimums";
import { requireOptions } from "@yearbook/common/rules/clothing/options";
import { requirePersonalText } from "@yearbook/common/rules/clothing/personalText";
import { unitPriceOf } from "@yearbook/common/rules/clothing/price";
import type { OrderChoice } from "@yearbook/common/schemas/orders";
import { newId } from "../../adapters/ids";
import { offerOf, type Item } from "../../models/clothing/items";
import { insertOrder, lockedOrder, saveOrder, type OrderRow } from "../../models/clothing/orders";
import { takeBackNotOrdering } from "../../models/clothing/roster";
import { priced } from "../../views/activeOrders";
import { found, requireAuthorOrOrganiser, type Controller, type MemberContext } from "../call";
import { requireRoomToOrder } from "../room";
import { confirmSoon } from "./confirmation";
import { forgetGuestOf } from "./guests";
import { orderReply } from "./orderLists";
import { ownerOfNewOrder } from "./owners";
import { roundIdIn } from "./roundMeant";

async function itemOnOffer({ db, classId, now }: MemberContext, itemId: string): Promise<Item> {
  const offer = await offerOf(db, classId, itemId);
  if (!offer) throw new Refusal("unknown_item");
  requireOpen(offer.deadline, now);
  return offer.item;
}

/** `held` is how many pieces of this item the order had before; a withdrawn item allows no more. */
function checkChoice(item: Item, choice: Omit<OrderChoice, "itemId">, held: number) {
  const { quantity, seenPriceCents } = choice;
  requireMade(item);
  if (item.withdrawn && quantity > held) throw new Refusal("item_withdrawn", { name: item.name });
  const { size, colour } = requireOptions(item, choice);
  const personalText = requirePersonalText(item, choice.personalText);
  const orderedPriceCents = unitPriceOf(item, size, personalText);
  if ((seenPriceCents ?? orderedPriceCents) !== orderedPriceCents)
    throw new Refusal("price_changed");
  const pieces = { itemId: item.id, sizeId: size.id, colourId: colour.id, quantity, personalText };
  return { pieces, orderedPriceCents };
}

export const placeOrder: Controller<typeof api.placeOrder> = async (call) => {
  const { db, classId, body, now } = call;
  const item = await itemOnOffer(call, body.itemId);
  const { roundId } = item;
  if ((roundIdIn(call) ?? roundId) !== roundId) throw new Refusal("unknown_item");
  const { pieces, orderedPriceCents } = checkChoice(item, body, 0);
  const order: OrderRow = {
    id: newId(),
    classId,
    ...(await ownerOfNewOrder(call, body)),
    ...pieces,
    orderedPriceCents,
    status: "active",
    cancellationUntold: 0,
    version: 1,
    updatedAt: now,
  };
  await requireRoomToOrder(db, order);
  await insertOrder(db, order);
  if (order.userId) await takeBackNotOrdering(db, { roundId, userId: order.userId });
  await confirmSoon(call, order.userId);
  return orderReply(priced(order, item));
};

async function orderToChange(call: MemberContext, id: string) {
  const order = found(await lockedOrder(call.db, id));
  requireAuthorOrOrganiser(call, order.userId);
  return { order, item: await itemOnOffer(call, order.itemId) };
}

function requireAsSeen({ version }: OrderRow, seenVersion = version): void {
  if (seenVersion !== version) throw new Refusal("order_changed");
}

async function saveChange(call: MemberContext, before: OrderRow, change: Partial<OrderRow>) {
  const enteredBy = before.userId === call.userId ? null : call.userId;
  const after = {
    ...before,
    ...change,
    enteredBy,
    version: before.version + 1,
    updatedAt: call.now,
  };
  await saveOrder(call.db, after);
  await confirmSoon(call, after.userId);
  return after;
}

async function cancel(call: MemberContext, order: OrderRow) {
  const isAnotherMembers = order.userId !== null && order.userId !== call.userId;
  const after = await saveChange(call, order, {
    status: "cancelled",
    cancellationUntold: isAnotherMembers ? 1 : 0,
    ...(order.guestId && { guestId: null, personalText: null }),
  });
  await forgetGuestOf(call, order);
  return after;
}

export const updateOrder: Controller<typeof api.updateOrder> = async (call) => {
  const { body, params } = call;
  const { order, item: itemBefore } = await orderToChange(call, params.id);
  if (order.status === "cancelled") throw new Refusal("order_cancelled");
  requireAsSeen(order, body.version);
  if (body.status === "cancelled") {
    return orderReply(priced(await cancel(call, order), itemBefore));
  }
  const keepsItem = (body.itemId ?? order.itemId) === order.itemId;
  const item = keepsItem ? itemBefore : await itemOnOffer(call, found(body.itemId));
  const choice = { ...orderReply(priced(order, itemBefore)), ...body };
  const { pieces, orderedPriceCents } = checkChoice(item, choice, keepsItem ? order.quantity : 0);

  if (Object.entries(pieces).some(([name, value]) => order[name as keyof OrderRow] !== value)) {
    const changed = await saveChange(call, order, { ...pieces, orderedPriceCents });
    return orderReply(priced(changed, item));
  }
  // The same pieces are no change, and keep their tick. Saving them only accepts today's price.
  const same = { ...order, orderedPriceCents };
  await saveOrder(call.db, same);
  return orderReply(priced(same, item));
};

export const cancelOrder: Controller<typeof api.cancelOrder> = async (call) => {
  const { order } = await orderToChange(call, call.params.id);
  if (order.status === "cancelled") return;
  requireAsSeen(order, call.query.version);
  await cancel(call, order);
};
