import type { Feature } from "./route";

export const yearbookFeature: Feature = { routes: [] };
