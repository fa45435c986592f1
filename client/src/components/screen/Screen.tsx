import type { PropsWithChildren, ReactNode } from "react";
import { Platform, RefreshControl, ScrollView, View } from "react-native";
import { COLUMN, ScreenFrame, usePullToRefresh, type FrameProps } from "./ScreenFrame";
import { useFieldInView } from "../../hooks/screen/useFieldInView";

type Props = PropsWithChildren<
  FrameProps & {
    onRefresh?: () => unknown;
    /** A narrow column in the middle, for a short form under a `Display` heading. */
    centred?: boolean;
    /** Stays above the part that scrolls, such as a preview of what the fields change. */
    pinned?: ReactNode;
  }
>;

/** A scrolling page whose children are spaced evenly. For long lists use `ListScreen`. */
export function Screen({ onRefresh, centred, pinned, children, ...frame }: Props) {
  const pull = usePullToRefresh(onRefresh);
  const { scrollRef, contentRef, handlers } = useFieldInView();
  const canPull = onRefresh && Platform.OS !== "web";
  const column = centred ? "w-full max-w-md justify-center self-center px-6" : COLUMN;
  return (
    <ScreenFrame {...frame}>
      {!!pinned && (
        <View className="border-b border-card">
          <View className={`${COLUMN} py-2`}>{pinned}</View>
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        {...handlers}
        // Lets the keyboard scroll a page that holds only text.
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        refreshControl={canPull ? <RefreshControl {...pull} /> : undefined}
      >
        <View ref={contentRef} collapsable={false} className={`${column} grow gap-4 pb-6 pt-2`}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
