import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type NamesParams = {
  BackPrint: undefined;
  Names: { roundId?: string } | undefined;
  AddNames: { roundId?: string } | undefined;
};

export const namesScreens: StackScreens<NamesParams> = {
  BackPrint: {
    path: APP_PAGES.backPrint,
    title: { en: "Name on the back", de: "Name auf dem Rücken" },
    access: "member",
    load: () => import("../../screens/names/BackPrintScreen"),
  },
  Names: {
    path: "/app/clothing/names",
    title: { en: "List of names", de: "Namensliste" },
    access: "member",
    load: () => import("../../screens/names/NamesScreen"),
  },
  AddNames: {
    path: "/app/clothing/names/add",
    title: { en: "Add names", de: "Namen ergänzen" },
    access: "organiser",
    load: () => import("../../screens/names/AddNamesScreen"),
  },
};
