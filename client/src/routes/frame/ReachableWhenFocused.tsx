import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** In a browser, covered screens stay in the page, where the keyboard would still reach them. */
export function ReachableWhenFocused({ children }: PropsWithChildren) {
  return <View className={`flex-1 ${useIsFocused() ? "" : "web:invisible"}`}>{children}</View>;
}
