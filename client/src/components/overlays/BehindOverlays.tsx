import type { PropsWithChildren } from "react";
import { Platform, View } from "react-native";
import { useFrontOverlay } from "../../hooks/prompts/openOverlays";

/** A modal view hides only its siblings from a screen reader, and in a portal it has none. */
export function BehindOverlays({ children }: PropsWithChildren) {
  // A browser's modal does this itself.
  const isHidden = !!useFrontOverlay() && Platform.OS !== "web";
  return (
    <View aria-hidden={isHidden} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
