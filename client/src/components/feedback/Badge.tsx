import { View } from "react-native";
import { Icon } from "../icons/Icon";
import { Caption } from "../text/Typography";
import { MOODS, type Mood } from "./moods";

interface Props {
  label: string;
  mood?: Mood;
  icon?: string;
}

/** A status in a word or two. */
export function Badge({ label, mood = "info", icon }: Props) {
  const { surface, tone } = MOODS[mood];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${surface}`}>
        {icon && <Icon path={icon} size={16} tone={tone} />}
        <Caption tone={tone} className="min-w-0 shrink font-bold">
          {label}
        </Caption>
      </View>
    </View>
  );
}
