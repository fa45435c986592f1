import { View } from "react-native";
import logo from "../../components/icons/logo.json";
import { Shapes } from "../../components/icons/Shapes";

/** A mortarboard on an open book. scripts/drawIcons.ts makes the app's icons from the same shapes. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <View style={{ width: size, borderRadius: size * 0.24, backgroundColor: logo.ground }}>
      <Shapes size={size} grid={100} shapes={logo.shapes} />
    </View>
  );
}
