import type { ClothingItem } from "@yearbook/common/schemas/clothing";

/** The colour that stands for an item: the one asked for, or else the first that can be had. */
export const colourToShow = ({ colourOptions }: ClothingItem, colourId?: string | null) =>
  colourOptions.find(({ id }) => id === colourId) ??
  colourOptions.find(({ unavailable }) => !unavailable) ??
  colourOptions[0];
