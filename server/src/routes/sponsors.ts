import type { Feature } from "./route";

export const sponsorsFeature: Feature = { routes: [] };
