import * as api from "@yearbook/common/endpoints/polls";
import type { Poll } from "@yearbook/common/schemas/polls";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const usePolls = () => useApiQuery(api.listPolls, {});

/** Taken from the list, so that it shows at once. Null if the list does not have it. */
export function usePoll(id: string) {
  const select = (list?: { items: Poll[] }) => list?.items.find((poll) => poll.id === id) ?? null;
  return useApiQuery(api.listPolls, {}, { select });
}

export const usePollResults = (id: string) => useApiQuery(api.getPollResults, { params: { id } });

export const useBallot = (id: string) =>
  useApiQuery(api.getBallot, { params: { id } }, { persist: false });

const showPoll = (saved: Poll, cache: ReplyCache) =>
  cache.update(api.listPolls, ({ items }) => ({
    items: items.some(({ id }) => id === saved.id)
      ? items.map((poll) => (poll.id === saved.id ? saved : poll))
      : [saved, ...items],
  }));

export const useCreatePoll = () => useApiMutation(api.createPoll, { onSuccess: showPoll });
export const useUpdatePoll = () => useApiMutation(api.updatePoll, { onSuccess: showPoll });
export const useDeletePoll = () => useApiMutation(api.deletePoll);

export const useCastBallot = () =>
  useApiMutation(api.castBallot, {
    onSuccess(poll, cache, { params, body }) {
      showPoll(poll, cache);
      cache.update(api.getBallot, () => body, { params });
    },
  });
