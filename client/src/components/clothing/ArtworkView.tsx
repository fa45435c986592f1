import { pathsOf } from "@yearbook/common/rules/prints/artwork";
import type { Artwork } from "@yearbook/common/schemas/artwork";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** The whole artwork as one path, for use inside an SVG. */
export const Ink = memo(function Ink({ artwork, colour }: { artwork: Artwork; colour: string }) {
  return <Path d={pathsOf(artwork).join("")} fill={colour} />;
});

/** Without a label a drawing is a decoration. */
export const asPicture = (label?: string) =>
  label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };

interface Props {
  /** Its room is kept while there is none. */
  artwork: Artwork | null | undefined;
  /** The ink, as `#rrggbb`. */
  colour: string;
  /** The artwork is as large as fits into this height and its parent's width. */
  height: number;
  label?: string;
}

/** A lettering or a print by itself. */
export function ArtworkView({ artwork, colour, height, label }: Props) {
  return (
    <View className="self-stretch" style={{ height }} {...asPicture(label)}>
      {artwork && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${artwork.width} ${artwork.height}`}>
          <Ink artwork={artwork} colour={colour} />
        </Svg>
      )}
    </View>
  );
}
