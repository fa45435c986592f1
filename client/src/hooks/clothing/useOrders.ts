import * as api from "@yearbook/common/endpoints/orders";
import type { NamedOrder, Order } from "@yearbook/common/schemas/orders";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useWrites, type Write } from "../api/useWrites";
import { useMe } from "../account/useSession";

const MINE = { query: { whose: "mine" } } as const;
const itemsOf = ({ items }: { items: NamedOrder[] }) => items;

export const useMyOrders = () => useApiQuery(api.listOrders, MINE, { select: itemsOf });

/** Everyone's for an organiser. */
export const useAllOrders = (enabled = true) =>
  useApiQuery(api.listOrders, {}, { select: itemsOf, enabled });

const changeOrders = (
  cache: ReplyCache,
  change: (orders: NamedOrder[]) => NamedOrder[],
  only?: typeof MINE,
) => cache.update(api.listOrders, ({ items }) => ({ items: change(items) }), only);

const without = (id: string, orders: NamedOrder[]) => orders.filter((order) => order.id !== id);

export function usePlaceOrder() {
  const me = useMe();
  function showAtOnce(order: Order, cache: ReplyCache) {
    if (order.userId !== me.id) return;
    const named: NamedOrder = {
      ...order,
      standing: "ordered",
      ownerName: me.displayName,
      enteredByName: null,
    };
    changeOrders(cache, (orders) => [...without(order.id, orders), named], MINE);
    cache.update(api.getAnswer, (answer) => ({ ...answer, state: "ordered" as const }));
  }
  return useApiMutation(api.placeOrder, { onSuccess: showAtOnce });
}

export const useUpdateOrder = () =>
  useApiMutation(api.updateOrder, {
    onSuccess: (saved, cache) =>
      changeOrders(cache, (orders) =>
        orders.map((order) => (order.id === saved.id ? { ...order, ...saved } : order)),
      ),
  });

export const useCancelOrder = () =>
  useApiMutation(api.cancelOrder, {
    onSuccess: (_reply, cache, { params }) =>
      changeOrders(cache, (orders) => without(params.id, orders)),
  });

/** Orders, changes and cancellations with no good outcome yet; all, or those of an item or order. */
export const useOrderWrites = (naming?: string): Write[] =>
  [
    ...useWrites(api.placeOrder, naming),
    ...useWrites(api.updateOrder, naming),
    ...useWrites(api.cancelOrder, naming),
  ].filter(({ status }) => status !== "saved");

export const useAnswer = () => useApiQuery(api.getAnswer, {});

export const useUpdateAnswer = () =>
  useApiMutation(api.updateAnswer, {
    onSuccess: (answer, cache) => cache.update(api.getAnswer, () => answer),
  });
