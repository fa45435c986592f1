import type { StackScreens } from "../stackScreen";

export type ExportsParams = Record<never, never>;

export const exportsScreens: StackScreens<ExportsParams> = {};
