import { getChanges as getChangesApi } from "@yearbook/common/endpoints/changes";
import { settleRequest as settleRequestApi } from "@yearbook/common/endpoints/requests";
import * as api from "@yearbook/common/endpoints/service";
import { getChanges } from "../controllers/changes";
import { settleRequest } from "../controllers/requests";
import { getHealth, getServiceInfo } from "../controllers/service";
import { accountsFeature } from "./accounts";
import { backPrintFeature } from "./backPrint";
import { broadcastsFeature } from "./broadcasts";
import { clothingFeature } from "./clothing";
import { exportsFeature } from "./exports";
import { forumFeature } from "./forum";
import { ideasFeature } from "./ideas";
import { mediaFeature } from "./media";
import { mottosFeature } from "./mottos";
import { pollsFeature } from "./polls";
import { printsFeature } from "./prints";
import { profilesFeature } from "./profiles";
import { quotesFeature } from "./quotes";
import { reportsFeature } from "./reports";
import { samplesFeature } from "./samples";
import { sponsorsFeature } from "./sponsors";
import { yearbookFeature } from "./yearbook";
import { describeApi } from "./openApi";
import { route, slowRoute, type Feature, type Route } from "./route";

export const FEATURES: Feature[] = [
  accountsFeature,
  clothingFeature,
  exportsFeature,
  printsFeature,
  backPrintFeature,
  mottosFeature,
  pollsFeature,
  ideasFeature,
  mediaFeature,
  profilesFeature,
  quotesFeature,
  sponsorsFeature,
  forumFeature,
  broadcastsFeature,
  samplesFeature,
  reportsFeature,
  yearbookFeature,
];

let description: ReturnType<typeof describeApi> | undefined;
const getOpenApi = async () => (description ??= describeApi(ROUTES));

export const ROUTES: Route[] = [
  route(api.getHealth, getHealth),
  route(api.getServiceInfo, getServiceInfo),
  route(api.getOpenApi, getOpenApi),
  // Slow, so that the key which this request itself may carry is not remembered.
  slowRoute(settleRequestApi, settleRequest, { tells: "nobody" }),
  route(getChangesApi, getChanges),
  ...FEATURES.flatMap((feature) => feature.routes),
];
