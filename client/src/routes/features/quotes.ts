import type { StackScreens } from "../stackScreen";

export type QuotesParams = Record<never, never>;

export const quotesScreens: StackScreens<QuotesParams> = {};
