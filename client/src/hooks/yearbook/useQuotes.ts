import * as api from "@yearbook/common/endpoints/quotes";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useLike } from "../api/useLike";

export const useQuotes = () => useApiQuery(api.listQuotes, {});

export const useAddQuote = () =>
  useApiMutation(api.createQuote, {
    onSuccess: (quote, cache) =>
      cache.update(api.listQuotes, ({ items }) => ({
        items: [quote, ...items.filter(({ id }) => id !== quote.id)],
      })),
  });

export const useDeleteQuote = () =>
  useApiMutation(api.deleteQuote, {
    optimistic: (cache, { params }) =>
      cache.update(api.listQuotes, ({ items }) => ({
        items: items.filter(({ id }) => id !== params.id),
      })),
  });

export const useQuoteLike = () =>
  useLike({ like: api.likeQuote, unlike: api.unlikeQuote, list: api.listQuotes });
