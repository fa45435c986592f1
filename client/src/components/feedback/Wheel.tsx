import { View, type ViewProps } from "react-native";
import { ActivityIndicator } from "react-native-paper";

export type WheelProps = Pick<ViewProps, "aria-label" | "aria-hidden"> & {
  size: number;
  colour: string;
};

/** Paper's activity indicator on a faint track. */
export function Wheel({ size, colour, ...aria }: WheelProps) {
  const track = { borderColor: colour, borderWidth: size / 10 };
  return (
    <View>
      <View className="absolute inset-0 rounded-full opacity-20" style={track} />
      <ActivityIndicator size={size} color={colour} {...aria} />
    </View>
  );
}
