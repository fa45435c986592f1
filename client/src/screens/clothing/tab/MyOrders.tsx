import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import type { Loadable } from "../../../components/feedback/QueryView";
import { WriteNotices } from "../../../components/feedback/WriteNotices";
import { useErrorText } from "../../../hooks/api/useErrorText";
import { useOrderWrites } from "../../../hooks/clothing/useOrders";
import { useRounds } from "../../../hooks/clothing/useRounds";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { withItems } from "../order/lines";
import { OrderList } from "./OrderList";

interface Props {
  query: Loadable<NamedOrder[]>;
  items: ClothingItem[];
  canChange: boolean;
}

/** Showing nothing would read as "you have not ordered". */
export function OrdersNotLoaded({ title, query }: { title: string; query: Loadable }) {
  const kit = useKitText();
  const errorText = useErrorText();
  return (
    <Notice mood="warn" title={title} text={errorText(query.error)}>
      <Button compact variant="outlined" label={kit("retry")} onPress={() => query.refetch()} />
    </Notice>
  );
}

const UnsettledOrders = () => <WriteNotices writes={useOrderWrites()} />;

export function MyOrders({ query, items, canChange }: Props) {
  const title = useClothingText()("tab.myOrders");
  const lines = withItems(query.data ?? [], items);
  const round = useRounds().data?.find(({ id }) => id === lines[0]?.item.roundId);
  return (
    <>
      <UnsettledOrders />
      {!query.data && !!query.error && <OrdersNotLoaded {...{ title, query }} />}
      {lines.length > 0 && <OrderList {...{ title, round, lines, canChange }} />}
    </>
  );
}
