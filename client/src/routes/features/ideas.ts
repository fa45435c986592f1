import type { StackScreens } from "../stackScreen";

export type IdeasParams = Record<never, never>;

export const ideasScreens: StackScreens<IdeasParams> = {};
