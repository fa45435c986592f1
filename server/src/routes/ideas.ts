import type { Feature } from "./route";

export const ideasFeature: Feature = { routes: [] };
