import type { ShapesProps } from "./Shapes";

// Positioned like the views beside it, so that they stack in the order written.
const LIKE_A_VIEW = { flexShrink: 0, position: "relative" } as const;

/** Plain elements, since most rows have an icon and react-native-svg is slow to make one. */
export function Shapes({ size, grid, shapes }: ShapesProps) {
  return (
    <svg aria-hidden width={size} height={size} viewBox={`0 0 ${grid} ${grid}`} style={LIKE_A_VIEW}>
      {shapes.map((shape, at) => (
        <path key={at} {...shape} />
      ))}
    </svg>
  );
}
