import * as api from "@yearbook/common/endpoints/orders";
import type { NamedOrder, Order } from "@yearbook/common/schemas/orders";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useWrites, type Write } from "../api/useWrites";
import { useMe } from "../account/useSession";
import { ofRound } from "./useRound";

const mineIn = (roundId?: string) => ({ query: { whose: "mine", roundId } }) as const;
const itemsOf = ({ items }: { items: NamedOrder[] }) => items;

export const useMyOrders = (roundId?: string) =>
  useApiQuery(api.listOrders, mineIn(roundId), { select: itemsOf });

/** Everyone's for an organiser. */
export const useAllOrders = (roundId?: string, enabled = true) =>
  useApiQuery(api.listOrders, ofRound(roundId), { select: itemsOf, enabled });

/** Also one that is cancelled, or of an earlier round. */
export const useOrder = (id: string) => useApiQuery(api.getOrder, { params: { id } });

const changeOrders = (
  cache: ReplyCache,
  change: (orders: NamedOrder[]) => NamedOrder[],
  only?: ReturnType<typeof mineIn>,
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
    for (const roundId of [undefined, order.roundId]) {
      changeOrders(cache, (orders) => [...without(order.id, orders), named], mineIn(roundId));
    }
    cache.update(api.getParticipation, (participation) => ({
      ...participation,
      state: "ordered" as const,
    }));
  }
  return useApiMutation(api.placeOrder, { onSuccess: showAtOnce });
}

export function useUpdateOrder() {
  const me = useMe();
  function changed(order: NamedOrder, saved: Order): NamedOrder {
    const isOwnChange = saved.userId === me.id && saved.version > order.version;
    return { ...order, ...saved, enteredByName: isOwnChange ? null : order.enteredByName };
  }
  return useApiMutation(api.updateOrder, {
    onSuccess: (saved, cache) =>
      changeOrders(cache, (orders) =>
        orders.map((order) => (order.id === saved.id ? changed(order, saved) : order)),
      ),
  });
}

export const useRenameGuest = () => useApiMutation(api.renameGuest);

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

export const useParticipation = (roundId?: string) =>
  useApiQuery(api.getParticipation, ofRound(roundId));

export const useUpdateParticipation = () =>
  useApiMutation(api.updateParticipation, {
    onSuccess: (participation, cache) => cache.update(api.getParticipation, () => participation),
  });
