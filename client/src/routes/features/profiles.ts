import type { StackScreens } from "../stackScreen";

export type ProfilesParams = Record<never, never>;

export const profilesScreens: StackScreens<ProfilesParams> = {};
