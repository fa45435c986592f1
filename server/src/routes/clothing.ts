import * as api from "@yearbook/common/endpoints/clothing";
import * as orderApi from "@yearbook/common/endpoints/orders";
import * as roundApi from "@yearbook/common/endpoints/rounds";
import * as availability from "../controllers/clothing/availability";
import { getDeadlineCalendar } from "../controllers/clothing/calendar";
import { CONFIRMATION_TIMER, sendConfirmation } from "../controllers/clothing/confirmation";
import * as deadline from "../controllers/clothing/deadline";
import { cancelOpenOrders, eraseOrderTraces } from "../controllers/clothing/departures";
import { renameGuest } from "../controllers/clothing/guests";
import * as items from "../controllers/clothing/items";
import { FURTHER_CHANGES_TIMER, tellOfFurtherChanges } from "../controllers/clothing/notices";
import * as orderLists from "../controllers/clothing/orderLists";
import * as orders from "../controllers/clothing/orders";
import { setReady } from "../controllers/clothing/ready";
import * as roster from "../controllers/clothing/roster";
import * as rounds from "../controllers/clothing/rounds";
import { orderTotals } from "../controllers/clothing/totals";
import { watchOrders } from "../controllers/clothing/watching";
import { route, type Feature } from "./route";

const ITEM = { record: "clothingItems" } as const;
/** A repeated order gets its first reply, whatever became of the order since. */
const keeps = [
  ...["itemId", "size", "colour", "sizeId", "colourId", "quantity", "status"],
  ...["orderedPriceCents", "unitPriceCents", "sumCents", "version", "updatedAt"],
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
    route(roundApi.listRounds, rounds.listRounds),
    route(roundApi.startRound, rounds.startRound, { reread: rounds.roundById }),
    route(roundApi.updateRound, rounds.updateRound, { record: "rounds", reread: rounds.roundById }),
    route(roundApi.discardRound, rounds.discardRound, { record: "rounds" }),
    route(roundApi.setReady, setReady),
    route(roundApi.getDeadlineCalendar, getDeadlineCalendar),
    route(api.getRound, deadline.getRound),
    route(api.setDeadline, deadline.setDeadline),
    route(api.closeRound, deadline.closeRound),
    route(api.reopenRound, deadline.reopenRound),
    route(api.listRoundChanges, deadline.listRoundChanges),
    route(orderApi.listOrders, orderLists.listOrders, { isLong: orderLists.isForEveryone }),
    route(orderApi.placeOrder, orders.placeOrder, { lock: "shared", tells: "organisers", keeps }),
    route(orderApi.getOrder, orderLists.getOrder, ORDER),
    route(orderApi.updateOrder, orders.updateOrder, ORDER),
    route(orderApi.cancelOrder, orders.cancelOrder, ORDER),
    route(orderApi.renameGuest, renameGuest, { record: "guests", tells: "organisers" }),
    route(orderApi.orderTotals, orderTotals),
    route(orderApi.getParticipation, roster.getParticipation),
    route(orderApi.updateParticipation, roster.updateParticipation, {
      // A name shows in the prints.
      tells: ({ body }) =>
        body.backPrintName !== undefined || body.backPrintChosen ? "class" : "organisers",
    }),
    route(orderApi.getRoster, roster.getRoster),
    route(orderApi.sendReminder, roster.sendReminder, { tells: "organisers" }),
  ],
  onClassCreated: rounds.startFirstRound,
  onMemberRemoved: cancelOpenOrders,
  onAccountDeleted: eraseOrderTraces,
  watchClass: watchOrders,
  timersTell: { [CONFIRMATION_TIMER]: "nobody" },
  timers: {
    [CONFIRMATION_TIMER]: sendConfirmation,
    [deadline.CLOSING_TIMER]: deadline.tellOfClosing,
    [deadline.REMINDER_TIMER]: roster.remindOnTime,
    [FURTHER_CHANGES_TIMER]: tellOfFurtherChanges,
  },
};
