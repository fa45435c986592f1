import {
  mdiAlert,
  mdiAccountMultipleOutline,
  mdiFormatTitle,
  mdiImageOutline,
  mdiPlus,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { findingText } from "@yearbook/common/rules/prints/findings";
import { SIDES } from "@yearbook/common/rules/prints/garmentShapes";
import { POSITIONS, positionsOf, type Position } from "@yearbook/common/rules/prints/positions";
import type { Print } from "@yearbook/common/schemas/prints";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Backdrop } from "../../components/clothing/Backdrop";
import { BothSides } from "../../components/clothing/BothSides";
import { ColourRow } from "../../components/clothing/ColourRow";
import { Screen } from "../../components/screen/Screen";
import { useDrawnPrints } from "../../hooks/prints/useDrawings";
import { useItemParams } from "../../hooks/prints/usePrints";
import type { ScreenProps } from "../../routes/types";
import { useLanguage } from "../../translations/i18n";
import { usePrintsText } from "../../translations/prints";
import { colourToShow } from "../clothing/colourToShow";
import { DesignVotesLink } from "../designVotes/DesignVoteLinks";
import { DrawingFailure } from "./DrawingFailure";
import { WithPrints, type Printed } from "./WithPrints";

const ICONS = { motto: mdiFormatTitle, names: mdiAccountMultipleOutline, picture: mdiImageOutline };

function Prints({ item, prints: saved }: Printed) {
  const t = usePrintsText();
  const language = useLanguage();
  const navigation = useNavigation();
  const params = useItemParams(item);
  const { prints, failed } = useDrawnPrints(saved, SIDES);
  const [colourId, pick] = useState<string>();
  const colour = colourToShow(item, colourId);
  const printAt = (position: Position) => prints.find((print) => print.position === position);
  const edit = (position: Position) => navigation.navigate("PrintEditor", { ...params, position });

  function summaryOf({ source, style, layout, picture, widthMm, ink, inkOnLight }: Print) {
    const kind = {
      motto: t(`styles.${style}`),
      names: t(`layouts.${layout}`),
      picture: picture?.name,
    };
    const inks = [ink, inkOnLight].filter(Boolean).join("\u00a0/\u00a0");
    const facts = [t(`sources.${source}`), kind[source], `${widthMm}\u00a0mm`, inks];
    return facts.filter(Boolean).join(" · ");
  }

  function rowAt(position: Position) {
    const print = printAt(position);
    // A print stays when its item becomes another garment, and must still be within reach.
    if (!print && !positionsOf(item.garment).includes(position)) return null;
    const finding = print?.problem ?? print?.warnings[0];
    return (
      <Row
        key={position}
        icon={finding ? mdiAlert : print ? ICONS[print.source] : mdiPlus}
        tone={finding && "warn"}
        label={t(`positions.${position}`)}
        detail={finding ? findingText(finding, language) : print && summaryOf(print)}
        onPress={() => edit(position)}
      />
    );
  }

  const hasFront = !!(printAt("front") ?? printAt("chest"));
  const front = item.garment === "zipHoodie" || item.garment === "polo" ? "chest" : "front";
  const next = hasFront ? !printAt("back") && "back" : front;
  return (
    <Screen
      title={item.name}
      footer={next && <Button label={t(`start.${next}`)} onPress={() => edit(next)} />}
    >
      <Backdrop className="h-52 rounded-2xl">
        <BothSides item={item} colour={colour} />
      </Backdrop>
      {failed && <DrawingFailure query={failed} />}
      <ColourRow
        centred
        label={t("cloth")}
        colours={item.colourOptions}
        chosen={colour}
        onChoose={({ id }) => pick(id)}
      />
      <RowGroup title={t("title")}>{POSITIONS.map(rowAt)}</RowGroup>
      <DesignVotesLink />
    </Screen>
  );
}

export default function PrintsScreen({ route }: ScreenProps<"Prints">) {
  return <WithPrints {...route.params}>{(printed) => <Prints {...printed} />}</WithPrints>;
}
