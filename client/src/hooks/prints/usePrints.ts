import { getRound } from "@yearbook/common/endpoints/clothing";
import * as api from "@yearbook/common/endpoints/prints";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useItemPrints = ({ id, roundId }: ClothingItem) =>
  useApiQuery(
    api.listPrints,
    { query: { roundId } },
    { select: ({ items }) => items.filter(({ itemId }) => itemId === id) },
  );

export const useHasNoPrints = (roundId: string) =>
  useApiQuery(api.listPrints, { query: { roundId } }).data?.items.length === 0;

export const useHasBackPrint = (item: ClothingItem) =>
  useItemPrints(item).data?.some(({ position }) => position === "back") ?? false;

/** How an address names an item. The newest round goes unnamed, since its replies are at hand. */
export function useItemParams({ id, roundId }: ClothingItem) {
  const newest = useApiQuery(getRound, {}).data;
  return { itemId: id, ...(newest?.id !== roundId && { roundId }) };
}

export const useSetPrint = () =>
  useApiMutation(api.setPrint, {
    onSuccess: (saved, cache) =>
      cache.update(api.listPrints, ({ items }) => ({
        items: [...items.filter(({ id }) => id !== saved.id), saved],
      })),
  });

export const useRemovePrint = () => useApiMutation(api.removePrint);

/** What it finds depends on most of the round, so an old reply would mislead. */
export const usePrinterCheck = (roundId?: string) =>
  useApiQuery(api.checkPrinterPack, { query: { roundId } }, { persist: false });
