import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColours, type ColourName } from "../../theme/theme";

interface Props {
  /** A path from @mdi/js. */
  path: string;
  size?: number;
  tone?: ColourName;
  /** A colour value, where no tone fits. */
  colour?: string;
}

/** A decoration: what it means has to be in the text or label beside it. */
export function Icon({ path, size = 24, tone = "ink", colour }: Props) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colour ?? colours[tone]} />
      </Svg>
    </View>
  );
}
