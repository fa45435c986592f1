import * as api from "@yearbook/common/endpoints/samples";
import * as samples from "../controllers/samples";
import { route, type Feature } from "./route";

export const samplesFeature: Feature = {
  routes: [
    route(api.listSamples, samples.listSamples),
    route(api.requestSample, samples.requestSample, { tells: ["organisers", "operators"] }),
    route(api.getSample, samples.getSample, { record: "sampleRequests" }),
    route(api.withdrawSample, samples.withdrawSample, {
      record: "sampleRequests",
      tells: ["organisers", "operators"],
    }),
    route(api.listAllSamples, samples.listAllSamples),
    route(api.respondToSample, samples.respondToSample, { reread: samples.rereadSample }),
  ],
};
