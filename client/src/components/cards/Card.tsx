import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";

const SURFACES = {
  card: "bg-card",
  raised: "bg-raised",
  idea: "bg-idea-soft",
  accent: "bg-accent-soft",
  success: "bg-success-soft",
  warn: "bg-warn-soft",
};

type Props = PropsWithChildren<{
  surface?: keyof typeof SURFACES;
  /** Makes the whole card a button. It must then hold no other button. */
  onPress?: () => unknown;
  "aria-label"?: string;
  /** No padding and no gap, for rows and pictures that reach the edge. */
  flush?: boolean;
  className?: string;
  testID?: string;
}>;

export function Card({ surface = "card", onPress, flush, className = "", ...props }: Props) {
  const classes = `rounded-2xl shadow-sm ${SURFACES[surface]} ${flush ? "" : "gap-2 p-4"} ${className}`;
  return onPress ? (
    <Touchable onPress={onPress} className={classes} {...props} />
  ) : (
    <View className={classes} {...props} />
  );
}
