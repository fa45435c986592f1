import type { Feature } from "./route";

export const clothingFeature: Feature = { routes: [] };
