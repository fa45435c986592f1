import { mdiAccountLock, mdiCancel, mdiLock } from "@mdi/js";
import type { ComponentProps } from "react";
import { isRefusal } from "../../../hooks/api/useErrorText";
import { useOrder } from "../../../hooks/clothing/useOrders";
import { useClothingText } from "../../../translations/clothing";
import { Missing } from "../../../components/screen/Missing";

type Props = { orderId: string; list: ComponentProps<typeof Missing>["query"] };

/** Says why a link's order is not among those that the person can change. */
export function UnlistedOrder({ orderId, list }: Props) {
  const t = useClothingText();
  const order = useOrder(orderId);
  if (isRefusal(order.error, "not_yours")) {
    return <Missing query={list} icon={mdiAccountLock} title={t("order.notYours")} />;
  }
  const query = order.data ? list : order;
  return order.data?.status === "active" ? (
    <Missing query={query} icon={mdiLock} title={t("order.fixed")} />
  ) : (
    <Missing query={query} icon={mdiCancel} title={t("order.gone")} />
  );
}
