import type { PropsWithChildren } from "react";
import { Surface } from "react-native-paper";
import { useColours } from "../../theme/theme";
import { withClassName } from "../../theme/withClassName";
import { Touchable } from "../buttons/Touchable";

const Ground = withClassName(Surface);

const GROUNDS = {
  card: "card",
  raised: "raised",
  idea: "idea-soft",
  accent: "accent-soft",
  success: "success-soft",
  warn: "warn-soft",
} as const;

type Props = PropsWithChildren<{
  surface?: keyof typeof GROUNDS;
  /** Makes the whole card a button. It must then hold no other button. */
  onPress?: () => unknown;
  "aria-label"?: string;
  /** No padding and no gap, for rows and pictures that reach the edge. */
  flush?: boolean;
  className?: string;
  testID?: string;
}>;

export function Card({
  surface = "card",
  onPress,
  flush,
  className = "",
  children,
  ...props
}: Props) {
  const look = {
    className: `rounded-2xl shadow-sm ${flush ? "" : "gap-2 p-4"} ${className}`,
    style: { backgroundColor: useColours()[GROUNDS[surface]] },
  };
  return onPress ? (
    <Touchable onPress={onPress} {...look} {...props}>
      {children}
    </Touchable>
  ) : (
    <Ground mode="flat" {...look} {...props}>
      {children}
    </Ground>
  );
}
