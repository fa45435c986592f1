import type { StackScreens } from "../stackScreen";

export type ClothingParams = Record<never, never>;

export const clothingScreens: StackScreens<ClothingParams> = {};
