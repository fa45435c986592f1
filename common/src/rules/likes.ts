import type { Likes } from "../schemas/likes";

export const LIKE_ORDERS = ["likes", "newest"] as const;
export type LikeOrder = (typeof LIKE_ORDERS)[number];

/** Among equally liked records the newer comes first. Ids rise with time. */
export function sortLiked<Item extends Likes & { id: string }>(
  items: readonly Item[],
  order: LikeOrder,
): Item[] {
  return [...items].sort(
    (a, b) => (order === "likes" && b.likeCount - a.likeCount) || (a.id < b.id ? 1 : -1),
  );
}

/** The record once the member's like has been given or taken back. */
export const withLike = <Item extends Likes>(item: Item, liked: boolean): Item =>
  item.liked === liked ? item : { ...item, liked, likeCount: item.likeCount + (liked ? 1 : -1) };
