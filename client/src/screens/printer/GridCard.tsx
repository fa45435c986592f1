import { mdiAlert } from "@mdi/js";
import type { Grid } from "@yearbook/common/schemas/printer";
import { memo } from "react";
import { View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { usePrinterText } from "../../translations/printer";
import { Card } from "../../components/cards/Card";
import { Backdrop } from "../../components/clothing/Backdrop";
import { GarmentDrawing } from "../../components/clothing/GarmentDrawing";
import { Badge } from "../../components/feedback/Badge";
import { Caption, Title } from "../../components/text/Typography";
import { QuantityGrid } from "./QuantityGrid";

export const GridCard = memo(function GridCard({ grid }: { grid: Grid }) {
  const t = usePrinterText();
  const money = useMoney();
  const { minimum, shortfall, unavailablePieces } = grid;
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
      {warnings.map(
        (text) => !!text && <Badge key={text} mood="warn" icon={mdiAlert} label={text} />,
      )}
      {grid.pieces > 0 ? (
        <QuantityGrid grid={grid} />
      ) : (
        <Caption className="px-1">{t("overview.noOrders")}</Caption>
      )}
    </Card>
  );
});
