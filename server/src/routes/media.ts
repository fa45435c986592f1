import type { Feature } from "./route";

export const mediaFeature: Feature = { routes: [] };
