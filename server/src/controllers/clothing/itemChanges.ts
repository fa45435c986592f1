import { isDeepStrictEqual } from "node:util";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { optionById } from "@yearbook/common/rules/clothing/options";
import { printedLength } from "@yearbook/common/rules/clothing/personalText";
import { itemChangeMail, madeAfterAllMail, notMadeMail, type Change } from "../../data/mail/orders";
import { countHandedOut } from "../../models/clothing/counts";
import type { Item } from "../../models/clothing/items";
import { redateOrders } from "../../models/clothing/orders";
import { keyOf, type RoundRow } from "../../models/clothing/rounds";
import { newestList } from "../../models/exports/printerLists";
import { priced, pricedOrdersOf, type PricedOrder } from "../../views/activeOrders";
import type { PlacedRound } from "../../views/rounds";
import type { Context } from "../call";
import { tellOwners } from "./notices";

/** What an order shows of its item. */
const ORDER_TERMS = ["name", "priceCents", "sizeOptions", "colourOptions", "personalText"] as const;

export const ordersOfItem = async ({ db }: Context, round: RoundRow, itemId: string) =>
  (await pricedOrdersOf(db, keyOf(round))).filter((order) => order.itemId === itemId);

export const usesOption = (optionId: string) => (order: PricedOrder) =>
  order.sizeId === optionId || order.colourId === optionId;

function requireOrdersKept({ from, to }: Change<Item>, orders: PricedOrder[]): void {
  for (const { id, name } of [...from.sizeOptions, ...from.colourOptions]) {
    const count = optionById(to, id) ? 0 : orders.filter(usesOption(id)).length;
    if (count > 0) throw new Refusal("option_in_use", { name, count });
  }
  const tooLong = orders
    .map(({ personalText }) => printedLength(personalText ?? ""))
    .filter((length) => length > (to.personalText?.maxLength ?? 0));
  if (tooLong.length > 0) {
    const length = tooLong.reduce((longest, other) => Math.max(longest, other));
    throw new Refusal("personal_text_in_use", { count: tooLong.length, length });
  }
}

/** An order counts as at the printer if it is older than the last list, so that list must hold it. */
async function bringBack({ db, now }: Context, round: RoundRow, itemId: string) {
  const list = await newestList(db, round.id);
  if (list?.counts.every((count) => count.itemId !== itemId)) await redateOrders(db, itemId, now);
}

/** Refuses what the item's orders rule out, and tells each owner of what concerns their own. */
export async function carryOrdersAlong(context: Context, round: PlacedRound, item: Change<Item>) {
  const { from, to } = item;
  if (!round.newest && ORDER_TERMS.some((term) => !isDeepStrictEqual(from[term], to[term]))) {
    throw new Refusal("round_over");
  }
  if (to.notMade && (await countHandedOut(context.db, round.id, to.id)) > 0) {
    throw new Refusal("item_handed_out", { name: to.name });
  }
  if (from.notMade && !to.notMade) await bringBack(context, round, to.id);
  const orders = await ordersOfItem(context, round, from.id);
  requireOrdersKept(item, orders);
  const changed = orders.map((order) => priced(order, to));
  await tellOwners(context, round, changed, (own, terms) => {
    if (to.notMade) return from.notMade ? null : notMadeMail(to.name, own, terms);
    if (from.notMade) return madeAfterAllMail(to.name, own, terms);
    const changes = own.map((order) => ({ from: priced(order, from), to: order }));
    return itemChangeMail(to.name, changes, terms);
  });
}
