import { inOneLine } from "@yearbook/common/rules/ideas";
import { sortLiked, type LikeOrder } from "@yearbook/common/rules/likes";
import { foldText } from "@yearbook/common/rules/mottos/fold";
import type { Idea } from "@yearbook/common/schemas/ideas";
import { useDeferredValue, useMemo } from "react";
import { useIdeas, useLikeIdea } from "./useIdeas";
import { useMe } from "../account/useSession";

export type IdeaFilter = "mine" | "hidden" | "awaiting" | "approved" | undefined;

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

export function useIdeaList(order: LikeOrder, filter: IdeaFilter) {
  const query = useIdeas();
  const myId = useMe().id;
  const all = query.data?.items;
  const ideas = useMemo(() => {
    const shown = (all ?? [])
      .filter((idea) => idea.hidden === (filter === "hidden"))
      .filter((idea) => filter !== "mine" || idea.authorId === myId)
      .filter((idea) => filter !== (idea.awaitsApproval ? "approved" : "awaiting"));
    return sortLiked(shown, order);
  }, [all, order, filter, myId]);
  return { query, ideas, like: useLikeIdea() };
}
