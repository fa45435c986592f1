import { Platform, View, type ViewProps } from "react-native";
import { ActivityIndicator } from "react-native-paper";

type Props = Pick<ViewProps, "aria-label" | "aria-hidden"> & { size: number; colour: string };

/**
 * Paper's activity indicator. In a browser CSS turns it, because Paper would draw each frame on the
 * thread that is busy with what is awaited.
 */
export function Wheel({ size, colour, ...aria }: Props) {
  const track = { borderColor: colour, borderWidth: size / 10 };
  return (
    <View className="web:animate-spin">
      <View className="absolute inset-0 rounded-full opacity-20" style={track} />
      <ActivityIndicator
        size={size}
        color={colour}
        animating={Platform.OS !== "web"}
        hidesWhenStopped={false}
        {...aria}
      />
    </View>
  );
}
