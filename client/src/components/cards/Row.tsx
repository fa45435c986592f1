import { mdiChevronRight } from "@mdi/js";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { Caption, Label, type Tone } from "../text/Typography";

interface Props {
  label: string;
  detail?: string;
  icon?: string;
  /** In the icon's place, such as an avatar or a swatch. */
  leading?: ReactNode;
  /** In the chevron's place; null for neither. Put no button here if the row has `onPress`. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => unknown;
}

const LAYOUT = "min-h-14 flex-row items-center gap-3 rounded-2xl px-4 py-2";

export function Row({ label, detail, icon, leading, trailing, tone, onPress }: Props) {
  const content = (
    <>
      {icon ? <Icon path={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Label tone={tone}>{label}</Label>
        {!!detail && <Caption>{detail}</Caption>}
      </View>
      {trailing === undefined && onPress ? <Icon path={mdiChevronRight} tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={LAYOUT}>
      {content}
    </Touchable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}
