import type { StackScreens } from "../stackScreen";

export type PollsParams = Record<never, never>;

export const pollsScreens: StackScreens<PollsParams> = {};
