import { mdiSchool } from "@mdi/js";
import { Platform, View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { THEMES } from "../../theme/theme";

// A printed book looks the same by day and by night.
const { fill, accent, raised, card, chosen } = THEMES.light.colours;
const FONT = Platform.select({ web: "system-ui, sans-serif" });

/** The book that the class is making, with its year on the cover. */
export function YearbookCover({ year }: { year: number }) {
  return (
    <View aria-hidden>
      <Svg width={76} height={92} viewBox="0 0 76 92">
        <G transform="rotate(-6 38 46)">
          <Rect x={8} y={9} width={61} height={76} rx={6} fill={accent} />
          <Rect x={11} y={70} width={56} height={12} rx={3} fill={raised} />
          <Rect x={14} y={78} width={53} height={1} fill={card} />
          <Path d="M48 74h10v16l-5-4-5 4z" fill={chosen} />
          <Rect x={8} y={4} width={61} height={71} rx={6} fill={fill} />
          <Path d="M14 4h3v71H8V10a6 6 0 0 1 6-6z" fill={accent} />
          <Path d={mdiSchool} transform="translate(27.4 13) scale(1.3)" fill={raised} />
          <Text
            x={43}
            y={61}
            fontFamily={FONT}
            fontSize={15}
            fontWeight="800"
            textAnchor="middle"
            fill={raised}
          >
            {String(year)}
          </Text>
        </G>
      </Svg>
    </View>
  );
}
