import type { StackScreens } from "../stackScreen";

export type ForumParams = Record<never, never>;

export const forumScreens: StackScreens<ForumParams> = {};
