import type { StackScreens } from "../stackScreen";

type OfItem = { itemId: string; roundId?: string };

export type PrintsParams = {
  Garment: OfItem & { colourId?: string };
  Prints: OfItem;
  PrintEditor: OfItem & { position: string };
  PrinterFiles: { roundId?: string } | undefined;
};

export const printsScreens: StackScreens<PrintsParams> = {
  Garment: {
    path: "/app/clothing/items/:itemId/look",
    title: { en: "Closer look", de: "Ansehen" },
    access: "member",
    load: () => import("../../screens/prints/GarmentScreen"),
  },
  Prints: {
    path: "/app/clothing/items/:itemId/prints",
    title: { en: "Prints", de: "Aufdrucke" },
    access: "organiser",
    load: () => import("../../screens/prints/PrintsScreen"),
  },
  PrintEditor: {
    path: "/app/clothing/items/:itemId/prints/:position",
    title: { en: "Print", de: "Aufdruck" },
    access: "organiser",
    load: () => import("../../screens/prints/editor/PrintEditorScreen"),
  },
  PrinterFiles: {
    path: "/app/clothing/printer-files",
    title: { en: "Files for the printer", de: "Dateien für die Druckerei" },
    access: "organiser",
    load: () => import("../../screens/prints/PrinterFilesScreen"),
  },
};
