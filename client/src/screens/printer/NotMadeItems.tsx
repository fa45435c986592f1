import { mdiCancel } from "@mdi/js";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { usePrinterText } from "../../translations/printer";
import { useNotMade } from "../clothing/collection/useNotMade";

/** What the totals leave out, with the way back. */
export function NotMadeItems({ items }: { items: ClothingItem[] }) {
  const t = usePrinterText();
  const toggleNotMade = useNotMade();
  const dropped = items.filter(({ notMade }) => notMade);
  if (dropped.length === 0) return null;
  return (
    <RowGroup title={t("overview.notMade")}>
      {dropped.map((item) => (
        <Row
          key={item.id}
          icon={mdiCancel}
          label={item.name}
          detail={t("overview.notCounted", { count: item.orderedQuantity })}
          onPress={() => toggleNotMade(item)}
        />
      ))}
    </RowGroup>
  );
}
