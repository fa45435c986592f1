import { UNDYED } from "@yearbook/common/rules/prints/clothPaints";
import { View } from "react-native";
import { SwatchButton } from "./SwatchButton";

interface Props<Colour> {
  label: string;
  colours: readonly Colour[];
  chosen: Colour | undefined;
  onChoose: (colour: Colour) => unknown;
  centred?: boolean;
}

export function ColourRow<Colour extends { name: string; swatch?: string | null }>({
  label,
  colours,
  chosen,
  onChoose,
  centred,
}: Props<Colour>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap ${centred ? "justify-center" : ""}`}
    >
      {colours.map((colour) => (
        <SwatchButton
          key={colour.name}
          role="radio"
          label={colour.name}
          swatch={colour.swatch ?? UNDYED}
          selected={colour === chosen}
          onPress={() => onChoose(colour)}
        />
      ))}
    </View>
  );
}
