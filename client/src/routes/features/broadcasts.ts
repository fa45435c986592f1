import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type BroadcastsParams = { Broadcasts: undefined; NewBroadcast: undefined };

export const broadcastsScreens: StackScreens<BroadcastsParams> = {
  Broadcasts: {
    path: APP_PAGES.broadcasts,
    title: { en: "Broadcasts", de: "Rundnachrichten" },
    access: "member",
    load: () => import("../../screens/broadcasts/BroadcastsScreen"),
  },
  NewBroadcast: {
    path: "/app/broadcasts/new",
    title: { en: "New broadcast", de: "Neue Rundnachricht" },
    access: "organiser",
    load: () => import("../../screens/broadcasts/NewBroadcastScreen"),
  },
};
