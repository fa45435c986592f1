import type { StackScreens } from "../stackScreen";

export type SamplesParams = Record<never, never>;

export const samplesScreens: StackScreens<SamplesParams> = {};
