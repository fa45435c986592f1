import { useFocusEffect } from "@react-navigation/native";
import { inOneLine } from "@yearbook/common/rules/ideas";
import { sortLiked, withLike, type LikeOrder } from "@yearbook/common/rules/likes";
import { foldText } from "@yearbook/common/rules/mottos/fold";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useIdeas, useLikeIdea } from "./useIdeas";
import { useMe } from "../account/useSession";

export type IdeaFilter = "mine" | "hidden" | undefined;

/** Those that hold the typed words, in their text or their author's name. */
export function useIdeaSearch(ideas: readonly Idea[], typed: string): readonly Idea[] {
  const wanted = foldText(useDeferredValue(typed));
  const isSearching = wanted !== "";
  const texts = useMemo(
    () =>
      isSearching
        ? ideas.map((idea) => foldText(`${inOneLine(idea)} ${idea.authorName ?? ""}`))
        : [],
    [ideas, isSearching],
  );
  return useMemo(
    () => (wanted ? ideas.filter((_, index) => texts[index]?.includes(wanted)) : ideas),
    [ideas, texts, wanted],
  );
}

/** The ideas in order. One's own likes move no card from under the thumb until `settle`. */
export function useIdeaList(order: LikeOrder, filter: IdeaFilter) {
  const query = useIdeas();
  const myId = useMe().id;
  const sendLike = useLikeIdea();
  const [likedBefore, setLikedBefore] = useState<Record<string, boolean>>({});
  const settle = useCallback(() => setLikedBefore({}), []);
  useFocusEffect(settle);

  const all = query.data?.items;
  const ideas = useMemo(() => {
    const places = (all ?? [])
      .filter((idea) => idea.hidden === (filter === "hidden"))
      .filter((idea) => filter !== "mine" || idea.authorId === myId)
      .map((idea) => ({ ...withLike(idea, likedBefore[idea.id] ?? idea.liked), idea }));
    return sortLiked(places, order).map(({ idea }) => idea);
  }, [all, order, filter, myId, likedBefore]);

  function like(id: string, liked: boolean) {
    setLikedBefore((before) => ({ [id]: !liked, ...before }));
    return sendLike(id, liked);
  }
  return { query, ideas, like, settle };
}
