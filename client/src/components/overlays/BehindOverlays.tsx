import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useFrontOverlay } from "../../hooks/prompts/openOverlays";

/** A modal view hides only its siblings from a screen reader, and in a portal it has none. */
export function BehindOverlays({ children }: PropsWithChildren) {
  return (
    <View aria-hidden={!!useFrontOverlay()} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
