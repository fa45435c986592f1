import * as api from "@yearbook/common/endpoints/clothing";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { ofRound } from "./useRound";

/** A reply that an earlier release left on the device lacks these fields. */
const completed = ({ items }: { items: ClothingItem[] }): ClothingItem[] =>
  items.map((item) => ({
    ...item,
    sharesMinimumWith: item.sharesMinimumWith ?? [],
    piecesTowardsMinimum: item.piecesTowardsMinimum ?? item.orderedQuantity,
  }));

export const useCollection = (roundId?: string) =>
  useApiQuery(api.listItems, ofRound(roundId), { select: completed });

const changeItems = (cache: ReplyCache, change: (items: ClothingItem[]) => ClothingItem[]) =>
  cache.update(api.listItems, ({ items }) => ({ items: change(items) }));

const showsSavedItem = {
  onSuccess: (saved: ClothingItem, cache: ReplyCache) =>
    changeItems(cache, (items) => items.map((item) => (item.id === saved.id ? saved : item))),
};

export const useCreateItem = () =>
  useApiMutation(api.createItem, {
    onSuccess: (saved, cache) =>
      changeItems(cache, (items) =>
        items.every(({ id, roundId }) => id !== saved.id && roundId === saved.roundId)
          ? [...items, saved]
          : items,
      ),
  });
export const useUpdateItem = () => useApiMutation(api.updateItem, showsSavedItem);
export const useSetAvailability = () => useApiMutation(api.setAvailability, showsSavedItem);
export const useDeleteItem = () => useApiMutation(api.deleteItem);
export const useMoveOrders = () => useApiMutation(api.moveOrders);

export const useReorderItems = () =>
  useApiMutation(api.reorderItems, {
    optimistic: (cache, { body: { itemIds } }) =>
      changeItems(cache, (items) =>
        [...items].sort((a, b) => itemIds.indexOf(a.id) - itemIds.indexOf(b.id)),
      ),
  });
