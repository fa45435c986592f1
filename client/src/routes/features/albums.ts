import type { StackScreens } from "../stackScreen";

export type AlbumsParams = Record<never, never>;

export const albumsScreens: StackScreens<AlbumsParams> = {};
