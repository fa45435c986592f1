import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

export interface ShapesProps {
  size: number;
  /** The side of the square in which the paths are drawn. */
  grid: number;
  shapes: readonly { d: string; fill: string }[];
}

/** A square drawing of filled paths, hidden from screen readers. */
export function Shapes({ size, grid, shapes }: ShapesProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${grid} ${grid}`}>
        {shapes.map((shape, at) => (
          <Path key={at} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
