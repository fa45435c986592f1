import { View } from "react-native";
import { POSTER_COLOURS } from "../../theme/posterColours";
import { Icon } from "../icons/Icon";
import { themeLook } from "./themeLooks";

export function ThemeTile({ tags, size = 44 }: { tags: readonly string[]; size?: number }) {
  const { icon, colour } = themeLook(tags);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: colour }}
    >
      <Icon path={icon} size={Math.max(16, size * 0.6)} colour={POSTER_COLOURS.ink} />
    </View>
  );
}
