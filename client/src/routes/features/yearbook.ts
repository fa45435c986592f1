import type { StackScreens } from "../stackScreen";

export type YearbookParams = Record<never, never>;

export const yearbookScreens: StackScreens<YearbookParams> = {};
