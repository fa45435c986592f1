import { OrientationLock, lockAsync } from "expo-screen-orientation";
import { useEffect, type PropsWithChildren } from "react";
import { Dimensions, KeyboardAvoidingView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

const TABLET_MIN_WIDTH = 600;

/** Keeps phones upright. The whole app gives way to the keyboard, so no screen or dialog has to. */
export function DeviceFrame({ children }: PropsWithChildren) {
  useEffect(() => {
    const { width, height } = Dimensions.get("screen");
    if (Math.min(width, height) < TABLET_MIN_WIDTH) void lockAsync(OrientationLock.PORTRAIT_UP);
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
