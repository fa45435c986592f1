import * as api from "@yearbook/common/endpoints/sponsors";
import * as sponsors from "../controllers/sponsors";
import { route, type Feature } from "./route";

export const sponsorsFeature: Feature = {
  routes: [
    route(api.listSponsors, sponsors.listSponsors),
    route(api.createSponsor, sponsors.createSponsor, { tells: "organisers" }),
    route(api.getSponsor, sponsors.getSponsor, { record: "sponsors" }),
    route(api.updateSponsor, sponsors.updateSponsor, { record: "sponsors", tells: "organisers" }),
    route(api.deleteSponsor, sponsors.deleteSponsor, { record: "sponsors", tells: "organisers" }),
  ],
};
