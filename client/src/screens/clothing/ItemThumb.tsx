import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { Backdrop } from "../../components/clothing/Backdrop";
import { ItemDrawing } from "../../components/clothing/ItemDrawing";

/** The colour that stands for an item: the one asked for, or else the first that can be had. */
export const colourToShow = ({ colourOptions }: ClothingItem, colourId?: string | null) =>
  colourOptions.find(({ id }) => id === colourId) ??
  colourOptions.find(({ unavailable }) => !unavailable) ??
  colourOptions[0];

export function ItemThumb({ item, colourId }: { item: ClothingItem; colourId?: string }) {
  return (
    <Backdrop className="rounded-xl p-1">
      <ItemDrawing item={item} swatch={colourToShow(item, colourId)?.swatch} size={48} />
    </Backdrop>
  );
}
