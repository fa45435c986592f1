import { SIDES } from "@yearbook/common/rules/prints/garmentShapes";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { View } from "react-native";
import { useItemPrints } from "../../hooks/prints/usePrints";
import { usePrintsText } from "../../translations/prints";
import { ItemDrawing } from "./ItemDrawing";

/** Fills a parent that has a height of its own with an item's front, and its back if that is printed. */
export function BothSides({ item, colour }: { item: ClothingItem; colour?: ItemOption }) {
  const t = usePrintsText();
  const { data: prints = [] } = useItemPrints(item);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const sides = prints.some(({ position }) => position === "back") ? SIDES : ["front" as const];
  return (
    <View
      className="absolute inset-2 flex-row items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {sides.map((side) => (
        <ItemDrawing
          key={side}
          item={item}
          side={side}
          swatch={colour?.swatch}
          size={Math.min(room.height, room.width / sides.length)}
          label={t(`pictured.${side}`, { item: item.name, colour: colour?.name ?? "" })}
        />
      ))}
    </View>
  );
}
