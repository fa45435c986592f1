import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { useCallback, useEffect, useState, type ReactNode, type Ref } from "react";
import { Platform, View, type NativeScrollEvent } from "react-native";
import { useSteadyRows } from "../../hooks/screen/useSteadyRows";
import { QueryView, isShowable, type Loadable } from "../feedback/QueryView";
import { Spinner } from "../feedback/Spinner";
import { ListCell } from "./ListCell";
import { ScreenFrame, usePullToRefresh, type FrameProps } from "./ScreenFrame";

interface Paging {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> extends FrameProps {
  /** Gives loading, failure and pull to refresh; one from `useApiPages` also gives paging. */
  query: Loadable & Paging;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Stays above the list, as a search field should. */
  pinned?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: ReactNode;
  columns?: number;
  /** Names the order of a list whose rows could overtake each other, as by likes. They then do not. */
  sortedBy?: string;
  /** For rows with buttons that move them. Other lists keep still for a moment after a touch. */
  movesRows?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
  listProps?: Partial<FlashListProps<Item>>;
}

// With the padding of a cell, the usual margins.
const CONTENT = { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 18 };
// Rows out of sight cost as much as those in it, so few are drawn where a list opens.
const DRAW_DISTANCE = { atAnEnd: 30, between: 250 };
// FlashList would measure the first screenful two rows at a time, with a layout after each pair.
const IN_ONE_GO = { initialDrawBatchSize: 12 };
const KEEP_SCROLL_OFFSET = { disabled: true };
/** After this, the header and any unsent writes show without them. */
const WAIT_FOR_ROWS_MS = 700;

function drawDistanceAt({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return Math.min(contentOffset.y, below) < 1 ? DRAW_DISTANCE.atAnEnd : DRAW_DISTANCE.between;
}

/** Hears each finger or mouse button that comes down inside, and takes none from its target. */
const onTouch = (hear: () => void) => ({
  onStartShouldSetResponderCapture() {
    hear();
    return false;
  },
});

export function ListScreen<Item>(props: Props<Item>) {
  const {
    query,
    items,
    keyOf,
    renderItem,
    pinned,
    header,
    empty,
    columns,
    sortedBy,
    movesRows,
    listRef,
    listProps,
    ...frame
  } = props;
  const steady = useSteadyRows({ items, keyOf, source: query.data, sortedBy });
  const pull = usePullToRefresh(() => {
    steady.release();
    return query.refetch();
  });
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE.atAnEnd);
  // Laying out an empty list would only hold back the request for its rows.
  const [hasBegun, setBegun] = useState(false);
  if (!hasBegun && (isShowable(query) || query.error)) setBegun(true);
  useEffect(() => {
    if (hasBegun) return;
    const timer = setTimeout(() => setBegun(true), WAIT_FOR_ROWS_MS);
    return () => clearTimeout(timer);
  }, [hasBegun]);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <>{renderItem(item, index)}</>,
    [renderItem],
  );
  return (
    <ScreenFrame {...frame}>
      <View className="w-full max-w-2xl flex-1 self-center">
        {!!pinned && <View className="gap-3 px-4 pb-2 pt-1">{pinned}</View>}
        <View className="flex-1" {...(!movesRows && onTouch(steady.hold))}>
          {!hasBegun ? (
            <Spinner />
          ) : (
            <FlashList
              ref={listRef}
              data={isShowable(query) ? steady.rows : []}
              keyExtractor={keyOf}
              CellRendererComponent={ListCell}
              numColumns={columns}
              drawDistance={drawDistance}
              overrideProps={IN_ONE_GO}
              renderItem={renderCell}
              ListHeaderComponent={
                header ? (
                  <View className="gap-4 p-1.5" {...onTouch(steady.release)}>
                    {header}
                  </View>
                ) : null
              }
              ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
              ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
              onEndReachedThreshold={1}
              // FlashList would follow a row that moves, and hide a new first row above the fold.
              maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
              // Lets the keyboard scroll a list whose rows are only text.
              tabIndex={Platform.OS === "web" ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={CONTENT}
              {...(Platform.OS !== "web" && pull)}
              {...listProps}
              onScroll={(event) => {
                setDrawDistance(drawDistanceAt(event.nativeEvent));
                if (steady.isHeld) steady.hold();
                listProps?.onScroll?.(event);
              }}
            />
          )}
        </View>
      </View>
    </ScreenFrame>
  );
}
