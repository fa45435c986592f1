import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useFrontOverlay, useOpenOverlay } from "../../hooks/prompts/openOverlays";
import { useKitText } from "../../translations/kit";

export type OverlayProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** A sheet reaches the window's edges, and keeps clear of the system's bars by itself. */
const NO_INSETS = { marginTop: 0, marginBottom: 0 };
const FULL_HEIGHT = { height: "100%" } as const;

/** Paper's modal rather than a native one, because iOS shows only one of those at a time. */
export function Overlay({ onClose, children }: OverlayProps) {
  const t = useKitText();
  const isCovered = useOpenOverlay() !== useFrontOverlay();
  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t("closeDialog")}
          style={NO_INSETS}
          contentContainerStyle={FULL_HEIGHT}
        >
          {children}
        </Modal>
      </View>
    </Portal>
  );
}
