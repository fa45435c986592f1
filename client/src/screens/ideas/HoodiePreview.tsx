import { USUAL_SIZES } from "@yearbook/common/rules/prints/positions";
import { useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { Card } from "../../components/cards/Card";
import { Backdrop } from "../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { ColourRow } from "../../components/clothing/ColourRow";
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
  const colours: { name: string; swatch: string }[] = own?.length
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
      <ColourRow
        centred
        label={t("hoodie.colour")}
        colours={colours}
        chosen={colour}
        onChoose={({ name }) => pick(name)}
      />
      {own?.length === 0 && <Caption className="pb-1 text-center">{t("hoodie.standIns")}</Caption>}
    </Card>
  );
}
