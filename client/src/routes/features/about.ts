import type { StackScreens } from "../stackScreen";

export type AboutParams = Record<never, never>;

export const aboutScreens: StackScreens<AboutParams> = {};
