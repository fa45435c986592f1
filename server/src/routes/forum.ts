import type { Feature } from "./route";

export const forumFeature: Feature = { routes: [] };
