import { useEffect, useEffectEvent, type PropsWithChildren } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Paper's portal rather than a native modal, because iOS shows only one of those at a time. */
export function Overlay({ onClose, children }: OverlayProps) {
  // The newest listener is asked first, so one that is added again would pass a dialog above it.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
