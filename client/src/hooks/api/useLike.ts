import type { Endpoint } from "@yearbook/common/endpoints/endpoint";
import { withLike } from "@yearbook/common/rules/likes";
import type { Likes } from "@yearbook/common/schemas/likes";
import type { z } from "zod";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "./useApiMutation";

type LikeEndpoint = Omit<Endpoint, "path" | "body" | "query"> & {
  path: `/${"ideas" | "quotes"}/:id/like`;
};
type LikedList = Endpoint & { output: z.ZodType<{ items: (Likes & { id: string })[] }> };

/** Gives or takes back a like. The list shows it at once; sort that list with `sortLiked`. */
export function useLike(endpoints: { like: LikeEndpoint; unlike: LikeEndpoint; list: LikedList }) {
  const { list } = endpoints;
  const showing = (liked: boolean) => ({
    inOrder: true,
    optimistic: (cache: ReplyCache, { params }: { params: { id: string } }) =>
      cache.update(list, (reply) => ({
        ...reply,
        items: reply.items.map((item) => (item.id === params.id ? withLike(item, liked) : item)),
      })),
  });
  const like = useApiMutation(endpoints.like, showing(true));
  const unlike = useApiMutation(endpoints.unlike, showing(false));
  return (id: string, liked: boolean) => (liked ? like : unlike).run({ params: { id } });
}
