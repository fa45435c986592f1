import type { StackScreens } from "../stackScreen";

export type BroadcastsParams = Record<never, never>;

export const broadcastsScreens: StackScreens<BroadcastsParams> = {};
