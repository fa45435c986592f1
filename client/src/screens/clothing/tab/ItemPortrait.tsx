import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { useHasBackPrint } from "../../../hooks/prints/usePrints";
import { ItemDrawing } from "../../../components/clothing/ItemDrawing";

const SHARE_OF_BACK = 0.44;

/** An item's front, and in a corner its back if that is printed. */
export function ItemPortrait(props: { item: ClothingItem; swatch?: string | null; size: number }) {
  const hasBack = useHasBackPrint(props.item);
  return (
    <View className={`self-stretch ${hasBack ? "items-start" : "items-center"}`}>
      <ItemDrawing {...props} />
      {hasBack && (
        <View className="absolute -bottom-1.5 right-0.5 rounded-xl bg-canvas">
          <ItemDrawing {...props} side="back" size={props.size * SHARE_OF_BACK} />
        </View>
      )}
    </View>
  );
}
