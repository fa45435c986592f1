import * as api from "@yearbook/common/endpoints/broadcasts";
import * as broadcasts from "../controllers/broadcasts/broadcasts";
import * as pushTokens from "../controllers/broadcasts/pushTokens";
import { route, type Feature } from "./route";

export const broadcastsFeature: Feature = {
  routes: [
    route(api.sendBroadcast, broadcasts.sendBroadcast),
    route(api.listBroadcasts, broadcasts.listBroadcasts),
    route(api.getBroadcastReach, broadcasts.getBroadcastReach),
    route(api.getBroadcast, broadcasts.getBroadcast, { record: "broadcasts" }),
    route(api.deleteBroadcast, broadcasts.deleteBroadcast, { record: "broadcasts" }),
    route(api.getPushSupport, pushTokens.getPushSupport),
    route(api.registerPushToken, pushTokens.registerPushToken, { tells: "nobody" }),
  ],
};
