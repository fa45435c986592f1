import * as api from "@yearbook/common/endpoints/clothing";
import * as orderApi from "@yearbook/common/endpoints/orders";
import * as availability from "../controllers/clothing/availability";
import { CONFIRMATION_TIMER, sendConfirmation } from "../controllers/clothing/confirmation";
import { cancelOpenOrders, eraseOrders } from "../controllers/clothing/departures";
import * as items from "../controllers/clothing/items";
import { FURTHER_CHANGES_TIMER, tellOfFurtherChanges } from "../controllers/clothing/notices";
import * as orders from "../controllers/clothing/orders";
import * as roster from "../controllers/clothing/roster";
import * as round from "../controllers/clothing/round";
import { orderTotals } from "../controllers/clothing/totals";
import { watchOrders } from "../controllers/clothing/watching";
import { route, type Feature } from "./route";

const ITEM = { record: "clothingItems" } as const;
/** A repeated order gets its first reply, whatever became of the order since. */
const keeps = [
  ...["itemId", "size", "colour", "sizeId", "colourId", "quantity", "status"],
  ...["orderedPriceCents", "version", "updatedAt"],
];
const ORDER = { record: "orders", lock: "shared", tells: "organisers", keeps } as const;

export const clothingFeature: Feature = {
  routes: [
    route(api.listItems, items.listItems),
    route(api.createItem, items.createItem),
    route(api.getItem, items.getItem, ITEM),
    route(api.updateItem, items.updateItem, ITEM),
    route(api.deleteItem, items.deleteItem, ITEM),
    route(api.reorderItems, items.reorderItems),
    route(api.setAvailability, availability.setAvailability, ITEM),
    route(api.moveOrders, availability.moveOrders, ITEM),
    route(api.getRound, round.getRound),
    route(api.setDeadline, round.setDeadline),
    route(api.closeRound, round.closeRound),
    route(api.reopenRound, round.reopenRound),
    route(api.listRoundChanges, round.listRoundChanges),
    route(orderApi.listOrders, orders.listOrders),
    route(orderApi.placeOrder, orders.placeOrder, { lock: "shared", tells: "organisers", keeps }),
    route(orderApi.getOrder, orders.getOrder, ORDER),
    route(orderApi.updateOrder, orders.updateOrder, ORDER),
    route(orderApi.cancelOrder, orders.cancelOrder, ORDER),
    route(orderApi.orderTotals, orderTotals),
    route(orderApi.getAnswer, roster.getAnswer),
    route(orderApi.updateAnswer, roster.updateAnswer, { tells: "organisers" }),
    route(orderApi.getRoster, roster.getRoster),
    route(orderApi.sendReminder, roster.sendReminder, { tells: "organisers" }),
  ],
  onMemberRemoved: cancelOpenOrders,
  onAccountDeleted: eraseOrders,
  watchClass: watchOrders,
  timersTell: { [CONFIRMATION_TIMER]: "nobody" },
  timers: {
    [CONFIRMATION_TIMER]: sendConfirmation,
    [round.CLOSING_TIMER]: round.tellOfClosing,
    [round.REMINDER_TIMER]: roster.remindOnTime,
    [FURTHER_CHANGES_TIMER]: tellOfFurtherChanges,
  },
};
