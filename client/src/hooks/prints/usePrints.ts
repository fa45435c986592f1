import * as api from "@yearbook/common/endpoints/prints";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useApiQuery } from "../api/useApiQuery";

export const useItemPrints = ({ id, roundId }: ClothingItem) =>
  useApiQuery(
    api.listPrints,
    { query: { roundId } },
    { select: ({ items }) => items.filter(({ itemId }) => itemId === id) },
  );
