import * as api from "@yearbook/common/endpoints/profiles";
import type { ProfileComment } from "@yearbook/common/schemas/profiles";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useTemplate = () => useApiQuery(api.getTemplate, {});

export const useSetTemplate = () =>
  useApiMutation(api.setTemplate, {
    onSuccess: (template, cache) => cache.set(api.getTemplate, {}, template),
  });

export const useProfiles = () => useApiQuery(api.listProfiles, {});

export const useProfile = (id: string) => useApiQuery(api.getProfile, { params: { id } });

export const useDeleteProfile = () => useApiMutation(api.deleteProfile);

export const useComments = (id: string) => useApiQuery(api.listComments, { params: { id } });

const SAVING_COMMENT = {
  onSuccess: (saved: ProfileComment, cache: ReplyCache) =>
    cache.update(
      api.listComments,
      ({ items, ...rest }) => ({
        ...rest,
        items: items.some(({ id }) => id === saved.id)
          ? items.map((comment) => (comment.id === saved.id ? saved : comment))
          : [...items, saved],
      }),
      { params: { id: saved.profileId } },
    ),
};

export const useCreateComment = () => useApiMutation(api.createComment, SAVING_COMMENT);

export const useUpdateComment = () => useApiMutation(api.updateComment, SAVING_COMMENT);

export const useDeleteComment = () =>
  useApiMutation(api.deleteComment, {
    optimistic: (cache, { params }) =>
      cache.update(api.listComments, ({ items, ...rest }) => ({
        ...rest,
        items: items.filter(({ id }) => id !== params.id),
      })),
  });
