import { unitPriceFor } from "@yearbook/common/rules/clothing/price";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Notice } from "../../../components/feedback/Notice";
import type { Loadable } from "../../../components/feedback/QueryView";
import { WriteNotices } from "../../../components/feedback/WriteNotices";
import { Title } from "../../../components/text/Typography";
import { useErrorText } from "../../../hooks/api/useErrorText";
import { useOrderWrites } from "../../../hooks/clothing/useOrders";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { OrderLine, withItems } from "../order/OrderLine";
import { useFormats } from "../useFormats";

interface Props {
  query: Loadable<NamedOrder[]>;
  items: ClothingItem[];
  canChange: boolean;
}

function ConfirmedOrders({ query, items, canChange }: Props) {
  const t = useClothingText();
  const kit = useKitText();
  const errorText = useErrorText();
  const { money } = useFormats();
  // Showing nothing would read as "you have not ordered".
  if (!query.data && query.error) {
    return (
      <Notice mood="warn" title={t("tab.myOrders")} text={errorText(query.error)}>
        <Button compact variant="outlined" label={kit("retry")} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  const lines = withItems(query.data ?? [], items);
  if (lines.length === 0) return null;

  const sum = lines.reduce(
    (cents, { order, item }) =>
      cents + (item.notMade ? 0 : order.quantity * unitPriceFor(item, order)),
    0,
  );
  return (
    <RowGroup title={t("tab.myOrders")}>
      {lines.map((line) => (
        <OrderLine key={line.order.id} {...line} canChange={canChange} />
      ))}
      <Row
        label={t("tab.total")}
        detail={t("tab.noPayment")}
        trailing={<Title>{money(sum)}</Title>}
      />
    </RowGroup>
  );
}

export function MyOrders(props: Props) {
  const writes = useOrderWrites();
  return (
    <>
      <WriteNotices writes={writes} />
      <ConfirmedOrders {...props} />
    </>
  );
}
