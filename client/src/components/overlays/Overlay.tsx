import { useEffect, type PropsWithChildren } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Paper's portal rather than a native modal, because iOS shows only one of those at a time. */
export function Overlay({ onClose, children }: OverlayProps) {
  useEffect(() => {
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
