import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

/** Without a round, a screen shows the newest. */
type OfRound = { roundId?: string } | undefined;

export type PrinterParams = {
  OrderOverview: OfRound;
  PrinterDetails: OfRound;
  Ready: OfRound;
  HandOut: OfRound;
  NewRound: undefined;
};

export const printerScreens: StackScreens<PrinterParams> = {
  OrderOverview: {
    path: APP_PAGES.orderOverview,
    title: { en: "Order overview", de: "Bestellübersicht" },
    access: "organiser",
    load: () => import("../../screens/printer/OrderOverviewScreen"),
  },
  PrinterDetails: {
    path: "/app/clothing/printer-details",
    title: { en: "Contact and delivery", de: "Kontakt und Lieferung" },
    access: "organiser",
    load: () => import("../../screens/printer/PrinterDetailsScreen"),
  },
  Ready: {
    path: "/app/clothing/ready",
    title: { en: "Ready to collect", de: "Abholbereit" },
    access: "organiser",
    load: () => import("../../screens/rounds/ReadyScreen"),
  },
  NewRound: {
    path: "/app/clothing/new-order",
    title: { en: "New order", de: "Neue Runde" },
    access: "organiser",
    load: () => import("../../screens/rounds/NewRoundScreen"),
  },
  HandOut: {
    path: "/app/clothing/hand-out",
    title: { en: "Handing out", de: "Ausgabe" },
    access: "organiser",
    load: () => import("../../screens/printer/HandOutScreen"),
  },
};
