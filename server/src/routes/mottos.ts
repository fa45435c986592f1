import type { Feature } from "./route";

export const mottosFeature: Feature = { routes: [] };
