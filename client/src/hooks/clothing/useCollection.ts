import * as api from "@yearbook/common/endpoints/clothing";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useCollection = () => useApiQuery(api.listItems, {}, { select: ({ items }) => items });

const changeItems = (cache: ReplyCache, change: (items: ClothingItem[]) => ClothingItem[]) =>
  cache.update(api.listItems, ({ items }) => ({ items: change(items) }));

const showsSavedItem = {
  onSuccess: (saved: ClothingItem, cache: ReplyCache) =>
    changeItems(cache, (items) =>
      items.some(({ id }) => id === saved.id)
        ? items.map((item) => (item.id === saved.id ? saved : item))
        : [...items, saved],
    ),
};

export const useCreateItem = () => useApiMutation(api.createItem, showsSavedItem);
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
