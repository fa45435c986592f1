import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type PrinterParams = {
  OrderOverview: undefined;
  PrinterDetails: undefined;
  HandOut: undefined;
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
  HandOut: {
    path: "/app/clothing/hand-out",
    title: { en: "Handing out", de: "Ausgabe" },
    access: "organiser",
    load: () => import("../../screens/printer/HandOutScreen"),
  },
};
