import type { PropsWithChildren } from "react";
import { Platform, View } from "react-native";
import { TapShield } from "../components/overlays/TapShield";
import { noteTap } from "../hooks/screen/secondTap";

const note = ({ nativeEvent }: { nativeEvent: { pageX: number; pageY: number } }) =>
  noteTap(nativeEvent.pageX, nativeEvent.pageY);

const LISTENER = Platform.OS === "web" ? { onPointerDown: note } : { onTouchStart: note };

/** Notes where each tap lands, so that a double tap cannot reach the screen that it brought up. */
export function TapWatcher({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" {...LISTENER}>
      {children}
      <TapShield />
    </View>
  );
}
