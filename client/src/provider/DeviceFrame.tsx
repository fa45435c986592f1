import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

/** The whole app gives way to the keyboard, so no screen or dialog has to. */
export function DeviceFrame({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
