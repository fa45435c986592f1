import type { StackScreens } from "../stackScreen";

export type AccountParams = Record<never, never>;

export const accountScreens: StackScreens<AccountParams> = {};
