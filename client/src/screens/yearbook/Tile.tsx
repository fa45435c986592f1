import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { useColumns } from "../../hooks/screen/useColumns";
import { Caption, Title } from "../../components/text/Typography";
import { Card } from "../../components/cards/Card";

type Props = PropsWithChildren<{
  icon: string;
  title: string;
  detail?: string;
  /** For a tile that has its row to itself: the text goes beside the icon. */
  wide?: boolean;
  onPress: () => unknown;
}>;

export function Tile({ icon, title, detail, wide, onPress, children }: Props) {
  const isAlone = useColumns() === 1 || wide;
  return (
    <Card onPress={onPress} className={isAlone ? "w-full" : "grow basis-2/5 web:min-w-min"}>
      <View className={isAlone ? "flex-row items-center gap-3" : "grow gap-2"}>
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-canvas">
          <Icon path={icon} tone="accent" />
        </View>
        <View className="shrink">
          <Title>{title}</Title>
          {!!detail && <Caption>{detail}</Caption>}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Two tiles a row. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-3 pt-2">{children}</View>;
}
