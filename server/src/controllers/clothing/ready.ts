import type * as api from "@yearbook/common/endpoints/rounds";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import { standingOf } from "@yearbook/common/rules/clothing/progress";
import { readyMail } from "../../data/mail/orders";
import { itemsOf, saveItem } from "../../models/clothing/items";
import { changeRound, keyOf } from "../../models/clothing/rounds";
import { pricedOrdersOf } from "../../views/activeOrders";
import type { Controller } from "../call";
import { tellOwners } from "./notices";
import { roundMeant } from "./roundMeant";

export const setReady: Controller<typeof api.setReady> = async (call) => {
  const { db, body, now } = call;
  const round = await roundMeant(call);
  if (!hasClosed(round.deadline, now)) throw new Refusal("round_not_closed");
  const items = await itemsOf(db, round.id);
  const allIds = items.map(({ id }) => id);
  const { itemIds = allIds, note = round.note } = body;
  if (itemIds.some((id) => !allIds.includes(id))) throw new Refusal("unknown_item");

  const arrived = (await pricedOrdersOf(db, keyOf(round))).filter(
    (order) =>
      itemIds.includes(order.itemId) && ["ordered", "atPrinter"].includes(standingOf(order, round)),
  );
  await changeRound(db, round.id, { note });
  for (const item of items) {
    await saveItem(db, {
      ...item,
      readyAt: itemIds.includes(item.id) && !item.notMade ? now : null,
    });
  }
  return { told: await tellOwners(call, round, arrived, (own) => readyMail(own, note)) };
};
