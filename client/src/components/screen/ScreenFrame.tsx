import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import {
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHeaderAction } from "../../hooks/screen/useHeaderAction";

export interface FrameProps {
  /** Replaces the route's title in the header. */
  title?: string;
  /** Icon buttons at the right of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button, or a reply box. */
  footer?: ReactNode;
}

/** A readable column on wide screens. */
export const COLUMN = "w-full max-w-2xl self-center px-4";
export const COLUMN_WIDTH = 672;

/** What `Screen` and `ListScreen` share. */
export function ScreenFrame({ title, action, footer, children }: PropsWithChildren<FrameProps>) {
  const navigation = useContext(NavigationContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();

  useLayoutEffect(() => {
    if (title !== undefined) navigation?.setOptions({ title });
  }, [navigation, title]);
  useHeaderAction(action);

  return (
    <View className="flex-1 bg-canvas" style={{ paddingBottom: isAboveTabBar ? 0 : bottom }}>
      {children}
      {!!footer && (
        <View className="border-t border-card">
          <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** Spins for a pull only, not for fetches in the background. */
export function usePullToRefresh(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh };
}
