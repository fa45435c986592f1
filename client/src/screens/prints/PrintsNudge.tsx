import { mdiPaletteOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/cards/Row";
import { useHasNoPrints, useItemParams } from "../../hooks/prints/usePrints";
import { usePrintsText } from "../../translations/prints";

/** Leads an organiser to this item's prints, until any item of its round has one. */
export function PrintsNudge({ item }: { item: ClothingItem }) {
  const t = usePrintsText();
  const navigation = useNavigation();
  const params = useItemParams(item);
  if (!useHasNoPrints(item.roundId)) return null;
  return (
    <Card flush surface="idea">
      <Row
        icon={mdiPaletteOutline}
        tone="idea"
        label={t("editPrints")}
        detail={t("nudge")}
        onPress={() => navigation.navigate("Prints", params)}
      />
    </Card>
  );
}
