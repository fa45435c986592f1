import { mdiMagnifyPlusOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { SIDES } from "@yearbook/common/rules/prints/garmentShapes";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { memo, useState } from "react";
import { View } from "react-native";
import { useHasBackPrint, useItemParams } from "../../hooks/prints/usePrints";
import { usePrintsText } from "../../translations/prints";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { ItemDrawing } from "./ItemDrawing";

const EDGE = 8;
/** A garment leaves the edges of its board empty, so two can stand closer than their boards. */
const SHARE_USED = 0.88;

/** Fills its parent with an item's front, and its back if that is printed. A tap leads closer. */
export const BothSides = memo(function BothSides({
  item,
  colour,
}: {
  item: ClothingItem;
  colour?: ItemOption;
}) {
  const t = usePrintsText();
  const navigation = useNavigation();
  const params = useItemParams(item);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const sides = useHasBackPrint(item) ? SIDES : ["front" as const];
  const widest = (room.width - 2 * EDGE) / sides.length / SHARE_USED;
  const size = Math.max(0, Math.min(room.height - 2 * EDGE, widest));
  return (
    <Touchable
      aria-label={t("lookCloser", { item: item.name })}
      onPress={() => navigation.navigate("Garment", { ...params, colourId: colour?.id })}
      className="absolute inset-0 flex-row items-center justify-center rounded-2xl"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {sides.map((side) => (
        <View key={side} style={{ marginHorizontal: (size * (SHARE_USED - 1)) / 2 }}>
          <ItemDrawing
            {...{ item, side, size }}
            swatch={colour?.swatch}
            label={t(`pictured.${side}`, { item: item.name, colour: colour?.name ?? "" })}
          />
        </View>
      ))}
      <View className="absolute bottom-2 right-2 rounded-full bg-canvas p-1.5">
        <Icon path={mdiMagnifyPlusOutline} size={20} />
      </View>
    </Touchable>
  );
});
