import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useAppTheme } from "../../theme/theme";

/** The ground behind a drawing. In the dark it stays fairly light, or black cloth would vanish. */
export function Backdrop({ className, children }: PropsWithChildren<{ className: string }>) {
  const ground = useAppTheme().dark ? "bg-line" : "bg-raised";
  return <View className={`items-center ${ground} ${className}`}>{children}</View>;
}
