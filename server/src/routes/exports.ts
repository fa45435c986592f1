import type { Feature } from "./route";

export const exportsFeature: Feature = { routes: [] };
