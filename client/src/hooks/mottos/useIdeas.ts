import * as api from "@yearbook/common/endpoints/ideas";
import { sameWords } from "@yearbook/common/rules/ideas";
import type { Idea, Words } from "@yearbook/common/schemas/ideas";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useLike } from "../api/useLike";

const changeList = (cache: ReplyCache, change: (ideas: Idea[]) => Idea[]) =>
  cache.update(api.listIdeas, ({ items }) => ({ items: change(items) }));

const without = (ideas: Idea[], id: string) => ideas.filter((idea) => idea.id !== id);

const showSaved = (idea: Idea, cache: ReplyCache) =>
  changeList(cache, (ideas) => [...without(ideas, idea.id), idea]);

/** In no fixed order; organisers get the hidden ones too. */
export const useIdeas = () => useApiQuery(api.listIdeas, {});

/** Null if the list does not have it. */
export const useIdea = (id: string | undefined) =>
  useApiQuery(
    api.listIdeas,
    {},
    { select: ({ items }) => items.find((idea) => idea.id === id) ?? null },
  );

/** The class's idea for an archive entry, unless the entry's words have changed since. */
export function useSavedIdea(mottoId: string, words: Words) {
  const isSave = (saved: Words & Pick<Idea, "mottoId">) =>
    saved.mottoId === mottoId && sameWords(saved, words);
  // A list that an earlier release left on the device has no `mergedMottos`.
  const isIt = (idea: Idea) => isSave(idea) || idea.mergedMottos?.some(isSave);
  // Every row of the archive asks, and one scrolling into view is no reason to fetch again.
  const options = { staleTime: 60_000 };
  return useApiQuery(api.listIdeas, {}, { ...options, select: ({ items }) => items.find(isIt) })
    .data;
}

export const useAddIdea = () => useApiMutation(api.addIdea, { onSuccess: showSaved });

export const useRewordIdea = () => useApiMutation(api.updateIdea, { onSuccess: showSaved });

/** Approves, hides or shortlists. */
export const useMarkIdea = () =>
  useApiMutation(api.updateIdea, {
    inOrder: true,
    optimistic: (cache, { params, body }) =>
      changeList(cache, (ideas) =>
        ideas.map((idea) => (idea.id === params.id ? { ...idea, ...body } : idea)),
      ),
  });

export const useDeleteIdea = () =>
  useApiMutation(api.deleteIdea, {
    onSuccess: (_, cache, { params }) => changeList(cache, (ideas) => without(ideas, params.id)),
  });

export const useMergeIdea = () =>
  useApiMutation(api.mergeIdea, {
    onSuccess(kept, cache, { params }) {
      changeList(cache, (ideas) => without(ideas, params.id));
      showSaved(kept, cache);
    },
  });

export const useLikeIdea = () =>
  useLike({ like: api.likeIdea, unlike: api.unlikeIdea, list: api.listIdeas });

export const useNeedsApproval = () =>
  useApiQuery(api.getIdeaRules, {}).data?.needsApproval ?? false;

export const useSetIdeaRules = () =>
  useApiMutation(api.setIdeaRules, {
    inOrder: true,
    optimistic: (cache, { body }) => cache.update(api.getIdeaRules, () => body),
  });
