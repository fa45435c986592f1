import type { StackScreens } from "../stackScreen";

export type MottosParams = Record<never, never>;

export const mottosScreens: StackScreens<MottosParams> = {};
