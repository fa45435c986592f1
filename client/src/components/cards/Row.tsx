import { mdiChevronRight } from "@mdi/js";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "react-native-paper";
import { RIPPLE } from "../buttons/Touchable";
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

const styles = StyleSheet.create({
  item: { borderRadius: 16, paddingVertical: 0, paddingRight: 0 },
  line: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginVertical: 0,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1, flexBasis: 0, paddingLeft: 0 },
});

export function Row({ label, detail, icon, leading, trailing, tone, onPress }: Props) {
  const start = icon ? <Icon path={icon} tone={tone} /> : leading;
  const texts = (
    <>
      <Label tone={tone}>{label}</Label>
      {!!detail && <Caption>{detail}</Caption>}
    </>
  );
  // Paper's item counts as disabled without `onPress`, and so would a button inside it.
  if (!onPress) {
    return (
      <View style={styles.line}>
        {start}
        <View style={styles.texts}>{texts}</View>
        {trailing}
      </View>
    );
  }
  return (
    <List.Item
      role="button"
      onPress={() => void onPress()}
      left={() => start}
      title={() => texts}
      right={() =>
        trailing === undefined ? <Icon path={mdiChevronRight} tone="muted" /> : trailing
      }
      style={styles.item}
      containerStyle={styles.line}
      contentStyle={styles.texts}
      {...RIPPLE}
    />
  );
}
