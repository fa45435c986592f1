import { Modal, View } from "react-native";
import { useOpenOverlay } from "../../hooks/prompts/openOverlays";
import { useAppTheme } from "../../theme/theme";
import type { OverlayProps } from "./Overlay";
import { TapShield } from "./TapShield";

/** react-native-web's modal traps the focus and closes on Escape, which Paper's does not. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useOpenOverlay();
  const { backdrop } = useAppTheme().colors;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View className="flex-1" style={{ backgroundColor: backdrop }}>
        {children}
      </View>
      <TapShield />
    </Modal>
  );
}
