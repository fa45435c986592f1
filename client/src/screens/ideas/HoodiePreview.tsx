import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { useDeferredValue, useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { Card } from "../../components/cards/Card";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { Swatch } from "../../components/clothing/Swatch";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { useCollectionColours } from "../../hooks/useCollectionColours";
import { useIdeasText } from "../../translations/ideas";

const USUAL_COLOURS = [
  ["navy", "#1f2a44"],
  ["burgundy", "#6d1f33"],
  ["grey", "#c9ccd1"],
] as const;
const MARGINS = 64;

/** Any text on the hoodie drawing, in the colours of the class's collection. */
export function HoodiePreview({
  words,
  maxSize = 300,
}: {
  words: { text: string };
  maxSize?: number;
}) {
  // While someone types, the drawing may lag behind the field.
  const text = useDeferredValue(words.text.trim().slice(0, IDEA_LIMITS.textLength));
  const t = useIdeasText();
  const { width } = useWindowDimensions();
  const own = useCollectionColours();
  const colours = own?.length
    ? own
    : USUAL_COLOURS.map(([key, swatch]) => ({ name: t(`hoodie.${key}`), swatch }));
  const [picked, pick] = useState<string>();
  const colour = colours.find(({ name }) => name === picked) ?? colours[0]!;
  return (
    <Card>
      <View className="items-center">
        <GarmentDrawing
          garment="hoodie"
          size={Math.min(maxSize, width - MARGINS)}
          swatch={colour.swatch}
          motto={text}
          label={t("hoodie.picture", { colour: colour.name, text })}
        />
      </View>
      <ChoiceChips
        scroll
        hideLabel
        label={t("hoodie.colour")}
        hint={own?.length === 0 ? t("hoodie.standIns") : undefined}
        choices={colours.map(({ name, swatch }) => ({
          value: name,
          label: name,
          leading: <Swatch swatch={swatch} />,
        }))}
        value={colour.name}
        onChange={pick}
      />
    </Card>
  );
}
