import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange: () => void) {
  const events = ["keyboardDidShow", "keyboardDidHide"] as const;
  const listeners = events.map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether a phone's keyboard takes up part of the screen. Never so in a browser. */
export const useIsTyping = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
