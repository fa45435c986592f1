import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, type PropsWithChildren } from "react";
import { View } from "react-native";
import { ignoreSecondTap } from "../../hooks/screen/secondTap";

// The second spares the browser the styles and the layout of what nobody sees.
const COVERED = "web:invisible web:[content-visibility:hidden]";

/** In a browser, covered screens stay in the page, where the keyboard would still reach them. */
export function ReachableWhenFocused({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) ignoreSecondTap();
  }, [isFocused]);
  return <View className={`flex-1 ${isFocused ? "" : COVERED}`}>{children}</View>;
}
