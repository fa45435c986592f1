import { pathsOf } from "@yearbook/common/rules/prints/artwork";
import type { Artwork } from "@yearbook/common/schemas/artwork";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

const outlines = new WeakMap<Artwork, string>();

/** The whole artwork as one path, joined once however often it is shown. */
export function outlineOf(artwork: Artwork): string {
  const outline = outlines.get(artwork) ?? pathsOf(artwork).join("");
  outlines.set(artwork, outline);
  return outline;
}

/** Without a label a drawing is a decoration. */
export const asPicture = (label?: string) =>
  label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };

interface Props extends PropsWithChildren {
  /** Its room is kept while there is none. */
  artwork: Artwork | null | undefined;
  /** The ink, as `#rrggbb`. */
  colour: string;
  /** The artwork is as large as fits into this height and its parent's width. */
  height: number;
  label?: string;
}

/** A lettering or a print by itself. Children are drawn behind it, in its own units. */
export function ArtworkView({ artwork, colour, height, label, children }: Props) {
  return (
    <View className="self-stretch" style={{ height }} {...asPicture(label)}>
      {artwork && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${artwork.width} ${artwork.height}`}>
          {children}
          <Path d={outlineOf(artwork)} fill={colour} />
        </Svg>
      )}
    </View>
  );
}
