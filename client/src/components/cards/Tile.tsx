import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Icon } from "../icons/Icon";
import { Caption, Title } from "../text/Typography";
import { Card } from "./Card";

type Props = PropsWithChildren<{
  icon: string;
  title: string;
  detail?: string;
  /** For a tile that has its row to itself: the text goes beside the icon. */
  wide?: boolean;
  onPress: () => unknown;
}>;

export function Tile({ icon, title, detail, wide, onPress, children }: Props) {
  return (
    <Card
      onPress={onPress}
      className={wide ? "w-full flex-row items-center" : "min-w-32 grow basis-2/5"}
    >
      <View className="h-11 w-11 items-center justify-center rounded-xl bg-canvas">
        <Icon path={icon} tone="accent" />
      </View>
      <View className={wide ? "flex-1 pl-1" : "grow"}>
        <Title>{title}</Title>
        {!!detail && <Caption>{detail}</Caption>}
      </View>
      {children}
    </Card>
  );
}

/** Two tiles a row. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3 pt-2">{children}</View>;
}
