import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { Backdrop } from "../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { ItemDrawing } from "../../components/clothing/ItemDrawing";
import { colourToShow } from "./colourToShow";

interface Props {
  item: ClothingItem;
  colourId?: string;
  /** Without its prints, which are too much to draw in every row of a long list. */
  plain?: boolean;
}

export function ItemThumb({ item, colourId, plain }: Props) {
  const look = { swatch: colourToShow(item, colourId)?.swatch, size: 48 };
  return (
    <Backdrop className="rounded-xl p-1">
      {plain ? (
        <GarmentDrawing garment={item.garment} {...look} />
      ) : (
        <ItemDrawing item={item} {...look} />
      )}
    </Backdrop>
  );
}
