import type { Feature } from "./route";

export const profilesFeature: Feature = { routes: [] };
