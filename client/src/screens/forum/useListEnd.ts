import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";

const NEAR_END = 120;
const KEEP_VISIBLE_ROWS = { disabled: false };

/**
 * Opens a list at its end and follows new last rows, unless the reader has scrolled up.
 * FlashList's own autoscroll also jumps to the end when rows are added at the top.
 */
export function useListEnd<Item>(count: number, lastId: string | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  function showEnd() {
    if (isFollowing.current) listRef.current?.scrollToEnd({ animated: false });
  }
  useEffect(showEnd, [lastId]);

  const listProps: Partial<FlashListProps<Item>> = {
    maintainVisibleContentPosition: KEEP_VISIBLE_ROWS,
    // Else it draws the first rows, and then those on the way to the end.
    initialScrollIndex: count > 0 ? count - 1 : undefined,
    onLoad: showEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const rest = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (rest < NEAR_END) isFollowing.current = true;
      else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
      lastOffset.current = contentOffset.y;
    },
  };

  const follow = useCallback(() => void (isFollowing.current = true), []);
  return { listRef, listProps, follow };
}
