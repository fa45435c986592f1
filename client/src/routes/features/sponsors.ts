import type { StackScreens } from "../stackScreen";

export type SponsorsParams = Record<never, never>;

export const sponsorsScreens: StackScreens<SponsorsParams> = {};
