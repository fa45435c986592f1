import * as api from "@yearbook/common/endpoints/designVotes";
import type { DesignVote } from "@yearbook/common/schemas/designVotes";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useDesignVotes = () =>
  useApiQuery(api.listDesignVotes, {}, { select: ({ items }) => items });

const showVote = (saved: DesignVote, cache: ReplyCache) =>
  cache.update(api.listDesignVotes, ({ items }) => ({
    items: items.some(({ id }) => id === saved.id)
      ? items.map((vote) => (vote.id === saved.id ? saved : vote))
      : [saved, ...items],
  }));

export const useOpenDesignVote = () => useApiMutation(api.openDesignVote, { onSuccess: showVote });
export const useUpdateDesignVote = () =>
  useApiMutation(api.updateDesignVote, { onSuccess: showVote });
export const useDeleteDesignVote = () => useApiMutation(api.deleteDesignVote);

export const useDesignChoice = (id: string) =>
  useApiQuery(api.getDesignChoice, { params: { id } }, { persist: false });

export const useChooseDesign = () =>
  useApiMutation(api.chooseDesign, {
    onSuccess(vote, cache, { params, body }) {
      showVote(vote, cache);
      cache.update(api.getDesignChoice, () => body, { params });
    },
  });
