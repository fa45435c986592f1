import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay";

/** react-native-web's modal traps the focus and closes on Escape, which Paper's does not. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
