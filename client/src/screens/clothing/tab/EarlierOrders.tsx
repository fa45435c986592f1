import { mdiHistory } from "@mdi/js";
import type { Round } from "@yearbook/common/schemas/rounds";
import { useState } from "react";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { useCollection } from "../../../hooks/clothing/useCollection";
import { useMyOrders } from "../../../hooks/clothing/useOrders";
import { useRounds } from "../../../hooks/clothing/useRounds";
import { useClothingText } from "../../../translations/clothing";
import { withItems } from "../order/lines";
import { OrdersNotLoaded } from "./MyOrders";
import { OrderList, isSettled } from "./OrderList";

function OrdersOf({ round }: { round: Round }) {
  const title = useClothingText()("tab.myOrdersOf", { round: round.name });
  const orders = useMyOrders(round.id);
  const collection = useCollection(round.id);
  const [isUnfolded, setUnfolded] = useState(false);

  const failed = [orders, collection].find(({ data, error }) => !data && error);
  if (failed) return <OrdersNotLoaded title={title} query={failed} />;
  const lines = withItems(orders.data ?? [], collection.data ?? []);
  if (lines.length === 0) return null;
  if (isUnfolded || !lines.every(isSettled)) {
    return <OrderList {...{ title, round, lines }} canChange={false} />;
  }
  return (
    <RowGroup>
      <Row icon={mdiHistory} label={title} onPress={() => setUnfolded(true)} />
    </RowGroup>
  );
}

/** One's orders of earlier rounds. A round with nothing left to wait for takes a single row. */
export function EarlierOrders() {
  const earlier = useRounds().data?.filter(({ newest }) => !newest);
  return earlier?.map((round) => <OrdersOf key={round.id} round={round} />);
}
