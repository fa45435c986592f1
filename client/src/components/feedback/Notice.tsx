import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { LineIcon } from "../icons/LineIcon";
import { Body, Label } from "../text/Typography";
import { MOODS, type Mood } from "./moods";

type Props = PropsWithChildren<{ mood?: Mood; title?: string; text?: string; icon?: string }>;

/** A banner in the flow of a screen. Its children, such as a button, go below the text. */
export function Notice({ mood = "info", title, text, icon, children }: Props) {
  const { surface, tone, icon: usualIcon } = MOODS[mood];
  return (
    <View
      role={mood === "warn" ? "alert" : undefined}
      className={`flex-row gap-3 rounded-2xl p-3 ${surface}`}
    >
      <LineIcon beside="body" path={icon ?? usualIcon} tone={tone} />
      <View className="flex-1 gap-1">
        {!!title && <Label>{title}</Label>}
        {!!text && <Body>{text}</Body>}
        {children}
      </View>
    </View>
  );
}
