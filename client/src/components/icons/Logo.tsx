import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import logo from "./logo.json";

/** A mortarboard on an open book. scripts/drawIcons.ts makes the app's icons from the same shapes. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={logo.ground} />
        {logo.shapes.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
