import type { StackScreens } from "../stackScreen";

export type ClothingParams = {
  /** `whom` lets an organiser start with someone else chosen. */
  NewOrder: { itemId: string; whom?: "member" | "guest" };
  EditOrder: { orderId: string };
  /** `with` opens the list of personal texts. */
  AllOrders: { roundId?: string; itemId?: string; with?: "personalText" } | undefined;
  Deadline: undefined;
  Roster: undefined;
  Collection: { roundId?: string } | undefined;
  NewItem: undefined;
  EditItem: { itemId: string; roundId?: string };
  Availability: { itemId: string; roundId?: string };
};

export const clothingScreens: StackScreens<ClothingParams> = {
  NewOrder: {
    path: "/app/clothing/items/:itemId/order",
    title: { en: "Order", de: "Bestellen" },
    access: "member",
    load: () => import("../../screens/clothing/order/NewOrderScreen"),
  },
  EditOrder: {
    path: "/app/clothing/orders/:orderId",
    title: { en: "Change order", de: "Bestellung ändern" },
    access: "member",
    load: () => import("../../screens/clothing/order/EditOrderScreen"),
  },
  AllOrders: {
    path: "/app/clothing/orders",
    title: { en: "All orders", de: "Alle Bestellungen" },
    access: "organiser",
    load: () => import("../../screens/clothing/order/AllOrdersScreen"),
  },
  Deadline: {
    path: "/app/clothing/deadline",
    title: { en: "Deadline", de: "Bestellfrist" },
    access: "member",
    load: () => import("../../screens/clothing/round/DeadlineScreen"),
  },
  Roster: {
    path: "/app/clothing/roster",
    title: { en: "Who has answered", de: "Wer hat geantwortet" },
    access: "organiser",
    load: () => import("../../screens/clothing/round/RosterScreen"),
  },
  Collection: {
    path: "/app/clothing/items",
    title: { en: "Collection", de: "Kollektion" },
    access: "organiser",
    load: () => import("../../screens/clothing/collection/CollectionScreen"),
  },
  NewItem: {
    path: "/app/clothing/new-item",
    title: { en: "New item", de: "Neuer Artikel" },
    access: "organiser",
    load: () => import("../../screens/clothing/collection/NewItemScreen"),
  },
  EditItem: {
    path: "/app/clothing/items/:itemId/edit",
    title: { en: "Edit item", de: "Artikel bearbeiten" },
    access: "organiser",
    load: () => import("../../screens/clothing/collection/EditItemScreen"),
  },
  Availability: {
    path: "/app/clothing/items/:itemId/availability",
    title: { en: "Availability", de: "Lieferbarkeit" },
    access: "organiser",
    load: () => import("../../screens/clothing/collection/AvailabilityScreen"),
  },
};
