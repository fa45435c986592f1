import type { Feature } from "./route";

export const broadcastsFeature: Feature = { routes: [] };
