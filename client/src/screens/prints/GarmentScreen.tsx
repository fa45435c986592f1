import { mdiAccountSearchOutline, mdiAccountMultipleOutline, mdiPaletteOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { SIDES, type Side } from "@yearbook/common/rules/prints/garmentShapes";
import { sideOf } from "@yearbook/common/rules/prints/positions";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { ColourRow } from "../../components/clothing/ColourRow";
import { WHOLE } from "../../components/clothing/focus";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { Notice } from "../../components/feedback/Notice";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useDrawnPrints } from "../../hooks/prints/useDrawings";
import { useItemParams } from "../../hooks/prints/usePrints";
import { useOwnPrintedName } from "../../hooks/prints/useOwnPrintedName";
import type { ScreenProps } from "../../routes/types";
import { usePrintsText } from "../../translations/prints";
import { colourToShow } from "../clothing/colourToShow";
import { DrawingFailure } from "./DrawingFailure";
import { boxesOf, focusOnName } from "./findName";
import { WithPrints, type Printed } from "./WithPrints";
import { Zoomable } from "./Zoomable";

function Look({ item, prints: saved, colourId }: Printed & { colourId?: string }) {
  const t = usePrintsText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const params = useItemParams(item);
  const { prints, isLoading, failed } = useDrawnPrints(saved, SIDES);
  const name = useOwnPrintedName(params.roundId);
  const [pickedId, pick] = useState(colourId);
  const [side, setSide] = useState<Side>("front");
  const [focus, setFocus] = useState(WHOLE);
  const [searches, setSearches] = useState(0);

  const colour = colourToShow(item, pickedId);
  const hasNames = prints.some(({ source }) => source === "names");
  const marked = prints.map((print) => ({ ...print, marks: boxesOf(name ?? null, print) }));
  const places = marked.flatMap((print) => print.marks.map((box) => ({ print, box })));

  function findName() {
    const place = places[searches % places.length];
    setSearches(searches + 1);
    if (!place) return;
    setSide(sideOf(place.print.position));
    setFocus(focusOnName(item.garment, place.print, place.box) ?? WHOLE);
  }

  const footer = prints.some(({ names }) => names?.length) && name !== undefined && (
    <>
      {searches > 0 && (
        <Notice
          mood={places.length ? "success" : "warn"}
          text={
            name && places.length
              ? t("look.found", { name, count: places.length })
              : t("look.missing")
          }
        />
      )}
      <Button icon={mdiAccountSearchOutline} label={t("look.find")} onPress={findName} />
    </>
  );

  return (
    <Screen title={item.name} footer={footer}>
      <Zoomable focus={focus} onFocus={setFocus}>
        {(size) => (
          <GarmentDrawing
            {...{ size, side, focus }}
            garment={item.garment}
            swatch={colour?.swatch}
            prints={searches > 0 ? marked : prints}
            label={t(`pictured.${side}`, { item: item.name, colour: colour?.name ?? "" })}
          />
        )}
      </Zoomable>
      {failed && <DrawingFailure query={failed} />}
      <View className="items-center gap-2">
        <ChoiceChips
          hideLabel
          label={t("look.side")}
          choices={SIDES.map((value) => ({ value, label: t(`positions.${value}`) }))}
          value={side}
          onChange={(next) => {
            setSide(next);
            setFocus(WHOLE);
          }}
        />
        <ColourRow
          centred
          label={t("cloth")}
          colours={item.colourOptions}
          chosen={colour}
          onChoose={({ id }) => pick(id)}
        />
        <Caption className="text-center">
          {colour?.name} ·{" "}
          {t(isLoading ? "look.loading" : prints.length ? "look.atScale" : "look.unprinted")}
        </Caption>
      </View>
      {(hasNames || isOrganiser) && (
        <RowGroup>
          {hasNames && (
            <Row
              icon={mdiAccountMultipleOutline}
              label={t("namesList")}
              onPress={() => navigation.navigate("Names", { roundId: params.roundId })}
            />
          )}
          {isOrganiser && (
            <Row
              icon={mdiPaletteOutline}
              label={t("editPrints")}
              onPress={() => navigation.navigate("Prints", params, { pop: true })}
            />
          )}
        </RowGroup>
      )}
    </Screen>
  );
}

export default function GarmentScreen({ route: { params } }: ScreenProps<"Garment">) {
  return (
    <WithPrints {...params}>
      {(printed) => <Look {...printed} colourId={params.colourId} />}
    </WithPrints>
  );
}
