import type { Feature } from "./route";

export const quotesFeature: Feature = { routes: [] };
