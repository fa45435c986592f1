import type { Feature } from "./route";

export const pollsFeature: Feature = { routes: [] };
