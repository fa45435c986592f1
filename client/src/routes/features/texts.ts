import type { StackScreens } from "../stackScreen";

export type TextsParams = Record<never, never>;

export const textsScreens: StackScreens<TextsParams> = {};
