import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../cards/Card";
import { Caption, Label } from "../text/Typography";
import { PhotoFrame } from "./Photo";

type Props = PropsWithChildren<{
  title: string;
  detail: string;
  placeholder?: ReactNode;
  onPress: () => unknown;
}>;

/** A cell of a gallery. Its child is the picture. */
export function PhotoCard({ title, detail, placeholder, onPress, children }: Props) {
  return (
    <Card flush onPress={onPress} aria-label={`${title}, ${detail}`} className="grow">
      <PhotoFrame className="rounded-t-2xl" placeholder={placeholder}>
        {children}
      </PhotoFrame>
      <View className="px-3 py-2">
        <Label numberOfLines={2}>{title}</Label>
        <Caption>{detail}</Caption>
      </View>
    </Card>
  );
}
