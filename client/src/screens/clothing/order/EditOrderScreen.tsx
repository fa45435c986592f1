import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Notice } from "../../../components/feedback/Notice";
import { showToast } from "../../../hooks/prompts/toast";
import { Screen } from "../../../components/screen/Screen";
import { confirm } from "../../../hooks/prompts/confirm";
import { Heading } from "../../../components/text/Typography";
import {
  useAllOrders,
  useCancelOrder,
  useMyOrders,
  useOrderWrites,
  useUpdateOrder,
} from "../../../hooks/clothing/useOrders";
import { leaveUnasked } from "../../../hooks/forms/useLeaveGuard";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { useCurrentClass, useMe } from "../../../hooks/account/useSession";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { WithItem } from "../WithItem";
import { describeOrder, useFormats } from "../useFormats";
import { useOwnerName } from "./lines";
import { OrderFields } from "./OrderFields";
import { OrderFooter } from "./OrderFooter";
import { OrderLine } from "./OrderLine";
import { UnlistedOrder } from "./UnlistedOrder";
import { awaitsOutcome, useOrderForm } from "./useOrderForm";

function EditOrder({ item, order }: { item: ClothingItem; order: NamedOrder }) {
  const t = useClothingText();
  const navigation = useNavigation();
  const { money } = useFormats();
  const ownerName = useOwnerName();
  const isMine = useMe().id === order.userId;
  const { phase } = useOrdering();
  const isOpen = phase === "open";
  const form = useOrderForm(item, order, isOpen);
  const updateOrder = useUpdateOrder();
  const cancelOrder = useCancelOrder();
  const writes = useOrderWrites(order.id);
  const isFrozen = awaitsOutcome(form, writes);
  const line = describeOrder(order, item.name);
  const params = { id: order.id };
  const { version } = order;

  function finish(message: string) {
    showToast(message);
    leaveUnasked(() => navigation.goBack());
  }

  const save = form.submit(async (choice, { whole }) => {
    const body = { ...whole, itemId: item.id, seenPriceCents: form.unitPriceCents() };
    const about = t("order.change", { line: describeOrder(choice, item.name) });
    await updateOrder.mutateAsync({ params, body, about });
    finish(t("order.saved"));
  });

  async function cancel() {
    const isSure = await confirm({
      title: t("order.cancelTitle"),
      message: t("order.cancelMessage", { line }),
      action: t("order.cancel"),
      cancel: t("order.keep"),
      destructive: true,
    });
    const args = { params, query: { version }, about: t("order.cancellation", { line }) };
    if (isSure && (await cancelOrder.run(args))) finish(t("order.cancelled"));
  }

  const isFixed = (phase === "closed" || item.notMade) && !isFrozen;
  const label = t("order.save", { sum: money(form.sumCents) });
  return (
    <Screen
      title={item.name}
      footer={
        <OrderFooter
          {...{ writes, label }}
          clash={form.clash}
          hindrance={item.notMade ? t("hindrances.notMade") : undefined}
          isBusy={isFrozen}
          error={form.failure}
          missing={form.missing}
          onPress={save}
        />
      }
    >
      {!isMine && <Heading>{ownerName(order)}</Heading>}
      {isFixed ? (
        <>
          {form.formState.isDirty && (
            <Notice mood="warn" title={t("order.notSaved")} text={t("order.stands")} />
          )}
          <Card flush>
            <OrderLine {...{ order, item }} canChange={false} />
          </Card>
        </>
      ) : (
        <OrderFields {...form.fieldProps} isFrozen={isFrozen} />
      )}
      {isOpen && !isFrozen && (
        <Button variant="destructive" label={t("order.cancel")} onPress={cancel} />
      )}
    </Screen>
  );
}

export default function EditOrderScreen({ route }: ScreenProps<"EditOrder">) {
  const { orderId } = route.params;
  const { isOrganiser } = useCurrentClass();
  const isIt = ({ id }: NamedOrder) => id === orderId;
  const mine = useMyOrders();
  const all = useAllOrders(undefined, isOrganiser && !mine.data?.some(isIt));
  const listed = mine.data?.find(isIt) ?? all.data?.find(isIt);

  // A cancelled order leaves the list while this screen may still be waiting to hear so.
  const [order, setOrder] = useState(listed);
  if (listed && listed !== order) setOrder(listed);

  if (!order) return <UnlistedOrder orderId={orderId} list={isOrganiser ? all : mine} />;
  return <WithItem itemId={order.itemId}>{(item) => <EditOrder {...{ item, order }} />}</WithItem>;
}
