import * as api from "@yearbook/common/endpoints/forum";
import type { Post } from "@yearbook/common/schemas/forum";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { olderPage } from "../api/olderPage";
import { useApiPages, useApiQuery } from "../api/useApiQuery";
import { useEnqueue, usePending, type List } from "../api/useWrites";

export const useThreads = () => useApiPages(api.listThreads, {}, olderPage);
export const usePosts = (id: string) => useApiPages(api.listPosts, { params: { id } }, olderPage);

/** The list's entry stands in until the thread has loaded, which offline it may never do. */
export function useThread(id: string) {
  const { data } = useApiQuery(api.getThread, { params: { id } });
  const listed = useApiPages(api.listThreads, {}, olderPage, { enabled: false }).data;
  return data ?? listed?.pages.flatMap(({ items }) => items).find((thread) => thread.id === id);
}

export const useStartThread = () => useEnqueue(api.createThread);
export const usePendingThreads = (threads: List) => usePending(api.createThread, threads);

export const useReply = () => useEnqueue(api.createPost);
export const usePendingPosts = (threadId: string, posts: List) =>
  usePending(api.createPost, posts, threadId);

export const useDeleteThread = () =>
  useApiMutation(api.deleteThread, {
    onSuccess: (_, cache, { params }) =>
      cache.update(api.listThreads, (page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== params.id),
      })),
  });

const changePost = (cache: ReplyCache, id: string, change: Partial<Post>) =>
  cache.update(api.listPosts, (page) => ({
    ...page,
    items: page.items.map((post) => (post.id === id ? { ...post, ...change } : post)),
  }));

export const useEditPost = () =>
  useApiMutation(api.updatePost, {
    onSuccess: (post, cache) => changePost(cache, post.id, post),
  });

export const useDeletePost = () =>
  useApiMutation(api.deletePost, {
    optimistic: (cache, { params }) => changePost(cache, params.id, { deleted: true, body: "" }),
  });
