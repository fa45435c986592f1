import type { Side } from "@yearbook/common/rules/prints/garmentShapes";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useDrawnPrints } from "../../hooks/prints/useDrawings";
import { useItemPrints } from "../../hooks/prints/usePrints";
import { GarmentDrawing } from "./GarmentDrawing";

interface Props {
  item: ClothingItem;
  swatch?: string | null;
  size: number;
  side?: Side;
  label?: string;
}

/** One side of an item with its real prints. Only that side's drawings are fetched. */
export function ItemDrawing({ item, side = "front", ...drawing }: Props) {
  const { data: all = [] } = useItemPrints(item);
  const { prints } = useDrawnPrints(all, [side]);
  return <GarmentDrawing garment={item.garment} side={side} prints={prints} {...drawing} />;
}
