import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "../text/Typography";

type Props = PropsWithChildren<{ title?: string; action?: ReactNode }>;

/** A bold title, with room for a small button, over whatever belongs together. */
export function Section({ title, action, children }: Props) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-2 pl-1">
          <Heading className="shrink">{title}</Heading>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
