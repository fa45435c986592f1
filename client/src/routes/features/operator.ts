import type { StackScreens } from "../stackScreen";

export type OperatorParams = Record<never, never>;

export const operatorScreens: StackScreens<OperatorParams> = {};
