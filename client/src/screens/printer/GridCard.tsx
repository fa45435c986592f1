import { mdiAlert, mdiCheck, mdiChevronRight, mdiFormatText } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { Grid } from "@yearbook/common/schemas/printer";
import { memo } from "react";
import { View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { usePrinterText } from "../../translations/printer";
import { Button } from "../../components/buttons/Button";
import { Touchable } from "../../components/buttons/Touchable";
import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/cards/Card";
import { Backdrop } from "../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { Badge } from "../../components/feedback/Badge";
import { Caption, Label, Title } from "../../components/text/Typography";
import { useNotMade } from "../clothing/collection/useNotMade";
import { QuantityGrid } from "./QuantityGrid";

interface Props {
  grid: Grid;
  roundId: string;
  /** The grid's item, once ordering has closed and it is clear whether it missed its minimum. */
  closedItem?: ClothingItem;
}

function PersonalTexts({ grid: { itemId, personalised, personalText }, roundId }: Props) {
  const t = usePrinterText();
  const navigation = useNavigation();
  if (!personalised) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate("AllOrders", { roundId, itemId, with: "personalText" })}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-raised px-2.5 py-2"
    >
      <Icon path={mdiFormatText} size={20} />
      <View className="flex-1">
        <Label>{t("overview.texts", { count: personalised })}</Label>
        <Caption>{personalText?.label}</Caption>
      </View>
      <Icon path={mdiChevronRight} tone="muted" />
    </Touchable>
  );
}

export const GridCard = memo(function GridCard({ grid, roundId, closedItem }: Props) {
  const t = usePrinterText();
  const money = useMoney();
  const toggleNotMade = useNotMade();
  // A reply that an earlier release left on the device shares no minimum.
  const { minimum, shortfall, unavailablePieces, personalText, sharesMinimumWith = [] } = grid;
  const extras = [...grid.sizes, { ...personalText, name: personalText?.label }]
    .filter(({ surchargeCents }) => surchargeCents)
    .map(({ name, surchargeCents = 0 }) => `${name}\u00a0${money(surchargeCents)}`);
  const notes = [
    extras.length > 0 && t("overview.surcharges", { list: extras.join(", ") }),
    minimum &&
      sharesMinimumWith.length > 0 &&
      t("overview.sharedWith", { minimum, names: sharesMinimumWith.join(", ") }),
  ];
  const [favourite] = [...grid.rows].sort((a, b) => b.total - a.total);
  const price = t("overview.each", { price: money(grid.priceCents) });
  const warnings = [
    minimum && shortfall > 0 && t("overview.belowMinimum", { count: shortfall, minimum }),
    unavailablePieces > 0 && t("unavailable.title", { count: unavailablePieces }),
  ];
  return (
    <Card flush className="gap-2 p-3">
      <View className="flex-row items-center gap-2">
        <Backdrop className="rounded-xl p-0.5">
          <GarmentDrawing garment={grid.garment} swatch={favourite?.colour.swatch} size={44} />
        </Backdrop>
        <View className="flex-1 pr-1">
          <View className="flex-row gap-2">
            <Title role="heading" aria-level={2} className="flex-1">
              {grid.name}
            </Title>
            <Title aria-label={t("pieces", { count: grid.pieces })}>{grid.pieces}</Title>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Caption className="shrink">
              {[price, grid.articleNumber].filter(Boolean).join(" · ")}
            </Caption>
            <Caption>{money(grid.valueCents)}</Caption>
          </View>
        </View>
      </View>
      {grid.ready && <Badge mood="success" icon={mdiCheck} label={t("overview.ready")} />}
      {warnings.map(
        (text) => !!text && <Badge key={text} mood="warn" icon={mdiAlert} label={text} />,
      )}
      {closedItem && shortfall > 0 && grid.pieces > 0 && !grid.ready && (
        <Button
          compact
          variant="destructive"
          label={t("overview.drop")}
          aria-label={`${grid.name}: ${t("overview.drop")}`}
          onPress={() => toggleNotMade(closedItem)}
        />
      )}
      {grid.pieces > 0 ? (
        <QuantityGrid grid={grid} />
      ) : (
        <Caption className="px-1">{t("overview.noOrders")}</Caption>
      )}
      <PersonalTexts grid={grid} roundId={roundId} />
      {notes.map(
        (text) =>
          !!text && (
            <Caption key={text} className="px-1">
              {text}
            </Caption>
          ),
      )}
    </Card>
  );
});
