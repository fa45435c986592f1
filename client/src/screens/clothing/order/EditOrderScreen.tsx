import { mdiCancel } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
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
import { useOrdering } from "../../../hooks/clothing/useRound";
import { useCurrentClass, useMe } from "../../../hooks/account/useSession";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { Missing } from "../Missing";
import { WithItem } from "../WithItem";
import { describeOrder, useFormats } from "../useFormats";
import { OrderFields } from "./OrderFields";
import { OrderFooter } from "./OrderFooter";
import { useOwnerName } from "./OrderLine";
import { useOrderForm } from "./useOrderForm";

function EditOrder({ item, order }: { item: ClothingItem; order: NamedOrder }) {
  const t = useClothingText();
  const navigation = useNavigation();
  const { money } = useFormats();
  const ownerName = useOwnerName();
  const isMine = useMe().id === order.userId;
  const isOpen = useOrdering().phase === "open";
  const form = useOrderForm(item, order);
  const [knownVersion, setKnownVersion] = useState(order.version);
  const updateOrder = useUpdateOrder();
  const cancelOrder = useCancelOrder();
  const writes = useOrderWrites(order.id);
  const isFrozen = form.isSubmitting || writes.some(({ status }) => status !== "failed");
  const line = describeOrder(order, item.name);
  const params = { id: order.id };
  const { version } = order;

  function finish(message: string) {
    showToast(message);
    navigation.goBack();
  }

  const save = form.submit(async (choice) => {
    const body = { ...choice, itemId: item.id, version, seenPriceCents: form.unitPriceCents };
    const about = t("order.change", { line: describeOrder(choice, item.name) });
    setKnownVersion((await updateOrder.mutateAsync({ params, body, about })).version);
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

  // The version that is sent is always one that the person has been shown.
  const warning = version > knownVersion && (
    <Notice mood="warn" title={t("order.changedElsewhere")} text={t("order.changedTo", { line })} />
  );
  const label = t("order.save", { sum: money(form.sumCents) });
  return (
    <Screen
      title={item.name}
      footer={
        <OrderFooter
          {...{ writes, label, warning }}
          isBusy={isFrozen}
          error={updateOrder.error}
          missing={form.missing}
          onPress={save}
        />
      }
    >
      {!isMine && <Heading>{ownerName(order)}</Heading>}
      <OrderFields item={item} form={form} isFrozen={isFrozen} />
      {isOpen && !isFrozen && (
        <Button variant="destructive" label={t("order.cancel")} onPress={cancel} />
      )}
    </Screen>
  );
}

export default function EditOrderScreen({ route }: ScreenProps<"EditOrder">) {
  const t = useClothingText();
  const { isOrganiser } = useCurrentClass();
  const isIt = ({ id }: NamedOrder) => id === route.params.orderId;
  const mine = useMyOrders();
  const all = useAllOrders(undefined, isOrganiser && !mine.data?.some(isIt));
  const listed = mine.data?.find(isIt) ?? all.data?.find(isIt);

  // A cancelled order leaves the list while this screen may still be waiting to hear so.
  const [order, setOrder] = useState(listed);
  if (listed && listed !== order) setOrder(listed);

  if (!order)
    return <Missing query={isOrganiser ? all : mine} icon={mdiCancel} title={t("order.gone")} />;
  return <WithItem itemId={order.itemId}>{(item) => <EditOrder {...{ item, order }} />}</WithItem>;
}
