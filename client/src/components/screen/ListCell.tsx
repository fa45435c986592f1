import type { ComponentProps } from "react";
import { View } from "react-native";

/** Half a gap around each cell, which keeps columns equal. */
export function ListCell(props: ComponentProps<typeof View>) {
  return <View {...props} className="p-1.5" />;
}
