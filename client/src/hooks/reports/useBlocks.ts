import * as api from "@yearbook/common/endpoints/blocks";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useBlocks = () => useApiQuery(api.listBlocks, {});
export const useBlock = () => useApiMutation(api.blockMember);
export const useUnblock = () =>
  useApiMutation(api.unblockMember, {
    optimistic: (cache, { params }) =>
      cache.update(api.listBlocks, ({ items }) => ({
        items: items.filter(({ userId }) => userId !== params.userId),
      })),
  });
