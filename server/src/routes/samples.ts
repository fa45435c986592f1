import type { Feature } from "./route";

export const samplesFeature: Feature = { routes: [] };
