import { USUAL_SIZES } from "@yearbook/common/rules/prints/positions";
import { useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { Card } from "../../components/cards/Card";
import { Backdrop } from "../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { SwatchButton } from "../../components/clothing/SwatchButton";
import { Caption, Label } from "../../components/text/Typography";
import { useCollectionColours } from "../../hooks/clothing/useCollectionColours";
import { useLettered, type Words } from "../../hooks/prints/useLettering";
import { useIdeasText } from "../../translations/ideas";

const USUAL_COLOURS = [
  ["navy", "#1f2a44"],
  ["burgundy", "#6d1f33"],
  ["grey", "#c9ccd1"],
] as const;
const MARGINS = 64;
const FRONT_PRINT = {
  position: "front",
  widthMm: USUAL_SIZES.front.widthMm,
  ink: "White",
  inkOnLight: "Black",
  picture: null,
} as const;

/** Any words lettered on a hoodie, in the colours of the class's collection. */
export function HoodiePreview({ maxSize = 300, ...words }: Words & { maxSize?: number }) {
  const { artwork } = useLettered(words);
  const t = useIdeasText();
  const { width } = useWindowDimensions();
  const own = useCollectionColours();
  const colours = own?.length
    ? own
    : USUAL_COLOURS.map(([key, swatch]) => ({ name: t(`hoodie.${key}`), swatch }));
  const [picked, pick] = useState<string>();
  const colour = colours.find(({ name }) => name === picked) ?? colours[0]!;
  return (
    <Card flush className="gap-2 p-2">
      <Backdrop className="rounded-xl py-2">
        <GarmentDrawing
          garment="hoodie"
          size={Math.min(maxSize, width - MARGINS)}
          swatch={colour.swatch}
          prints={[{ ...FRONT_PRINT, artwork }]}
          label={t("hoodie.picture", { colour: colour.name, text: words.text.trim() })}
        />
        <View className="absolute right-2 top-2 max-w-[35%] rounded-xl bg-canvas px-2.5 py-1">
          <Label numberOfLines={1}>{colour.name}</Label>
        </View>
      </Backdrop>
      <View
        role="radiogroup"
        aria-label={t("hoodie.colour")}
        className="flex-row flex-wrap justify-center"
      >
        {colours.map(({ name, swatch }) => (
          <SwatchButton
            key={name}
            role="radio"
            label={name}
            swatch={swatch}
            selected={name === colour.name}
            onPress={() => pick(name)}
          />
        ))}
      </View>
      {own?.length === 0 && <Caption className="pb-1 text-center">{t("hoodie.standIns")}</Caption>}
    </Card>
  );
}
