import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type SamplesParams = { Samples: undefined; RequestSample: undefined };

export const samplesScreens: StackScreens<SamplesParams> = {
  Samples: {
    path: APP_PAGES.samples,
    title: { en: "Sample packages", de: "Musterpakete" },
    access: "organiser",
    load: () => import("../../screens/samples/SamplesScreen"),
  },
  RequestSample: {
    path: "/app/samples/new",
    title: { en: "Request a package", de: "Paket anfragen" },
    access: "organiser",
    load: () => import("../../screens/samples/RequestSampleScreen"),
  },
};
