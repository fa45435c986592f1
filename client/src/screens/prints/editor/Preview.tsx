import { inkOn, UNDYED } from "@yearbook/common/rules/prints/clothPaints";
import { inkFor } from "@yearbook/common/rules/prints/inks";
import { sideOf } from "@yearbook/common/rules/prints/positions";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import type { Print } from "@yearbook/common/schemas/prints";
import { View, useWindowDimensions } from "react-native";
import { Touchable } from "../../../components/buttons/Touchable";
import { ArtworkView } from "../../../components/clothing/ArtworkView";
import { Backdrop } from "../../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../../components/clothing/GarmentDrawing";
import { Swatch } from "../../../components/clothing/Swatch";
import { Badge } from "../../../components/feedback/Badge";
import { Wheel } from "../../../components/feedback/Wheel";
import { Photo } from "../../../components/photos/Photo";
import { useDrawnPrints, type DrawnPrint } from "../../../hooks/prints/useDrawings";
import { usePrintsText } from "../../../translations/prints";

const MARGINS = 40;
const PADDING = 12;
const DOTS_SHOWN = 8;

interface Props {
  item: ClothingItem;
  print: DrawnPrint;
  /** The item's prints at other positions. */
  beside: Print[];
  colour: ItemOption | undefined;
  onColour: (id: string) => void;
  isBehind: boolean;
  findings: number;
}

/** The print at scale on the garment, and beside it enlarged on the same cloth. */
export function Preview({ item, print, beside, colour, onColour, isBehind, findings }: Props) {
  const t = usePrintsText();
  const { width, height } = useWindowDimensions();
  const size = Math.min((width - MARGINS) / 2, height / 4);
  const side = sideOf(print.position);
  const { prints } = useDrawnPrints(beside, [side]);
  const colours = item.colourOptions;
  const next = colours[(colours.findIndex((each) => each === colour) + 1) % colours.length];
  return (
    <View className="flex-row gap-2">
      <Touchable
        aria-label={t("editor.showIn", { colour: next?.name ?? "" })}
        onPress={() => next && onColour(next.id)}
        className="flex-1 rounded-2xl"
      >
        <Backdrop className="rounded-2xl pb-4">
          <GarmentDrawing
            {...{ size, side }}
            garment={item.garment}
            swatch={colour?.swatch}
            prints={[...prints, print]}
          />
          <View className="absolute bottom-1.5 flex-row items-center gap-1">
            {colours.slice(0, DOTS_SHOWN).map((each) => (
              <Swatch key={each.id} swatch={each.swatch} size={each === colour ? 14 : 9} />
            ))}
          </View>
        </Backdrop>
      </Touchable>
      <View
        className="flex-1 justify-center rounded-2xl border border-line"
        style={{ backgroundColor: colour?.swatch ?? UNDYED }}
      >
        <View
          style={{ margin: PADDING }}
          aria-busy={isBehind}
          className={isBehind ? "opacity-50" : "opacity-100"}
        >
          <ArtworkView
            artwork={print.artwork}
            colour={inkFor(print, colour?.swatch ?? null).swatch}
            height={size - 2 * PADDING}
            label={t("editor.preview", { colour: colour?.name ?? "" })}
          />
          {print.picture && <Photo id={print.picture.id} size="print" fit="contain" />}
        </View>
        {isBehind && !print.artwork && (
          <View className="absolute inset-0 items-center justify-center">
            <Wheel aria-hidden size={28} colour={inkOn(colour?.swatch ?? UNDYED)} />
          </View>
        )}
        {findings > 0 && (
          <View className="absolute bottom-1.5 left-1.5 right-1.5 items-center">
            <Badge mood="warn" label={t("editor.findings", { count: findings })} />
          </View>
        )}
      </View>
    </View>
  );
}
